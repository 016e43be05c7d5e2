import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { RateCategory } from '../domain/player/playbackRules';
import { isActiveStatus } from '../domain/player/playbackStatus';
import {
  isSameTrack,
  type Track,
  type TrackIdentity,
  type TrackKind,
} from '../domain/player/track';
import type { PlaybackState } from '../store/playbackStore';
import type { SleepTimer } from '../store/playerOptionsStore';
import type { QueueState } from '../store/playerQueueStore';
import { useLocalUri } from './useDownloads';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/** Selects from the audio playback, which changes on every position tick. */
export function usePlayback<Selection>(
  selector: (state: PlaybackState) => Selection,
): Selection {
  return useStore(useServices().player.playbackStore, selector);
}

export function useQueue(): QueueState {
  return useStore(useServices().player.queueStore);
}

/** The id of the current track if it has this kind, for a reader to highlight and follow. */
export function useCurrentTrackId(kind: TrackKind): string | null {
  return usePlayback(({ track }) => (track?.kind === kind ? track.id : null));
}

export function useTrackStatus(track: TrackIdentity): {
  isCurrent: boolean;
  isPlaying: boolean;
} {
  return usePlayback(
    useShallow((state) => {
      const isCurrent = isSameTrack(state.track, track);
      return {
        isCurrent,
        isPlaying: isCurrent && isActiveStatus(state.status),
      };
    }),
  );
}

/** False offline, unless the file is downloaded. */
export function useIsPlayable({ mediaUrl }: Track): boolean {
  const isDownloaded = useLocalUri(mediaUrl) !== null;
  return useIsOnline() || isDownloaded;
}

export function useRepeatCount(): number {
  const { optionsStore } = useServices().player;
  return useStore(optionsStore, (options) => options.repeatCount);
}

export function useSleepTimer(): SleepTimer | null {
  const { optionsStore } = useServices().player;
  return useStore(optionsStore, (options) => options.sleepTimer);
}

export function usePlaybackRate(category: RateCategory): number {
  return useStore(useServices().player.rateStore, (rates) => rates[category]);
}
