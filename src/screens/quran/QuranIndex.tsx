import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoResults } from '../../components/NoResults';
import { PackOffer } from '../../components/packs/PackOffer';
import { SegmentedControl, VirtualList } from '../../components/ui';
import { getDivisionCount } from '../../domain/quran/divisions';
import type { SurahMatch } from '../../domain/quran/searchSurahs';
import { useReadingPlan } from '../../hooks/useReadingPlan';
import { t } from '../../i18n';
import type { SurahSummary } from '../../services/queries/quranQueries';
import { spacing } from '../../theme';
import { DivisionRow } from './DivisionRow';
import { PlanCard, PlanInvitation } from './PlanCard';
import { RecentPositions } from './RecentPositions';
import { SurahRow } from './SurahRow';

const INDEX_NAMES = ['surah', 'juz', 'hizb'] as const;

type IndexName = (typeof INDEX_NAMES)[number];
type IndexItem =
  SurahMatch<SurahSummary> | { division: 'juz' | 'hizb'; number: number };

function listItems(name: IndexName, surahs: SurahSummary[]): IndexItem[] {
  if (name === 'surah') return surahs.map((surah) => ({ surah }));
  return Array.from({ length: getDivisionCount(name) }, (_, index) => ({
    division: name,
    number: index + 1,
  }));
}

function getItemKey(item: IndexItem): string {
  return 'division' in item
    ? `${item.division}-${item.number}`
    : `${item.surah.number}:${item.verse}`;
}

interface QuranIndexProps {
  surahs: SurahSummary[];
  searchText: string;
  /** Null when there is no search. */
  matches: SurahMatch<SurahSummary>[] | null;
}

export function QuranIndex({
  surahs,
  searchText,
  matches,
}: QuranIndexProps): ReactElement {
  const activePlan = useReadingPlan();
  const [indexName, setIndexName] = useState<IndexName>('surah');
  const items = matches ?? listItems(indexName, surahs);
  return (
    <VirtualList<IndexItem>
      data={items}
      scrollResetKey={searchText}
      keyExtractor={getItemKey}
      getItemType={(item) => ('division' in item ? 'division' : 'surah')}
      renderItem={({ item, index }) => {
        const position = {
          isFirst: index === 0,
          isLast: index === items.length - 1,
        };
        return 'division' in item ? (
          <DivisionRow
            {...item}
            {...position}
            surahs={surahs}
            readPageCount={activePlan?.status.readPageCount ?? 0}
          />
        ) : (
          <SurahRow {...item} {...position} />
        );
      }}
      ListHeaderComponent={
        matches ? null : (
          <View style={styles.header}>
            {activePlan ? <PlanCard {...activePlan} /> : <PlanInvitation />}
            <RecentPositions surahs={surahs} />
            <PackOffer id="quran_text" />
            <SegmentedControl
              label={t('quran.index.label')}
              options={INDEX_NAMES.map((name) => ({
                value: name,
                label: t(`quran.index.${name}`),
              }))}
              value={indexName}
              onChange={setIndexName}
            />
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
