import { useStore } from 'zustand';
import { isNewEpisode } from '../domain/lessons/followedSeries';
import { getPlaybackProgress } from '../store/memberRecords/accessors';
import { useServices } from './useServices';

/** By the id of each followed series, the episodes that it had when it was followed. */
export function useFollowedSeries(): Record<string, string[]> {
  const { store } = useServices().seriesFollower;
  return useStore(store, ({ knownEpisodeIds }) => knownEpisodeIds);
}

/** How many of `episodes` were published since the series was followed, and are not started. */
export function useNewEpisodeCount(
  seriesId: string,
  episodes: readonly { id: string }[],
): number {
  const { memberRecords } = useServices();
  const knownIds = useFollowedSeries()[seriesId];
  return useStore(
    memberRecords.store,
    () =>
      episodes.filter(({ id }) =>
        isNewEpisode(
          id,
          knownIds,
          getPlaybackProgress(memberRecords, 'lesson', id),
        ),
      ).length,
  );
}
