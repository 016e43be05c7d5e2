import { createStore, type StoreApi } from 'zustand';
import type { RateCategory } from '../domain/player/playbackRules';
import type { Track } from '../domain/player/track';
import { hasFields } from '../domain/storage/hasFields';
import { tints } from '../theme';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

export type PlaybackStatus =
  | 'paused'
  | 'buffering'
  | 'playing'
  /** The stream was cut, and resumes by itself. */
  | 'waiting'
  /** Offline, and the track is not downloaded. */
  | 'unavailable'
  | 'failed';

/** True while sound is playing or about to, which is when a control offers to pause. */
export function isActiveStatus(status: PlaybackStatus): boolean {
  return status === 'playing' || status === 'buffering' || status === 'waiting';
}

/** True for a status that the user needs explained. */
export function isProblemStatus(
  status: PlaybackStatus,
): status is 'waiting' | 'unavailable' | 'failed' {
  return (
    status === 'waiting' || status === 'unavailable' || status === 'failed'
  );
}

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
    isValid: ({ tracks }) => tracks.every(isValidTrack),
  });
}

export type RateStore = PersistedStore<Record<RateCategory, number>>;

export function createRateStore(context: StoreContext): RateStore {
  return createPersistedStore(context, {
    name: 'playbackRates',
    version: 1,
    initialState: { speech: 1, recitation: 1 },
  });
}

export type SleepTimer =
  | { type: 'duration'; minuteCount: number; expiresAt: number }
  | { type: 'endOfTrack' };

export interface PlayerOptions {
  /** How many times each track plays before the next one. */
  repeatCount: number;
  sleepTimer: SleepTimer | null;
}

export function createPlayerOptionsStore(): StoreApi<PlayerOptions> {
  return createStore<PlayerOptions>(() => ({
    repeatCount: 1,
    sleepTimer: null,
  }));
}
