import {
  getListeningState,
  getProgressRatio,
  getSavedPositionSec,
  type ListeningState,
} from '../domain/player/playbackRules';
import type { Track } from '../domain/player/track';
import { getTargetKey } from '../domain/records/memberRecord';
import { toPlaybackProgress } from '../store/memberRecords/accessors';
import { useRecord } from './useMemberRecords';

interface TrackProgress {
  state: ListeningState;
  ratio: number;
  remainingSec: number;
}

/** The saved progress: it changes every few seconds during playback, not on each tick. */
export function useTrackProgress(track: Track): TrackProgress {
  const saved = toPlaybackProgress(
    useRecord('progress', getTargetKey(track.kind, track.id)),
  );
  const durationSec = track.durationSec ?? saved?.durationSec ?? 0;
  const positionSec = saved?.isFinished
    ? 0
    : getSavedPositionSec(saved, durationSec);
  return {
    state: getListeningState(saved),
    ratio: getProgressRatio(positionSec, durationSec),
    remainingSec: Math.max(0, durationSec - positionSec),
  };
}
