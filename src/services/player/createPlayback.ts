import { getCurrentFile } from '../../domain/downloads/trackFiles';
import {
  DURATION_TOLERANCE_SEC,
  getResumePositionSec,
  getSavedPositionSec,
} from '../../domain/player/playbackRules';
import {
  isActiveStatus,
  type PlaybackStatus,
} from '../../domain/player/playbackStatus';
import {
  isResumable,
  isSameTrack,
  type Medium,
  type Track,
} from '../../domain/player/track';
import type { MediaEvent, MediaPlayer } from '../../platform/audioPlayer';
import type { MemberRecords } from '../../store/memberRecords/createMemberRecords';
import {
  createPlaybackStore,
  type PlaybackStore,
} from '../../store/playbackStore';
import type { TrackCatalog } from '../tracks/createTrackCatalog';
import { createMediaController } from './createMediaController';
import {
  createPositionRecorder,
  readTrackProgress,
} from './createPositionRecorder';
import {
  createSourceResolver,
  type SourceDependencies,
} from './createSourceResolver';

/** The delays before reloading a stream that failed although the device reports a connection. */
const RETRY_DELAYS_MS = [1_000, 3_000, 10_000];
const BUFFERING_TIMEOUT_MS = 15_000;

export interface PlaybackDependencies extends SourceDependencies {
  catalog: TrackCatalog;
  memberRecords: MemberRecords;
}

/** One track on one media player: the same rules for audio and for video. */
export interface Playback {
  store: PlaybackStore;
  isPlayable(track: Track): boolean;
  /** Makes `track` current, paused at its saved position. */
  select(track: Track): void;
  /** Gives the current track its new description. A source that is playing is not interrupted. */
  refreshTrack(track: Track): void;
  /** Without a connection or a file, the status becomes `offlineStatus`. */
  play(offlineStatus?: 'unavailable' | 'waiting'): void;
  /** Has `track` follow the current one without a gap, once its file is on the phone. */
  setNextTrack(track: Track | null): Promise<void>;
  pause(): void;
  seekTo(positionSec: number): void;
  /** Pauses and unloads the media player. The track stays current. */
  release(): void;
  /** Unloads a media player that can no longer report, and offers a retry. */
  fail(): void;
  /** Saves the position and frees the media player, then has no current track. */
  clear(): void;
}

