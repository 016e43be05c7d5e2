import { useCallback, useMemo } from 'react';
import { listPairs, type Pair } from '../../domain/arrays/listPairs';
import { createTextFilter } from '../../domain/text/createTextFilter';
import { normalizeSearchText } from '../../domain/text/normalizeSearchText';
import { useCompletedDownloads } from '../../hooks/useDownloads';
import {
  useAllSeriesDetails,
  useSeriesList,
  type SeriesEpisode,
} from '../../hooks/useLessons';
import {
  formatTeacher,
  getSeriesGroupId,
} from '../../services/tracks/lessonTracks';
import type {
  LessonSeries,
  LessonSeriesDetail,
} from '../../services/queries/lessonsQueries';

export const SERIES_FILTERS = ['all', 'imam', 'student', 'downloaded'] as const;

export type SeriesFilter = (typeof SERIES_FILTERS)[number];

/** One or two series side by side, or an episode. */
export type LessonRow = Pair<LessonSeries> | SeriesEpisode;

function createSeriesSearch(allSeries: LessonSeries[] = []) {
  return createTextFilter(allSeries, (series) => [
    series.title,
    series.description,
    formatTeacher(series),
  ]);
}

function createEpisodeSearch(allSeries: LessonSeriesDetail[]) {
  const episodes = allSeries.flatMap((series) =>
    series.episodes.map((episode) => ({ series, episode })),
  );
  return createTextFilter(episodes, ({ episode }) => [episode.title]);
}

/** Returns the matching series, two per row, then during a search the matching episodes. */
type LessonSearch = (filter: SeriesFilter, searchText: string) => LessonRow[];

export function useLessonSearch(): LessonSearch {
  const { data: seriesList } = useSeriesList();
  const seriesDetails = useAllSeriesDetails();
  const downloads = useCompletedDownloads();
  const searchSeries = useMemo(
    () => createSeriesSearch(seriesList),
    [seriesList],
  );
  const searchEpisodes = useMemo(
    () => createEpisodeSearch(seriesDetails),
    [seriesDetails],
  );

  return useCallback(
    (filter, searchText) => {
      const isSearching = normalizeSearchText(searchText) !== '';
      const groupIds = new Set(downloads.map(({ group }) => group.id));
      const matchesFilter = (series: LessonSeries) =>
        filter === 'downloaded'
          ? groupIds.has(getSeriesGroupId(series.id))
          : filter === 'all' || filter === series.teacherRole;

      const foundSeries = isSearching ? searchSeries(searchText) : seriesList;
      const foundEpisodes = isSearching ? searchEpisodes(searchText) : [];
      const matchingSeries = (foundSeries ?? []).filter(matchesFilter);
      const matchingEpisodes = foundEpisodes.filter(({ series }) =>
        matchesFilter(series),
      );

      return [...listPairs(matchingSeries), ...matchingEpisodes];
    },
    [downloads, searchEpisodes, searchSeries, seriesList],
  );
}
