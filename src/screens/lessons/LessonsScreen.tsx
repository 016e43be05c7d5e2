import type { ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoResults } from '../../components/NoResults';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import {
  EmptyState,
  FilterChips,
  Screen,
  SearchHeader,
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
  useLessonSearch,
  type LessonRow,
  type SeriesFilter,
} from './useLessonSearch';

interface SeriesFilterChipsProps {
  value: SeriesFilter;
  onChange: (filter: SeriesFilter) => void;
}

const SeriesFilterChips = memo(function SeriesFilterChips(
  props: SeriesFilterChipsProps,
): ReactElement {
  return (
    <FilterChips
      {...props}
      label={t('lessons.filter')}
      options={SERIES_FILTERS.map((value) => ({
        value,
        label: t(`lessons.filters.${value}`),
      }))}
    />
  );
});

function getRowKey(row: LessonRow): string {
  return Array.isArray(row) ? row[0].id : row.episode.id;
}

export function LessonsScreen(): ReactElement {
  const seriesList = useSeriesList();
  const pullToRefresh = usePullToRefresh(seriesList.refetch);
  const [filter, setFilter] = useState<SeriesFilter>('all');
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
        scrollResetKey={searchText}
        keyExtractor={getRowKey}
        getItemType={(row) => (Array.isArray(row) ? 'series' : 'episode')}
        renderItem={renderRow}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner query={seriesList} />
            {searchText === '' && <ResumeShelf />}
            <SeriesFilterChips value={filter} onChange={setFilter} />
          </View>
        }
        ListEmptyComponent={
          <QueryView query={seriesList} skeleton={<SeriesGridSkeleton />}>
            {(allSeries) => renderEmptyState(allSeries.length)}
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
