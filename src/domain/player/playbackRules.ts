import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/isoDate';
import { isSpeech, type Track } from './track';

export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 1.75, 2];

/** Each has its own remembered rate, so that a lesson heard at 2× does not speed up a recitation. */
export type RateCategory = 'speech' | 'recitation';

export function getRateCategory(track: Track): RateCategory {
  return isSpeech(track) ? 'speech' : 'recitation';
}

const REWIND_STEPS = [
  { minPauseMs: DAY_MS, rewindSec: 20 },
  { minPauseMs: HOUR_MS, rewindSec: 10 },
  { minPauseMs: MINUTE_MS, rewindSec: 3 },
];

export interface SavedPosition {
  positionSec: number;
  durationSec: number;
  isFinished: boolean;
  updatedAt: number;
}

/** Players and the server measure one file's duration a little differently. */
export const DURATION_TOLERANCE_SEC = 5;
const FINAL_PART_START_RATIO = 0.9;

/**
 * The position to use in a file of `fileDurationSec`. A shorter replacement starts again at 0 when
 * the position would fall in or after its final part, and so finish it unheard.
 */
export function getSavedPositionSec(
  saved: Pick<SavedPosition, 'positionSec' | 'durationSec'> | undefined,
  fileDurationSec = Infinity,
): number {
  if (!saved) return 0;
  const isShorter =
    saved.durationSec - fileDurationSec > DURATION_TOLERANCE_SEC;
  const isLate = saved.positionSec >= fileDurationSec * FINAL_PART_START_RATIO;
  return isShorter && isLate ? 0 : saved.positionSec;
}

/** The longer the pause, the further back playback resumes. */
export function getResumePositionSec(
  saved: SavedPosition | undefined,
  now: number,
  fileDurationSec?: number,
): number {
  const pauseMs = now - (saved?.updatedAt ?? now);
  const step = REWIND_STEPS.find(({ minPauseMs }) => pauseMs >= minPauseMs);
  const positionSec = getSavedPositionSec(saved, fileDurationSec);
  return Math.max(0, positionSec - (step?.rewindSec ?? 0));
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
