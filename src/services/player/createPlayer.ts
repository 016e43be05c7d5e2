import {
  isActiveStatus,
  isProblemStatus,
} from '../../domain/player/playbackStatus';
import {
  advanceQueue,
  EMPTY_QUEUE,
  endQueue,
  getCurrentTrack,
  hasNextTrack,
  hasPlaysLeft,
  startQueue,
  type Queue,
} from '../../domain/player/queue';
import {
  isSameTrack,
  isSingleClip,
  isSpeech,
  type Track,
} from '../../domain/player/track';
import { t } from '../../i18n';
import type { RemoteCommand } from '../../platform/audioPlayer';
import { createRateStore, type RateStore } from '../../store/playbackRateStore';
import type { PlaybackStore } from '../../store/playbackStore';
import {
  createQueueStore,
  type QueueStore,
} from '../../store/playerQueueStore';
import {
  createRecitationStore,
  getVerseRepeatCount,
  type RecitationStore,
} from '../../store/recitationStore';
import { showToast } from '../../store/toastStore';
import { createPlayback, type PlaybackDependencies } from './createPlayback';
import { writeTrackProgress } from './createPositionRecorder';
import { createPrefetchCache } from './createPrefetchCache';
import { createSleepTimer, type SleepTimer } from './createSleepTimer';
import { createVideoPlayer, type VideoPlayer } from './createVideoPlayer';

/** Past this position, "previous" restarts the track instead of leaving it. */
const RESTART_THRESHOLD_SEC = 5;

/** The app's one audio player, and the video player. They never play at once. */
export interface Player {
  playbackStore: PlaybackStore;
  /** Read only: `updateQueue` changes it. */
  queueStore: QueueStore;
  rateStore: RateStore;
  recitationStore: RecitationStore;
  sleepTimer: SleepTimer;
  video: VideoPlayer;
  /** Replaces the queue. A track that is already current continues where it is. */
  playQueue(tracks: Track[], options?: Parameters<typeof startQueue>[2]): void;
  /** Applies a function of `domain/player/queue`. Playback goes on, or stays paused. */
  updateQueue(update: (queue: Queue) => Queue): void;
  playIndex(index: number): void;
  togglePlayback(): void;
  pause(): void;
  next(): void;
  previous(): void;
  seekTo(positionSec: number): void;
  seekBy(offsetSec: number): void;
  /** Marks `track` as finished or as new, and stops it if it is current. */
  setFinished(track: Track, isFinished: boolean): void;
  /** Stops, and empties the queue. The position stays saved. */
  dismiss(): void;
}

