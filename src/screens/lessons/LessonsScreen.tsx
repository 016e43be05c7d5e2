import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoResults } from '../../components/NoResults';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import {
  EmptyState,
  FilterChips,
  ListGroupItem,
  Screen,
  screenStyles,
  SearchHeader,
  SectionHeader,
  VirtualList,
} from '../../components/ui';
import { useSeriesList } from '../../hooks/useLessons';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { EpisodeResultRow } from './EpisodeResultRow';
import { ResumeShelf } from './ResumeShelf';
import { SeriesGridRow, SeriesGridSkeleton } from './SeriesGridRow';
import {
  SERIES_FILTERS,
  useLessonRows,
  type LessonRow,
  type SeriesFilter,
} from './useLessonRows';

export function LessonsScreen(): ReactElement {
  const seriesList = useSeriesList();
  const pullToRefresh = usePullToRefresh(seriesList.refetch);
  const [filter, setFilter] = useState<SeriesFilter>('all');
  const [searchText, setSearchText] = useState('');
  const rows = useLessonRows(filter, searchText);

  function renderRow(row: LessonRow): ReactElement {
    if (row.type === 'series') return <SeriesGridRow seriesPair={row.pair} />;
    return (
      <>
        {row.isFirst && (
          <View style={styles.episodesHeader}>
            <SectionHeader title={t('lessons.episodes')} />
          </View>
        )}
        <ListGroupItem isFirst={row.isFirst} isLast={row.isLast}>
          <EpisodeResultRow series={row.series} episode={row.episode} />
        </ListGroupItem>
      </>
    );
  }

  function renderEmptyState(seriesCount: number): ReactElement {
    if (seriesCount === 0) {
      return (
        <EmptyState
          icon="school-outline"
          title={t('lessons.empty.title')}
          message={t('lessons.empty.message')}
        />
      );
    }
    if (filter !== 'downloaded' || searchText) return <NoResults />;
    return (
      <EmptyState
        icon="tray-arrow-down"
        title={t('lessons.noDownloads.title')}
        message={t('lessons.noDownloads.message')}
        action={{
          label: t('lessons.noDownloads.showAll'),
          onPress: () => setFilter('all'),
        }}
      />
    );
  }

  return (
    <Screen>
      <SearchHeader
        title={t('lessons.title')}
        searchLabel={t('lessons.search')}
        searchText={searchText}
        onSearchTextChange={setSearchText}
      />
      <VirtualList
        data={rows}
        isSearchResult={searchText !== ''}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={({ item }) => renderRow(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner query={seriesList} />
            {searchText === '' && <ResumeShelf />}
            <FilterChips
              label={t('lessons.filter')}
              value={filter}
              onChange={setFilter}
              options={SERIES_FILTERS.map((value) => ({
                value,
                label: t(`lessons.filters.${value}`),
              }))}
            />
          </View>
        }
        ListEmptyComponent={
          <QueryView query={seriesList} skeleton={<SeriesGridSkeleton />}>
            {(allSeries) => renderEmptyState(allSeries.length)}
          </QueryView>
        }
        contentContainerStyle={screenStyles.listContent}
        {...pullToRefresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  episodesHeader: { paddingBottom: spacing.md },
});
