import { useMemo } from 'react';
import { listPairs, type Pair } from '../../domain/arrays/listPairs';
import {
  getEpisodeFields,
  getSeriesFields,
} from '../../domain/search/searchFields';
import { useCompletedDownloads } from '../../hooks/useDownloads';
import { useFollowedSeries } from '../../hooks/useFollowedSeries';
import {
  useLessonIndex,
  useSeriesList,
  type SeriesEpisode,
} from '../../hooks/useLessons';
import { useSearch } from '../../hooks/useSearch';
import {
  getEpisodeDownloadId,
  getSeriesGroupId,
} from '../../services/tracks/lessonTracks';
import type { LessonSeries } from '../../services/queries/lessonsQueries';

export type SeriesFilter =
  'all' | 'followed' | 'imam' | 'student' | 'downloaded';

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
  const downloads = useCompletedDownloads();
  const downloadIds = new Set(downloads.map(({ id }) => id));
  const groupIds = new Set(downloads.map(({ group }) => group.id));
  const followedSeries = useFollowedSeries();

  function matchesSeries({ id, teacherRole }: LessonSeries): boolean {
    if (filter === 'downloaded') return groupIds.has(getSeriesGroupId(id));
    if (filter === 'followed') return id in followedSeries;
    return filter === 'all' || filter === teacherRole;
  }

  function matchesEpisode({ series, episode }: SeriesEpisode): boolean {
    return filter === 'downloaded'
      ? downloadIds.has(getEpisodeDownloadId(episode.id))
      : matchesSeries(series);
  }

  return [
    ...listPairs(foundSeries.filter(matchesSeries)),
    ...foundEpisodes.filter(matchesEpisode),
  ];
}
