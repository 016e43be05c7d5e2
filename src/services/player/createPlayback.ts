import {
  getRateCategory,
  getResumePositionSec,
  getSavedPositionSec,
} from '../../domain/player/playbackRules';
import {
  isActiveStatus,
  type PlaybackStatus,
} from '../../domain/player/playbackStatus';
import { isResumable, type Track } from '../../domain/player/track';
import type { MediaEvent, MediaPlayer } from '../../platform/audioPlayer';
import type { MemberRecords } from '../../store/memberRecords/createMemberRecords';
import type { RateStore } from '../../store/playbackRateStore';
import {
  createPlaybackStore,
  type PlaybackStore,
} from '../../store/playbackStore';
import type { CoreServices } from '../createCoreServices';
import type { DownloadManager } from '../downloads/createDownloadManager';
import { createMediaController } from './createMediaController';
import { readTrackProgress, writeTrackProgress } from './trackProgress';

const SAVE_INTERVAL_MS = 5_000;
/** The delays before reloading a stream that failed although the device reports a connection. */
const RETRY_DELAYS_MS = [1_000, 3_000, 10_000];
/** Offline, a stream that ends further than this from its duration was cut short. */
const END_TOLERANCE_SEC = 5;

export interface PlaybackDependencies {
  core: CoreServices;
  downloads: DownloadManager;
  memberRecords: MemberRecords;
  rateStore: RateStore;
}

/** One track on one media player: the same rules for audio and for video. */
export interface Playback {
  store: PlaybackStore;
  /** Makes `track` current, paused at its saved position. */
  select(track: Track): void;
  play(): void;
  pause(): void;
  seekTo(positionSec: number): void;
  /** Pauses and frees the media player. The track stays current. */
  release(): void;
  /** Frees a media player that can no longer report, and offers a retry. */
  fail(): void;
  /** Saves the position, then has no current track. */
  clear(): void;
}

