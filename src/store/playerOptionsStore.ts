import { createStore, type StoreApi } from 'zustand';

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
