import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, FilterChips } from '../../components/ui';
import { t } from '../../i18n';
import type { GuideItem } from '../../services/queries/guideQueries';
import { spacing } from '../../theme';
import { GUIDE_TYPES, type GuideFilter } from './guideList';
import { TopicChip } from './TopicChip';

export interface GuideSelection extends Pick<GuideFilter, 'type' | 'topic'> {
  isBookmarkedOnly?: boolean;
}

interface GuideFiltersProps {
  items: GuideItem[];
  selection: GuideSelection;
  onChange: (selection: GuideSelection) => void;
}

export const GuideFilters = memo(function GuideFilters({
  items,
  selection,
  onChange,
}: GuideFiltersProps): ReactElement {
  const { type, topic, isBookmarkedOnly = false } = selection;

  function select(changes: GuideSelection): void {
    onChange({ ...selection, ...changes });
  }

  return (
    <>
      <FilterChips
        label={t('guide.filter')}
        value={type}
        onChange={(value) => select({ type: value })}
        options={[
          { value: undefined, label: t('common.all') },
          ...GUIDE_TYPES.map((value) => ({
            value,
            label: t(`guide.filters.${value}`),
          })),
        ]}
      />
      <View style={styles.refinements}>
        <TopicChip
          items={items}
          value={topic}
          onChange={(value) => select({ topic: value })}
        />
        <Chip
          icon="bookmark-outline"
          label={t('guide.bookmarked')}
          isSelected={isBookmarkedOnly}
          onPress={() => select({ isBookmarkedOnly: !isBookmarkedOnly })}
        />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  refinements: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
  },
});