export function createPlayback(
  player: MediaPlayer,
  { core, downloads, memberRecords, rateStore }: PlaybackDependencies,
  onEnded: () => void,
): Playback {
  const store = createPlaybackStore();
  const controller = createMediaController(
    player,
    handleEvent,
    core.reportError,
  );
  let savedAt = 0;
  let hasUnsavedPosition = false;
  /** Refilled only when the position advances, so that a source that cannot play ends in `failed`. */
  let remainingRetryDelaysMs: number[] = [];
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const isOnline = () => core.connectionStore.getState().isOnline;
  const getRate = (track: Track) =>
    rateStore.getState()[getRateCategory(track)];
  const getUri = ({ mediaUrl }: Track) =>
    downloads.getLocalUri(mediaUrl) ?? core.api.resolveUrl(mediaUrl);
  const isDownloaded = ({ mediaUrl }: Track) =>
    downloads.getLocalUri(mediaUrl) !== null;

  function setStatus(status: PlaybackStatus): void {
    clearTimeout(retryTimer);
    if (status !== 'playing') savePosition();
    store.setState({ status });
  }

  function savePosition(): void {
    const { track, positionSec, durationSec } = store.getState();
    if (!track || !hasUnsavedPosition) return;
    hasUnsavedPosition = false;
    savedAt = Date.now();
    writeTrackProgress(memberRecords, track, {
      positionSec,
      durationSec,
      isFinished: false,
    });
  }

  function setPosition(positionSec: number): void {
    hasUnsavedPosition = true;
    store.setState({ positionSec });
    savePosition();
  }

  function load(track: Track): void {
    const { imageUrl } = track.artwork;
    setStatus('buffering');
    controller.load({
      uri: getUri(track),
      title: track.title,
      artist: track.collectionTitle,
      artworkUri: imageUrl ? core.api.resolveUrl(imageUrl) : undefined,
      positionSec: store.getState().positionSec,
      rate: getRate(track),
    });
  }

  function handleProgress(positionSec: number, reportedSec: number): void {
    const { status, durationSec, positionSec: previousSec } = store.getState();
    // While a source loads, players report 0 before they reach the requested position.
    if (status !== 'playing') return;
    hasUnsavedPosition = true;
    if (positionSec > previousSec)
      remainingRetryDelaysMs = [...RETRY_DELAYS_MS];
    store.setState({
      positionSec,
      durationSec: reportedSec > 0 ? reportedSec : durationSec,
    });
    if (Date.now() - savedAt >= SAVE_INTERVAL_MS) savePosition();
  }

  function handleStall(track: Track): void {
    if (isOnline()) setStatus('buffering');
    else if (!isDownloaded(track)) setStatus('waiting');
    // The download finished while the stream was playing.
    else if (controller.getLoadedUri() !== getUri(track)) load(track);
  }

  function handleFailure(track: Track): void {
    if (!isOnline() && !isDownloaded(track)) return setStatus('waiting');
    const delayMs = remainingRetryDelaysMs.shift();
    if (delayMs === undefined) return setStatus('failed');
    if (isDownloaded(track)) return load(track);
    setStatus('waiting');
    retryTimer = setTimeout(() => load(track), delayMs);
  }

  function handleEnd(track: Track): void {
    const { positionSec, durationSec } = store.getState();
    const isEarly = durationSec - positionSec > END_TOLERANCE_SEC;
    if (isEarly && !isOnline() && !isDownloaded(track)) {
      return setStatus('waiting');
    }
    hasUnsavedPosition = false;
    writeTrackProgress(memberRecords, track, {
      positionSec: 0,
      durationSec,
      isFinished: true,
    });
    store.setState({ positionSec: 0 });
    onEnded();
  }

  function handleEvent(event: MediaEvent): void {
    const { track, status } = store.getState();
    if (!track) return;
    if (event.type === 'progress') {
      handleProgress(event.positionSec, event.durationSec);
    } else if (event.type === 'seeked') {
      setPosition(event.positionSec);
    } else if (event.type === 'playing') {
      setStatus('playing');
    } else if (event.type === 'paused') {
      // iOS pauses a stream that it gives up on, which must not cancel the wait.
      if (status !== 'waiting') setStatus('paused');
    } else if (event.type === 'ended') {
      handleEnd(track);
    } else if (isActiveStatus(status)) {
      if (event.type === 'buffering') handleStall(track);
      else handleFailure(track);
    }
  }

  function select(track: Track): void {
    clearTimeout(retryTimer);
    savePosition();
    // The source of the previous track must not report as this one.
    controller.unload();
    const saved = readTrackProgress(memberRecords, track);
    store.setState({
      track,
      status: 'paused',
      positionSec: getSavedPositionSec(saved),
      durationSec: track.durationSec ?? saved?.durationSec ?? 0,
    });
  }

  function play(): void {
    const { track, status, positionSec: pausedSec } = store.getState();
    if (!track || (status === 'playing' && controller.getLoadedUri())) return;
    if (!isOnline() && !isDownloaded(track)) {
      controller.unload();
      return setStatus('unavailable');
    }
    savePosition();
    // The record may be newer than the store: another device can have synced a position.
    const positionSec = isResumable(track)
      ? getResumePositionSec(
          readTrackProgress(memberRecords, track),
          Date.now(),
        )
      : pausedSec;
    store.setState({ positionSec });
    savedAt = Date.now();
    if (controller.getLoadedUri() !== getUri(track)) return load(track);
    setStatus('buffering');
    if (positionSec !== pausedSec) {
      controller.send((media) => media.seekTo(positionSec));
    }
    controller.send((media) => media.play());
  }

  function seekTo(requestedSec: number): void {
    const { durationSec } = store.getState();
    const positionSec = Math.max(0, Math.min(requestedSec, durationSec));
    setPosition(positionSec);
    controller.send((media) => media.seekTo(positionSec));
  }

  function release(): void {
    setStatus('paused');
    controller.unload();
  }

  core.connectionStore.subscribe((connection, previous) => {
    const { track, status } = store.getState();
    if (!track || connection.isOnline === previous.isOnline) return;
    if (!connection.isOnline && status === 'buffering') handleStall(track);
    if (connection.isOnline && status === 'waiting') load(track);
    if (connection.isOnline && status === 'unavailable') setStatus('paused');
  });

  rateStore.subscribe(() => {
    const { track } = store.getState();
    if (track) controller.send((media) => media.setRate(getRate(track)));
  });

  return {
    store,
    select,
    play,
    seekTo,
    release,
    pause() {
      setStatus('paused');
      controller.send((media) => media.pause());
    },
    fail() {
      release();
      setStatus('failed');
    },
    clear() {
      release();
      store.setState(store.getInitialState());
    },
  };
}
