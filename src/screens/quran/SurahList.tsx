import type { FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoResults } from '../../components/NoResults';
import { screenStyles, VirtualList } from '../../components/ui';
import type { SurahMatch } from '../../domain/quran/searchSurahs';
import type { SurahSummary } from '../../services/queries/quranQueries';
import { spacing } from '../../theme';
import { ResumeCard } from './ResumeCard';
import { SurahRow } from './SurahRow';
import { TextPackOffer } from './TextPackOffer';

interface SurahListProps {
  ref: Ref<FlashListRef<SurahMatch<SurahSummary>>>;
  surahs: SurahSummary[];
  matches: SurahMatch<SurahSummary>[];
  isSearching: boolean;
}

export const SurahList = memo(function SurahList({
  ref,
  surahs,
  matches,
  isSearching,
}: SurahListProps): ReactElement {
  return (
    <VirtualList
      ref={ref}
      data={matches}
      keyExtractor={({ surah }) => String(surah.number)}
      isSearchResult={isSearching}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => (
        <SurahRow
          {...item}
          isFirst={index === 0}
          isLast={index === matches.length - 1}
        />
      )}
      ListHeaderComponent={
        isSearching ? null : (
          <View style={styles.header}>
            <ResumeCard surahs={surahs} />
            <TextPackOffer />
          </View>
        )
      }
      ListEmptyComponent={NoResults}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenStyles.listContent}
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
