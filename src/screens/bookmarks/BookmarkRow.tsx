import type { ReactElement } from 'react';
import { BookmarkButton } from '../../components/BookmarkButton';
import { ArtworkCover } from '../../components/player/ArtworkCover';
import { ListRow } from '../../components/ui';
import type { Artwork } from '../../domain/player/track';
import type { BookmarkTarget } from '../../domain/records/memberRecord';
import { radii } from '../../theme';

export interface BookmarkDescription {
  title: string;
  subtitle: string;
  artwork: Artwork;
  /** Absent when the target is unknown. */
  open?: () => void;
}

interface BookmarkRowProps extends BookmarkDescription {
  target: BookmarkTarget;
}

export function BookmarkRow({
  target: { targetType, targetId },
  title,
  subtitle,
  artwork,
  open,
}: BookmarkRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      tone={open ? 'default' : 'muted'}
      leading={
        <ArtworkCover artwork={artwork} height={52} radius={radii.field} />
      }
      action={
        <BookmarkButton
          targetType={targetType}
          targetId={targetId}
          title={title}
        />
      }
      onPress={open}
    />
  );
}
