import { useMemo } from 'react';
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
} from '../../services/lessons/lessonTracks';
import type { LessonSeries } from '../../services/queries/lessonsQueries';

export const SERIES_FILTERS = ['all', 'imam', 'student', 'downloaded'] as const;

export type SeriesFilter = (typeof SERIES_FILTERS)[number];

export type LessonRow = { key: string } & (
  | { type: 'series'; pair: LessonSeries[] }
  | ({ type: 'episode'; isFirst: boolean; isLast: boolean } & SeriesEpisode)
);

function containsAll(text: string, words: string[]): boolean {
  const normalizedText = normalizeSearchText(text);
  return words.every((word) => normalizedText.includes(word));
}

function createSeriesRows(allSeries: LessonSeries[]): LessonRow[] {
  return allSeries.flatMap(({ id }, index) =>
    index % 2 === 0
      ? { type: 'series', key: id, pair: allSeries.slice(index, index + 2) }
      : [],
  );
}

/** The matching series, two per row, then during a search the matching episodes. */
export function useLessonRows(
  filter: SeriesFilter,
  searchText: string,
): LessonRow[] {
  const { data: seriesList } = useSeriesList();
  const seriesDetails = useAllSeriesDetails();
  const downloads = useCompletedDownloads();

  return useMemo(() => {
    const words = normalizeSearchText(searchText).split(' ').filter(Boolean);
    const groupIds = new Set(downloads.map(({ group }) => group.id));
    const matchesFilter = (series: LessonSeries) =>
      filter === 'downloaded'
        ? groupIds.has(getSeriesGroupId(series.id))
        : filter === 'all' || filter === series.teacherRole;

    const matchingSeries = (seriesList ?? [])
      .filter(matchesFilter)
      .filter((series) =>
        containsAll(
          [series.title, series.description, formatTeacher(series)].join(' '),
          words,
        ),
      );
    const matchingEpisodes = (words.length > 0 ? seriesDetails : [])
      .filter(matchesFilter)
      .flatMap((series) =>
        series.episodes
          .filter((episode) => containsAll(episode.title, words))
          .map((episode) => ({ series, episode })),
      );

    return [
      ...createSeriesRows(matchingSeries),
      ...matchingEpisodes.map((match, index): LessonRow => ({
        ...match,
        type: 'episode',
        key: match.episode.id,
        isFirst: index === 0,
        isLast: index === matchingEpisodes.length - 1,
      })),
    ];
  }, [downloads, filter, searchText, seriesDetails, seriesList]);
}
