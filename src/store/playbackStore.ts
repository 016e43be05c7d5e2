import { createStore, type StoreApi } from 'zustand';
import type { PlaybackStatus } from '../domain/player/playbackStatus';
import type { Track } from '../domain/player/track';

export interface PlaybackState {
  track: Track | null;
  status: PlaybackStatus;
  /** Changes several times a second: select it only in the component that draws it. */
  positionSec: number;
  durationSec: number;
}

export type PlaybackStore = StoreApi<PlaybackState>;

export function createPlaybackStore(): PlaybackStore {
  return createStore<PlaybackState>(() => ({
    track: null,
    status: 'paused',
    positionSec: 0,
    durationSec: 0,
  }));
}
