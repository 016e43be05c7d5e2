import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

interface FollowedSeriesState {
  /** By the id of each followed series, the episodes that it had when the user followed it. */
  knownEpisodeIds: Record<string, string[]>;
}

export type FollowedSeriesStore = PersistedStore<FollowedSeriesState>;

export function createFollowedSeriesStore(
  context: StoreContext,
): FollowedSeriesStore {
  return createPersistedStore<FollowedSeriesState>(context, {
    name: 'followedSeries',
    version: 1,
    initialState: { knownEpisodeIds: {} },
    validators: {
      knownEpisodeIds: (idsBySeries) =>
        Object.values(idsBySeries).every(Array.isArray),
    },
  });
}
