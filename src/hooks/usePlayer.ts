import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { RateCategory } from '../domain/player/playbackRules';
import type { Queue } from '../domain/player/queue';
import type { SleepTimerSetting } from '../services/player/createSleepTimer';
import {
  isLoadingStatus,
  isActiveStatus,
} from '../domain/player/playbackStatus';
import {
  type Medium,
  isSameTrack,
  type Track,
  type TrackIdentity,
} from '../domain/player/track';
import type { PlaybackState } from '../store/playbackStore';
import { useDownloadsStore } from './useDownloads';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** Selects from the audio playback, which changes on every position tick. */
export function usePlayback<Selection>(
  selector: (state: PlaybackState) => Selection,
): Selection {
  return useStore(useServices().player.playbackStore, selector);
}

export function useQueue(): Queue {
  return useStore(useServices().player.queueStore);
}

export function useTrackStatus(track: TrackIdentity): {
  isCurrent: boolean;
  /** True while it loads too, since a control then offers to pause. */
  isPlaying: boolean;
  isLoading: boolean;
} {
  return usePlayback(
    useShallow((state) => {
      // The controls of verse 1 also act on the basmala that precedes it.
      const isCurrent =
        isSameTrack(state.track, track) ||
        (track.kind === 'verse' &&
          isSameTrack(state.track, { ...track, kind: 'basmala' }));
      return {
        isCurrent,
        isPlaying: isCurrent && isActiveStatus(state.status),
        isLoading: isCurrent && isLoadingStatus(state.status),
      };
    }),
  );
}

/** False offline, unless a file of `track` is downloaded. */
export function useIsPlayable(
  track: Track | null | undefined,
  medium: Medium = 'audio',
): boolean {
  const { downloads } = useServices();
  const isDownloaded = useDownloadsStore(() =>
    Boolean(track && downloads.findTrackFile(track, medium)),
  );
  return useIsOnline() || isDownloaded;
}

export function useSleepTimer(): SleepTimerSetting | null {
  const { sleepTimer } = useServices().player;
  return useStore(sleepTimer.store, ({ setting }) => setting);
}

export function usePlaybackRate(category: RateCategory): number {
  return useStore(useServices().player.rateStore, (rates) => rates[category]);
}
