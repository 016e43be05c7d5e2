import { useMemo } from 'react';
import { listPairs, type Pair } from '../../domain/arrays/listPairs';
import {
  getEpisodeFields,
  getSeriesFields,
} from '../../domain/search/searchFields';
import { useCompletedDownloads } from '../../hooks/useDownloads';
import {
  useLessonIndex,
  useSeriesList,
  type SeriesEpisode,
} from '../../hooks/useLessons';
import { useSearch } from '../../hooks/useSearch';
import { getSeriesGroupId } from '../../services/tracks/lessonTracks';
import type { LessonSeries } from '../../services/queries/lessonsQueries';

export const SERIES_FILTERS = ['all', 'imam', 'student', 'downloaded'] as const;

export type SeriesFilter = (typeof SERIES_FILTERS)[number];

/** One or two series side by side, or an episode. */
export type LessonRow = Pair<LessonSeries> | SeriesEpisode;

/** Returns the matching series, two per row, then during a search the matching episodes. */
export function useLessonSearch(
  filter: SeriesFilter,
  searchText: string,
): LessonRow[] {
  const lessonIndex = useLessonIndex();
  const allEpisodes = useMemo(() => [...lessonIndex.values()], [lessonIndex]);
  const foundSeries = useSearch(
    useSeriesList().data,
    getSeriesFields,
    searchText,
  );
  const foundEpisodes = useSearch(
    searchText.trim() ? allEpisodes : undefined,
    getEpisodeFields,
    searchText,
  );
  const groupIds = new Set(
    useCompletedDownloads().map(({ group }) => group.id),
  );

  function matchesFilter(series: LessonSeries): boolean {
    return filter === 'downloaded'
      ? groupIds.has(getSeriesGroupId(series.id))
      : filter === 'all' || filter === series.teacherRole;
  }

  return [
    ...listPairs(foundSeries.filter(matchesFilter)),
    ...foundEpisodes.filter(({ series }) => matchesFilter(series)),
  ];
}
