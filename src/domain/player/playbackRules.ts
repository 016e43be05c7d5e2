import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/isoDate';
import { isResumable, type Track } from './track';

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];

/** Each has its own remembered rate, so that a lesson heard at 2× does not speed up a recitation. */
export type RateCategory = 'speech' | 'recitation';

export function getRateCategory(track: Track): RateCategory {
  return isResumable(track) ? 'speech' : 'recitation';
}

const REWIND_STEPS = [
  { minPauseMs: DAY_MS, rewindSec: 20 },
  { minPauseMs: HOUR_MS, rewindSec: 10 },
  { minPauseMs: MINUTE_MS, rewindSec: 3 },
];

export interface SavedPosition {
  positionSec: number;
  isFinished: boolean;
  updatedAt: number;
}

export function getSavedPositionSec(saved: SavedPosition | undefined): number {
  return !saved || saved.isFinished ? 0 : saved.positionSec;
}

/** The longer the pause, the further back playback resumes. */
export function getResumePositionSec(
  saved: SavedPosition | undefined,
  now: number,
): number {
  const pauseMs = now - (saved?.updatedAt ?? now);
  const step = REWIND_STEPS.find(({ minPauseMs }) => pauseMs >= minPauseMs);
  return Math.max(0, getSavedPositionSec(saved) - (step?.rewindSec ?? 0));
}

export type ListeningState = 'new' | 'inProgress' | 'finished';

export function getListeningState(
  saved: SavedPosition | undefined,
): ListeningState {
  if (saved?.isFinished) return 'finished';
  return saved && saved.positionSec > 0 ? 'inProgress' : 'new';
}

export function getProgressRatio(
  positionSec: number,
  durationSec: number,
): number {
  return durationSec > 0 ? Math.min(1, positionSec / durationSec) : 0;
}
