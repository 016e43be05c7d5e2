import type { Track } from '../domain/player/track';
import { hasFields } from '../domain/storage/hasFields';
import { tints } from '../theme';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

export interface QueueState {
  tracks: Track[];
  currentIndex: number;
}

function isValidTrack(track: Track): boolean {
  return (
    hasFields(track, {
      id: 'string',
      title: 'string',
      mediaUrl: 'string',
      artwork: 'object',
    }) && track.artwork.tint in tints
  );
}

export function createQueueStore(
  context: StoreContext,
): PersistedStore<QueueState> {
  return createPersistedStore<QueueState>(context, {
    name: 'playerQueue',
    version: 1,
    initialState: { tracks: [], currentIndex: 0 },
    validators: { tracks: (tracks) => tracks.every(isValidTrack) },
  });
}
