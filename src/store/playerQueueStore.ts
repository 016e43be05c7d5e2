import { EMPTY_QUEUE, type Queue } from '../domain/player/queue';
import type { Track } from '../domain/player/track';
import { hasFields } from '../domain/storage/hasFields';
import { tints } from '../theme';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

export type QueueStore = PersistedStore<Queue>;

function areValidTracks(tracks: Track[]): boolean {
  return tracks.every(
    (track) =>
      hasFields(track, {
        id: 'string',
        title: 'string',
        mediaUrl: 'string',
        artwork: 'object',
      }) && track.artwork.tint in tints,
  );
}

/** Version 1 had only `tracks` and `currentIndex`, and named an episode's series in its link. */
function migrateQueue(storedState: unknown): Queue {
  const stored = storedState as Pick<Queue, 'tracks' | 'currentIndex'>;
  const tracks = stored.tracks.map((track) => ({
    ...track,
    seriesId: /^oulfa:\/\/lessons\/([^/]+)\//.exec(track.link ?? '')?.[1],
  }));
  const { currentIndex } = stored;
  const seriesId = tracks[currentIndex]?.seriesId ?? null;
  return { ...EMPTY_QUEUE, tracks, currentIndex, seriesId };
}

export function createQueueStore(context: StoreContext): QueueStore {
  return createPersistedStore<Queue>(context, {
    name: 'playerQueue',
    version: 2,
    initialState: EMPTY_QUEUE,
    migrate: migrateQueue,
    validators: { tracks: areValidTracks, addedTracks: areValidTracks },
  });
}
