import { isResumable, type Track } from '../../domain/player/track';
import type { PlaybackPosition } from '../../domain/records/memberRecord';
import {
  getPlaybackProgress,
  savePlaybackProgress,
  type PlaybackProgress,
} from '../../store/memberRecords/accessors';
import type { MemberRecords } from '../../store/memberRecords/createMemberRecords';
import type { PlaybackStore } from '../../store/playbackStore';

const SAVE_INTERVAL_MS = 5_000;
/** A finished track stays finished until it has been heard again for this long. */
const REPLAY_THRESHOLD_SEC = 60;
/** A longer step between two position ticks is a seek. */
const MAX_TICK_STEP_SEC = 5;

export function readTrackProgress(
  records: MemberRecords,
  track: Track,
): PlaybackProgress | undefined {
  return isResumable(track)
    ? getPlaybackProgress(records, track.kind, track.id)
    : undefined;
}

/** Does nothing for a track that keeps no position. */
export function writeTrackProgress(
  records: MemberRecords,
  track: Track,
  position: Omit<PlaybackPosition, 'targetType' | 'targetId'>,
): void {
  if (!isResumable(track)) return;
  savePlaybackProgress(records, {
    targetType: track.kind,
    targetId: track.id,
    ...position,
  });
}

/** Moves the position of the store's track, and saves it as a member record. */
export interface PositionRecorder {
  /** Saves at most once in `SAVE_INTERVAL_MS`. A `durationSec` of 0 is unknown. */
  recordTick(positionSec: number, durationSec: number): void;
  recordSeek(positionSec: number): void;
  recordEnd(): void;
  /** Saves a position that has changed since the last save. */
  save(): void;
  /** Called before another track becomes current. */
  reset(): void;
}

export function createPositionRecorder(
  store: PlaybackStore,
  records: MemberRecords,
): PositionRecorder {
  /** When the position first differed from the saved one. */
  let unsavedSince: number | null = null;
  let heardSec = 0;

  function save(): void {
    const { track, positionSec, durationSec } = store.getState();
    if (!track || unsavedSince === null) return;
    unsavedSince = null;
    const wasFinished = readTrackProgress(records, track)?.isFinished ?? false;
    const isFinished = wasFinished && heardSec < REPLAY_THRESHOLD_SEC;
    writeTrackProgress(records, track, {
      positionSec,
      durationSec,
      isFinished,
    });
  }

  return {
    save,

    recordTick(positionSec, durationSec) {
      const previous = store.getState();
      const stepSec = positionSec - previous.positionSec;
      if (stepSec > 0 && stepSec <= MAX_TICK_STEP_SEC) heardSec += stepSec;
      unsavedSince ??= Date.now();
      const isSaveDue = Date.now() - unsavedSince >= SAVE_INTERVAL_MS;
      store.setState({
        positionSec,
        durationSec: durationSec > 0 ? durationSec : previous.durationSec,
      });
      if (!isSaveDue) return;
      save();
      unsavedSince = Date.now();
    },

    recordSeek(positionSec) {
      unsavedSince = Date.now();
      store.setState({ positionSec });
      save();
    },

    recordEnd() {
      const { track, durationSec } = store.getState();
      if (!track) return;
      unsavedSince = null;
      heardSec = 0;
      const position = { positionSec: 0, durationSec, isFinished: true };
      writeTrackProgress(records, track, position);
      store.setState({ positionSec: 0 });
    },

    reset() {
      save();
      heardSec = 0;
    },
  };
}
