import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoResults } from '../../components/NoResults';
import { VirtualList } from '../../components/ui';
import type { SurahMatch } from '../../domain/quran/searchSurahs';
import type { SurahSummary } from '../../services/queries/quranQueries';
import { spacing } from '../../theme';
import { ResumeCard } from './ResumeCard';
import { SurahRow } from './SurahRow';
import { TextPackOffer } from './TextPackOffer';

interface SurahListProps {
  surahs: SurahSummary[];
  matches: SurahMatch<SurahSummary>[];
  searchText: string;
}

export function SurahList({
  surahs,
  matches,
  searchText,
}: SurahListProps): ReactElement {
  const isSearching = searchText !== '';
  return (
    <VirtualList
      data={matches}
      scrollResetKey={searchText}
      keyExtractor={({ surah, verse }) => `${surah.number}:${verse}`}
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
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