export function createPlayer(
  services: Omit<PlaybackDependencies, 'prefetchCache' | 'rateStore'>,
): Player {
  const { core, memberRecords } = services;
  const rateStore = createRateStore(core.storeContext);
  const queueStore = createQueueStore(core.storeContext);
  const recitationStore = createRecitationStore(core.storeContext);
  const prefetchCache = createPrefetchCache(core);
  const dependencies = { ...services, prefetchCache, rateStore };
  const audio = createPlayback(core.adapters.audioPlayer, dependencies, {
    medium: 'audio',
    onEnded: handleTrackEnd,
  });
  // Released, not only paused: iOS resumes a loaded track when the video's interruption ends.
  const video = createVideoPlayer(dependencies, audio.release);
  const sleepTimer = createSleepTimer(audio.pause);
  /** Which play of the current verse is under way, from 1. */
  let playNumber = 1;

  const isActive = () => isActiveStatus(audio.store.getState().status);

  /** Makes the current track of `queue` that of the playback, paused. An empty queue closes the player. */
  function selectQueue(queue: Queue): void {
    const track = getCurrentTrack(queue);
    playNumber = 1;
    queueStore.setState(queue);
    if (track) return audio.select(track);
    sleepTimer.set(null);
    audio.clear();
  }

  /** Like `selectQueue`, but does not interrupt a track that stays current. */
  function setQueue(queue: Queue): void {
    const track = getCurrentTrack(queue);
    if (!track || !isSameTrack(audio.store.getState().track, track)) {
      return selectQueue(queue);
    }
    queueStore.setState(queue);
    audio.refreshTrack(track);
  }

  function play(): void {
    sleepTimer.checkExpiry();
    video.stop();
    if (!isActive()) audio.play();
  }

  function playIndex(currentIndex: number): void {
    const queue = { ...queueStore.getState(), currentIndex };
    if (!getCurrentTrack(queue)) return;
    setQueue(queue);
    play();
  }

  function shouldRepeatTrack(): boolean {
    const repeatCount = getVerseRepeatCount(recitationStore.getState());
    return (
      audio.store.getState().track?.kind === 'verse' &&
      hasPlaysLeft(repeatCount, playNumber)
    );
  }

  /** Offline, a recitation or a list of names waits for the connection. A talk does not start later by itself. */
  function playFollowingTrack(): void {
    const { track } = audio.store.getState();
    audio.play(track && !isSpeech(track) ? 'waiting' : 'unavailable');
  }

  function handleTrackEnd(): void {
    const shouldStop = sleepTimer.isAtEndOfTrack();
    if (!shouldStop && shouldRepeatTrack()) {
      playNumber += 1;
      return playFollowingTrack();
    }
    const queue = advanceQueue(queueStore.getState(), audio.isPlayable);
    selectQueue(queue ?? endQueue(queueStore.getState()));
    if (shouldStop) sleepTimer.set(null);
    else if (queue) playFollowingTrack();
  }

  /** Only short tracks are joined: a talk has a position to resume from, and is too large to prefetch. */
  function findGaplessTrack(): Track | undefined {
    const { track } = audio.store.getState();
    if (!track || isSpeech(track) || sleepTimer.isAtEndOfTrack()) return;
    if (shouldRepeatTrack()) return track;
    const queue = advanceQueue(queueStore.getState(), audio.isPlayable);
    return queue ? getCurrentTrack(queue) : undefined;
  }

  function updateNextTrack(): void {
    if (audio.store.getState().status !== 'playing') return;
    audio.setNextTrack(findGaplessTrack() ?? null).catch(core.reportError);
  }

  function next(): void {
    const queue = queueStore.getState();
    const advanced =
      hasNextTrack(queue) && advanceQueue(queue, audio.isPlayable);
    if (!advanced) return;
    selectQueue(advanced);
    play();
  }

  function previous(): void {
    const { currentIndex } = queueStore.getState();
    const { positionSec } = audio.store.getState();
    if (currentIndex === 0 || positionSec > RESTART_THRESHOLD_SEC) {
      audio.seekTo(0);
    } else {
      playIndex(currentIndex - 1);
    }
  }

  function seekBy(offsetSec: number): void {
    audio.seekTo(audio.store.getState().positionSec + offsetSec);
  }

  function handleRemoteCommand(command: RemoteCommand): void {
    switch (command.type) {
      case 'play':
        return play();
      case 'pause':
        return audio.pause();
      case 'next':
        return next();
      case 'previous':
        return previous();
      case 'seekTo':
        return audio.seekTo(command.positionSec);
      case 'seekBy':
        return seekBy(command.offsetSec);
    }
  }

  audio.store.subscribe(({ status }, previousState) => {
    sleepTimer.checkExpiry();
    if (status === previousState.status) return;
    updateNextTrack();
    // A clip has no mini-player to show its failure or to stop it.
    if (isProblemStatus(status) && isSingleClip(queueStore.getState().tracks)) {
      selectQueue(endQueue(queueStore.getState()));
      showToast(core.toastStore, t('player.problems.failed'));
    }
  });
  recitationStore.subscribe(updateNextTrack);
  sleepTimer.store.subscribe(updateNextTrack);
  core.adapters.audioPlayer.subscribeToRemoteCommands(handleRemoteCommand);

  core.storeContext.trackLoading(
    core.waitUntilLoaded().then(() => {
      const track = getCurrentTrack(queueStore.getState());
      if (track) audio.select(track);
    }),
  );

  return {
    playbackStore: audio.store,
    queueStore,
    rateStore,
    recitationStore,
    sleepTimer,
    video,
    playIndex,
    pause: audio.pause,
    next,
    previous,
    seekTo: audio.seekTo,
    seekBy,
    dismiss: () => selectQueue(EMPTY_QUEUE),

    playQueue(tracks, options = {}) {
      setQueue(startQueue(queueStore.getState(), tracks, options));
      play();
      updateNextTrack();
    },

    updateQueue(update) {
      const wasActive = isActive();
      setQueue(update(queueStore.getState()));
      if (wasActive && !isActive()) audio.play();
      updateNextTrack();
    },

    togglePlayback() {
      if (isActive()) audio.pause();
      else play();
    },

    setFinished(track, isFinished) {
      if (isSameTrack(audio.store.getState().track, track)) {
        selectQueue(endQueue(queueStore.getState()));
      }
      if (isSameTrack(video.playbackStore.getState().track, track)) {
        video.stop();
      }
      writeTrackProgress(memberRecords, track, {
        positionSec: 0,
        durationSec: track.durationSec ?? 0,
        isFinished,
      });
    },
  };
}
