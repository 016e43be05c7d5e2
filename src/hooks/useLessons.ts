import {
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { SavedPosition } from '../domain/player/playbackRules';
import {
  createSeriesListQuery,
  createSeriesQuery,
  type Lesson,
  type LessonSeries,
  type LessonSeriesDetail,
} from '../services/queries/lessonsQueries';
import { usePlaybackProgressList } from './usePlaybackProgressList';
import { useServices } from './useServices';

export interface SeriesEpisode {
  series: LessonSeriesDetail;
  episode: Lesson;
}

export function useSeriesList(): UseQueryResult<LessonSeries[]> {
  return useQuery(createSeriesListQuery(useServices().api));
}

export function useSeries(id: string): UseQueryResult<LessonSeriesDetail> {
  return useQuery(createSeriesQuery(useServices().api, id));
}

function collectSeries(
  results: UseQueryResult<LessonSeriesDetail>[],
): LessonSeriesDetail[] {
  return results.flatMap(({ data }) => data ?? []);
}

/** The series whose episodes have loaded so far. */
export function useAllSeriesDetails(): LessonSeriesDetail[] {
  const { api } = useServices();
  const { data = [] } = useSeriesList();
  return useQueries({
    queries: data.map(({ id }) => createSeriesQuery(api, id)),
    combine: collectSeries,
  });
}

/** Every known episode by its id, which is all that a bookmark holds. */
export function useLessonIndex(): ReadonlyMap<string, SeriesEpisode> {
  const allSeries = useAllSeriesDetails();
  return useMemo(
    () =>
      new Map(
        allSeries.flatMap((series) =>
          series.episodes.map((episode) => [episode.id, { series, episode }]),
        ),
      ),
    [allSeries],
  );
}

/** Saved positions by episode id. Changes at every save during playback. */
export function useLessonPositions(): ReadonlyMap<string, SavedPosition> {
  const positions = usePlaybackProgressList('lesson');
  return useMemo(
    () => new Map(positions.map((position) => [position.targetId, position])),
    [positions],
  );
}
