import type { ReactElement } from 'react';
import { Chip, FilterChips } from '../../components/ui';
import { t } from '../../i18n';
import type { GuideItem } from '../../services/queries/guideQueries';
import { filterGuideItems, GUIDE_TYPES, type GuideFilter } from './guideList';
import { TopicChip } from './TopicChip';

export interface GuideSelection extends Pick<GuideFilter, 'type' | 'topic'> {
  isBookmarkedOnly?: boolean;
}

interface GuideFiltersProps {
  items: GuideItem[];
  hasBookmarks: boolean;
  selection: GuideSelection;
  onChange: (selection: GuideSelection) => void;
}

/** A filter that would keep nothing is hidden, unless it is selected. */
export function GuideFilters({
  items,
  hasBookmarks,
  selection,
  onChange,
}: GuideFiltersProps): ReactElement | null {
  if (items.length === 0) return null;
  const { type, topic, isBookmarkedOnly = false } = selection;
  const types = GUIDE_TYPES.filter(
    (value) => value === type || items.some((item) => item.type === value),
  );

  function select(changes: GuideSelection): void {
    onChange({ ...selection, ...changes });
  }

  return (
    <FilterChips
      label={t('guide.filter')}
      value={type}
      onChange={(value) => select({ type: value })}
      options={[
        { value: undefined, label: t('common.all') },
        ...types.map((value) => ({
          value,
          label: t(`guide.filters.${value}`),
        })),
      ]}
      leading={
        <TopicChip
          items={filterGuideItems(items, { type })}
          value={topic}
          onChange={(value) => select({ topic: value })}
        />
      }
      trailing={
        (hasBookmarks || isBookmarkedOnly) && (
          <Chip
            icon="bookmark-outline"
            label={t('guide.bookmarked')}
            isSelected={isBookmarkedOnly}
            onPress={() => select({ isBookmarkedOnly: !isBookmarkedOnly })}
          />
        )
      }
    />
  );
}
