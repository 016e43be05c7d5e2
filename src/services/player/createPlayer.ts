import type { StoreApi } from 'zustand';
import {
  isActiveStatus,
  isProblemStatus,
} from '../../domain/player/playbackStatus';
import {
  isSameTrack,
  isSingleClip,
  type Track,
} from '../../domain/player/track';
import { MINUTE_MS } from '../../domain/time/isoDate';
import { t } from '../../i18n';
import type { RemoteCommand } from '../../platform/audioPlayer';
import { createRateStore, type RateStore } from '../../store/playbackRateStore';
import type { PlaybackStore } from '../../store/playbackStore';
import {
  createPlayerOptionsStore,
  type PlayerOptions,
} from '../../store/playerOptionsStore';
import {
  createQueueStore,
  type QueueState,
} from '../../store/playerQueueStore';
import { showToast } from '../../store/toastStore';
import { createPlayback, type PlaybackDependencies } from './createPlayback';
import { createVideoPlayer, type VideoPlayer } from './createVideoPlayer';
import { writeTrackProgress } from './trackProgress';

/** Past this position, "previous" restarts the track instead of leaving it. */
const RESTART_THRESHOLD_SEC = 5;

interface QueueOptions {
  startIndex?: number;
  repeatCount?: number;
}

/** The app's one audio player, and the video player. They never play at once. */
export interface Player {
  playbackStore: PlaybackStore;
  queueStore: StoreApi<QueueState>;
  optionsStore: StoreApi<PlayerOptions>;
  rateStore: RateStore;
  video: VideoPlayer;
  /** Replaces the queue. A track that is already current continues where it is. */
  playQueue(tracks: Track[], options?: QueueOptions): void;
  playIndex(index: number): void;
  togglePlayback(): void;
  pause(): void;
  next(): void;
  previous(): void;
  seekTo(positionSec: number): void;
  seekBy(offsetSec: number): void;
  setRepeatCount(repeatCount: number): void;
  /** `null` cancels the timer. */
  setSleepTimer(duration: number | 'endOfTrack' | null): void;
  /** Marks `track` as finished or as new, and stops it if it is current. */
  setFinished(track: Track, isFinished: boolean): void;
  /** Stops, and empties the queue. The position stays saved. */
  dismiss(): void;
}

export function createPlayer(
  services: Omit<PlaybackDependencies, 'rateStore'>,
): Player {
  const { core, memberRecords } = services;
  const rateStore = createRateStore(core.storeContext);
  const queueStore = createQueueStore(core.storeContext);
  const optionsStore = createPlayerOptionsStore();
  const dependencies = { ...services, rateStore };
  const audio = createPlayback(
    core.adapters.audioPlayer,
    dependencies,
    handleTrackEnd,
  );
  // Released, not only paused: iOS resumes a loaded track when the video's interruption ends.
  const video = createVideoPlayer(dependencies, audio.release);
  let completedPlayCount = 0;

  function selectIndex(index: number): void {
    const track = queueStore.getState().tracks[index];
    if (!track) return;
    completedPlayCount = 0;
    queueStore.setState({ currentIndex: index });
    audio.select(track);
  }

  function play(): void {
    if (isSleepTimerExpired()) setSleepTimer(null);
    video.stop();
    audio.play();
  }

  function playIndex(index: number): void {
    const track = queueStore.getState().tracks[index];
    if (!track) return;
    const current = audio.store.getState();
    if (
      isSameTrack(current.track, track) &&
      current.track?.mediaUrl === track.mediaUrl
    ) {
      queueStore.setState({ currentIndex: index });
      if (isActiveStatus(current.status)) return;
    } else {
      selectIndex(index);
    }
    play();
  }

  function dismiss(): void {
    queueStore.setState({ tracks: [], currentIndex: 0 });
    optionsStore.setState(optionsStore.getInitialState());
    audio.clear();
  }

  function handleTrackEnd(): void {
    const { tracks, currentIndex } = queueStore.getState();
    const { repeatCount, sleepTimer } = optionsStore.getState();
    const isSleeping = sleepTimer?.type === 'endOfTrack';
    completedPlayCount += 1;
    if (completedPlayCount < repeatCount && !isSleeping) return audio.play();
    if (currentIndex + 1 >= tracks.length) return dismiss();
    selectIndex(currentIndex + 1);
    if (isSleeping) setSleepTimer(null);
    else audio.play();
  }

  function next(): void {
    playIndex(queueStore.getState().currentIndex + 1);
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

  function setSleepTimer(duration: number | 'endOfTrack' | null): void {
    optionsStore.setState({
      sleepTimer:
        typeof duration === 'number'
          ? {
              type: 'duration',
              minuteCount: duration,
              expiresAt: Date.now() + duration * MINUTE_MS,
            }
          : duration && { type: duration },
    });
  }

  function isSleepTimerExpired(): boolean {
    const { sleepTimer } = optionsStore.getState();
    return (
      sleepTimer?.type === 'duration' && Date.now() >= sleepTimer.expiresAt
    );
  }

  function handleRemoteCommand(command: RemoteCommand): void {
    if (command.type === 'seekTo') audio.seekTo(command.positionSec);
    else if (command.type === 'seekBy') seekBy(command.offsetSec);
    else ({ play, pause: audio.pause, next, previous })[command.type]();
  }

  audio.store.subscribe(({ status }) => {
    // Checked on each position tick, which unlike a timeout also runs in the background.
    if (isSleepTimerExpired()) {
      setSleepTimer(null);
      audio.pause();
    }
    // A clip has no mini-player to show its failure or to stop it.
    if (isProblemStatus(status) && isSingleClip(queueStore.getState().tracks)) {
      dismiss();
      showToast(core.toastStore, t('player.problems.failed'));
    }
  });

  core.adapters.audioPlayer.subscribeToRemoteCommands(handleRemoteCommand);

  core.storeContext.trackLoading(
    core
      .waitUntilLoaded()
      .then(() => selectIndex(queueStore.getState().currentIndex)),
  );

  return {
    playbackStore: audio.store,
    queueStore,
    optionsStore,
    rateStore,
    video,
    playIndex,
    pause: audio.pause,
    next,
    previous,
    seekTo: audio.seekTo,
    seekBy,
    setSleepTimer,
    dismiss,

    playQueue(tracks, { startIndex = 0, repeatCount = 1 } = {}) {
      if (!tracks[startIndex]) {
        throw new RangeError(
          `startIndex must be below ${tracks.length}, received ${startIndex}`,
        );
      }
      queueStore.setState({ tracks, currentIndex: startIndex });
      optionsStore.setState({ repeatCount });
      playIndex(startIndex);
    },

    togglePlayback() {
      if (isActiveStatus(audio.store.getState().status)) audio.pause();
      else play();
    },

    setRepeatCount: (repeatCount) => optionsStore.setState({ repeatCount }),

    setFinished(track, isFinished) {
      if (isSameTrack(audio.store.getState().track, track)) dismiss();
      if (isSameTrack(video.playbackStore.getState().track, track))
        video.stop();
      writeTrackProgress(memberRecords, track, {
        positionSec: 0,
        durationSec: track.durationSec ?? 0,
        isFinished,
      });
    },
  };
}
