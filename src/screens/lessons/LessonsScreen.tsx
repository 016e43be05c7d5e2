import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoResults } from '../../components/NoResults';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import {
  EmptyState,
  FilterChips,
  Screen,
  ScreenHeader,
  SearchHeader,
  VirtualList,
} from '../../components/ui';
import { useFollowedSeries } from '../../hooks/useFollowedSeries';
import { useSeriesList } from '../../hooks/useLessons';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { t } from '../../i18n';
import type { LessonSeries } from '../../services/queries/lessonsQueries';
import { spacing } from '../../theme';
import { EpisodeResultRow } from './EpisodeResultRow';
import { ResumeShelf } from './ResumeShelf';
import { SeriesGridRow, SeriesGridSkeleton } from './SeriesGridRow';
import {
  useLessonSearch,
  type LessonRow,
  type SeriesFilter,
} from './useLessonSearch';

/** Only those that can narrow `allSeries`. */
function listFilters(
  allSeries: LessonSeries[],
  followedSeries: Record<string, unknown>,
): SeriesFilter[] {
  const hasFollowed = allSeries.some(({ id }) => id in followedSeries);
  const hasBothRoles =
    new Set(allSeries.map(({ teacherRole }) => teacherRole)).size > 1;
  return [
    'all',
    ...(hasFollowed ? (['followed'] as const) : []),
    ...(hasBothRoles ? (['imam', 'student'] as const) : []),
    'downloaded',
  ];
}

function getRowKey(row: LessonRow): string {
  return Array.isArray(row) ? row[0].id : row.episode.id;
}

export function LessonsScreen(): ReactElement {
  const seriesList = useSeriesList();
  const pullToRefresh = usePullToRefresh(seriesList.refetch);
  const allSeries = seriesList.data ?? [];
  const filters = listFilters(allSeries, useFollowedSeries());
  const [chosenFilter, setFilter] = useState<SeriesFilter>('all');
  const filter = filters.includes(chosenFilter) ? chosenFilter : 'all';
  const [searchText, setSearchText] = useState('');
  const rows = useLessonSearch(filter, searchText);

  function renderRow({
    item,
    index,
  }: ListRenderItemInfo<LessonRow>): ReactElement {
    if (Array.isArray(item))
      return <SeriesGridRow left={item[0]} right={item[1]} />;
    return (
      <EpisodeResultRow
        {...item}
        isFirst={index === 0 || Array.isArray(rows[index - 1])}
        isLast={index === rows.length - 1}
      />
    );
  }

  function renderEmptyState(): ReactElement {
    if (allSeries.length === 0) {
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
      {seriesList.data?.length === 0 ? (
        <ScreenHeader title={t('lessons.title')} />
      ) : (
        <SearchHeader
          title={t('lessons.title')}
          searchLabel={t('lessons.search')}
          searchText={searchText}
          onSearchTextChange={setSearchText}
        />
      )}
      <VirtualList
        data={rows}
        scrollResetKey={searchText}
        keyExtractor={getRowKey}
        getItemType={(row) => (Array.isArray(row) ? 'series' : 'episode')}
        renderItem={renderRow}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner query={seriesList} />
            {searchText === '' && <ResumeShelf />}
            {allSeries.length > 0 && (
              <FilterChips
                label={t('lessons.filter')}
                options={filters.map((value) => ({
                  value,
                  label: t(`lessons.filters.${value}`),
                }))}
                value={filter}
                onChange={setFilter}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <QueryView query={seriesList} skeleton={<SeriesGridSkeleton />}>
            {renderEmptyState}
          </QueryView>
        }
        {...pullToRefresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
});