export function createPlayback(
  player: MediaPlayer,
  dependencies: PlaybackDependencies,
  { medium, onEnded }: { medium: Medium; onEnded: () => void },
): Playback {
  const { core, catalog, memberRecords, prefetchCache } = dependencies;
  const store = createPlaybackStore();
  const controller = createMediaController(
    player,
    handleEvent,
    core.reportError,
  );
  const sources = createSourceResolver(dependencies, medium);
  const position = createPositionRecorder(store, memberRecords);
  /** Refilled only when the position advances, so that a source that cannot play ends in `failed`. */
  let remainingRetryDelaysMs: number[] = [];
  /** The buffering timeout or the retry delay. A change of status clears it. */
  let statusTimer: ReturnType<typeof setTimeout> | undefined;
  let nextTrack: Track | null = null;

  const isOnline = () => core.connectionStore.getState().isOnline;
  const isLocal = (track: Track) => sources.resolveFile(track).isLocal;
  const isLoaded = (track: Track) =>
    controller.getLoadedUri() === sources.resolveFile(track).uri;

  function setStatus(status: PlaybackStatus): void {
    if (status !== 'playing') position.save();
    if (status === store.getState().status) return;
    clearTimeout(statusTimer);
    if (status === 'buffering') {
      statusTimer = setTimeout(handleBufferingTimeout, BUFFERING_TIMEOUT_MS);
    }
    store.setState({ status });
  }

  function load(track: Track): void {
    setStatus('buffering');
    const state = store.getState();
    const { durationSec = state.durationSec } = sources.resolveFile(track);
    const positionSec = getSavedPositionSec(state, durationSec);
    store.setState({ positionSec, durationSec });
    controller.load(sources.createSource(track, positionSec));
  }

  function handleBufferingTimeout(): void {
    const { track } = store.getState();
    if (!track || !isLocal(track) || isLoaded(track)) return fail();
    // The download finished while the stream was stalled.
    release();
    load(track);
  }

  function handleStall(track: Track): void {
    if (!sources.isPlayable(track)) setStatus('waiting');
    // The download finished while the stream was playing.
    else if (!isOnline() && !isLoaded(track)) load(track);
    else setStatus('buffering');
  }

  /** A stream may have failed because the server has replaced or withdrawn its file. */
  async function recoverStream(track: Track, delayMs?: number): Promise<void> {
    setStatus('buffering');
    const latest = await catalog.fetchTrack(track);
    const { track: current, status } = store.getState();
    const isSuperseded =
      !isSameTrack(current, track) ||
      status !== 'buffering' ||
      controller.getLoadedUri() !== null;
    // The catalog's listeners remove a withdrawn track.
    if (isSuperseded || !latest) return;
    refreshTrack(latest);
    if (controller.getLoadedUri()) return;
    if (delayMs === undefined) return setStatus('failed');
    setStatus('waiting');
    statusTimer = setTimeout(() => load(latest), delayMs);
  }

  function handleFailure(track: Track): void {
    if (!sources.isPlayable(track)) return setStatus('waiting');
    const delayMs = remainingRetryDelaysMs.shift();
    if (!isLocal(track)) recoverStream(track, delayMs).catch(core.reportError);
    else if (delayMs === undefined) setStatus('failed');
    else load(track);
  }

  function handleEnd(track: Track, hasNextSource: boolean): void {
    const { positionSec, durationSec } = store.getState();
    const isEarly = durationSec - positionSec > DURATION_TOLERANCE_SEC;
    // Offline, a stream that ends early was cut short.
    if (isEarly && !hasNextSource && !sources.isPlayable(track)) {
      return setStatus('waiting');
    }
    position.recordEnd();
    onEnded();
  }

  function handleEvent(event: MediaEvent): void {
    const { track, status, positionSec } = store.getState();
    if (!track) return;
    if (event.type === 'progress') {
      // While a source loads, players report 0 before they reach the requested position.
      if (status !== 'playing') return;
      if (event.positionSec > positionSec) {
        remainingRetryDelaysMs = [...RETRY_DELAYS_MS];
      }
      position.recordTick(event.positionSec, event.durationSec);
    } else if (event.type === 'seeked') {
      position.recordSeek(event.positionSec);
    } else if (event.type === 'playing') {
      setStatus('playing');
    } else if (event.type === 'paused') {
      // iOS pauses a stream that it gives up on, which must not cancel the wait.
      if (status !== 'waiting') setStatus('paused');
    } else if (event.type === 'ended') {
      handleEnd(track, event.nextUri !== undefined);
    } else if (isActiveStatus(status)) {
      if (event.type === 'buffering') handleStall(track);
      else handleFailure(track);
    }
  }

  function select(track: Track): void {
    clearTimeout(statusTimer);
    position.reset();
    // The source of the previous track must not report as this one.
    controller.unload();
    const saved = readTrackProgress(memberRecords, track);
    const { durationSec } = sources.resolveFile(track);
    store.setState({
      track,
      status: 'paused',
      positionSec: getSavedPositionSec(saved, durationSec),
      durationSec: durationSec ?? saved?.durationSec ?? 0,
    });
  }

  function refreshTrack(track: Track): void {
    const { track: previous, status } = store.getState();
    store.setState({ track });
    const isReplaced =
      previous !== null &&
      getCurrentFile(previous, medium).url !==
        getCurrentFile(track, medium).url;
    if (!isReplaced || status === 'playing' || isLoaded(track)) return;
    if (!isActiveStatus(status)) select(track);
    else if (sources.isPlayable(track)) load(track);
  }

  function play(offlineStatus: PlaybackStatus = 'unavailable'): void {
    const { track, status, positionSec: pausedSec } = store.getState();
    if (!track || (status === 'playing' && controller.getLoadedUri())) return;
    if (!sources.isPlayable(track)) {
      controller.unload();
      return setStatus(offlineStatus);
    }
    position.save();
    // The record may be newer than the store: another device can have synced a position.
    const positionSec = isResumable(track)
      ? getResumePositionSec(
          readTrackProgress(memberRecords, track),
          Date.now(),
          sources.resolveFile(track).durationSec,
        )
      : pausedSec;
    store.setState({ positionSec });
    if (!isLoaded(track)) return load(track);
    setStatus('buffering');
    if (positionSec !== pausedSec) {
      controller.send((media) => media.seekTo(positionSec));
    }
    controller.send((media) => media.play());
  }

  async function setNextTrack(track: Track | null): Promise<void> {
    nextTrack = track;
    if (track && !dependencies.downloads.findTrackFile(track, medium)) {
      if (!isLocal(track)) controller.setNextSource(null);
      if (isOnline()) await prefetchCache.load(track.mediaUrl);
      if (nextTrack !== track) return;
    }
    controller.setNextSource(
      track && isLocal(track) ? sources.createSource(track, 0) : null,
    );
  }

  function release(): void {
    setStatus('paused');
    controller.unload();
  }

  function fail(): void {
    controller.unload();
    setStatus('failed');
  }

  core.connectionStore.subscribe((connection, previous) => {
    const { track, status } = store.getState();
    if (!track || connection.isOnline === previous.isOnline) return;
    if (!connection.isOnline && status === 'buffering') handleStall(track);
    if (connection.isOnline && status === 'waiting') load(track);
    if (connection.isOnline && status === 'unavailable') setStatus('paused');
  });

  dependencies.rateStore.subscribe(() => {
    const { track } = store.getState();
    if (track)
      controller.send((media) => media.setRate(sources.getRate(track)));
  });

  return {
    store,
    isPlayable: sources.isPlayable,
    select,
    refreshTrack,
    play,
    setNextTrack,
    release,
    fail,
    pause() {
      setStatus('paused');
      controller.send((media) => media.pause());
    },
    seekTo(requestedSec) {
      const { durationSec } = store.getState();
      const positionSec = Math.max(0, Math.min(requestedSec, durationSec));
      position.recordSeek(positionSec);
      controller.send((media) => media.seekTo(positionSec));
    },
    clear() {
      setStatus('paused');
      position.reset();
      controller.close();
      store.setState(store.getInitialState());
    },
  };
}
