import type { ReactElement } from 'react';
import type { BookmarkTarget } from '../domain/records/memberRecord';
import { useBookmark } from '../hooks/useBookmarks';
import { t } from '../i18n';
import { IconButton } from './ui';

const ACTIVE_COLORS = {
  plain: 'primary',
  surface: 'primary',
  onDark: 'gold',
  onImage: 'gold',
} as const;

interface BookmarkButtonProps extends BookmarkTarget {
  /** Names the target for a screen reader, in a list that has one button per row. */
  title?: string;
  variant?: keyof typeof ACTIVE_COLORS;
}

export function BookmarkButton({
  targetType,
  targetId,
  title,
  variant = 'plain',
}: BookmarkButtonProps): ReactElement {
  const { isBookmarked, toggleBookmark } = useBookmark(targetType, targetId);
  const action = t(
    isBookmarked ? 'bookmarkButton.remove' : 'bookmarkButton.add',
  );
  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      label={title ? t('bookmarkButton.withTitle', { action, title }) : action}
      variant={variant}
      color={isBookmarked ? ACTIVE_COLORS[variant] : undefined}
      onPress={toggleBookmark}
    />
  );
}
