import { NativeModules, Platform } from 'react-native';
import TrackPlayer, {
  AndroidAudioContentType,
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  IOSCategoryMode,
  PitchAlgorithm,
  State,
  type AddTrack,
  type ResourceObject,
} from 'react-native-track-player';
import {
  SKIP_BACKWARD_SEC,
  SKIP_FORWARD_SEC,
  type AudioPlayer,
  type MediaEvent,
  type MediaSource,
} from '../audioPlayer';

const PROGRESS_INTERVAL_SEC = 0.5;
// Android may refuse to restart a foreground service from the background, so it has to outlast
// the silence between two tracks and a short network outage.
const FOREGROUND_GRACE_PERIOD_SEC = 120;
// The library passes this to `resolveAssetSource`, which accepts a drawable's name; its type omits that.
const NOTIFICATION_ICON = {
  uri: 'ic_notification',
} as unknown as ResourceObject;

const EVENTS_BY_STATE: Partial<Record<State, MediaEvent>> = {
  [State.Buffering]: { type: 'buffering' },
  [State.Playing]: { type: 'playing' },
  [State.Paused]: { type: 'paused' },
  [State.Ended]: { type: 'ended' },
};

/** Added to the library's Android module by its patch. */
interface PatchedModule {
  stopService(): Promise<void>;
}

/** Marks a track of `setNextSource`. It has a number because a change of track can be reported twice. */
interface NextTrackTag {
  number: number;
  uri: string;
}

function toNativeTrack(source: MediaSource): AddTrack {
  return {
    url: source.uri,
    title: source.title,
    artist: source.artist,
    artwork: source.artworkUri,
    pitchAlgorithm: PitchAlgorithm.Voice,
  };
}

/** Leaves only the active track in the library's queue. */
async function removeInactiveTracks(): Promise<void> {
  await TrackPlayer.removeUpcomingTracks();
  const activeIndex = (await TrackPlayer.getActiveTrackIndex()) ?? 0;
  if (activeIndex > 0) {
    await TrackPlayer.remove([...Array(activeIndex).keys()]);
  }
}

/** Runs at the first `load`, not at launch: `setupPlayer` rejects in a background Android app. */
async function setUpPlayer(): Promise<void> {
  await TrackPlayer.setupPlayer({
    autoHandleInterruptions: true,
    androidAudioContentType: AndroidAudioContentType.Speech,
    iosCategoryMode: IOSCategoryMode.SpokenAudio,
  });
  await TrackPlayer.updateOptions({
    android: {
      alwaysPauseOnInterruption: true,
      appKilledPlaybackBehavior: AppKilledPlaybackBehavior.PausePlayback,
      stopForegroundGracePeriod: FOREGROUND_GRACE_PERIOD_SEC,
    },
    capabilities: [
      Capability.SkipToPrevious,
      Capability.JumpBackward,
      Capability.Play,
      Capability.Pause,
      Capability.JumpForward,
      Capability.SkipToNext,
      Capability.SeekTo,
    ],
    compactCapabilities: [
      Capability.JumpBackward,
      Capability.Play,
      Capability.Pause,
      Capability.JumpForward,
    ],
    backwardJumpInterval: SKIP_BACKWARD_SEC,
    forwardJumpInterval: SKIP_FORWARD_SEC,
    progressUpdateEventInterval: PROGRESS_INTERVAL_SEC,
    icon: NOTIFICATION_ICON,
  });
}

function removeAll(subscriptions: { remove(): void }[]): () => void {
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createNativeAudioPlayer(): AudioPlayer {
  let isSetUp = false;
  let hasQueuedTracks = false;
  let nextTrackCount = 0;
  /** The tracks up to this number have started or were dropped. */
  let lastSettledNumber = 0;
  let finishHeadlessTask = () => {};

  // Android runs JavaScript timers in the background only while a headless task is pending, so it
  // lasts until `close`. Its listeners are those of the two `subscribe` methods.
  TrackPlayer.registerPlaybackService(
    () => () => new Promise((resolve) => (finishHeadlessTask = resolve)),
  );

  return {
    async load(source) {
      const { positionSec, rate } = source;
      lastSettledNumber = nextTrackCount;
      if (!isSetUp) await setUpPlayer();
      isSetUp = true;
      if (hasQueuedTracks) await removeInactiveTracks();
      hasQueuedTracks = false;
      await TrackPlayer.load(toNativeTrack(source));
      // Also for 0: iOS would otherwise apply a seek that the previous source left pending.
      await TrackPlayer.seekTo(positionSec);
      await TrackPlayer.setRate(rate);
      await TrackPlayer.play();
    },

    play: () => TrackPlayer.play(),
    pause: () => TrackPlayer.pause(),
    seekTo: (positionSec) => TrackPlayer.seekTo(positionSec),
    setRate: (rate) => TrackPlayer.setRate(rate),

    async setNextSource(source) {
      if (hasQueuedTracks) await removeInactiveTracks();
      if (!source) return;
      hasQueuedTracks = true;
      nextTrackCount += 1;
      await TrackPlayer.add({
        ...toNativeTrack(source),
        next: { number: nextTrackCount, uri: source.uri },
      });
    },

    async unload() {
      hasQueuedTracks = false;
      if (isSetUp) await TrackPlayer.reset();
    },

    // Android's service holds a wake lock for as long as it runs.
    async close() {
      if (!isSetUp || Platform.OS !== 'android') return;
      isSetUp = false;
      finishHeadlessTask();
      await (NativeModules.TrackPlayerModule as PatchedModule).stopService();
    },

    subscribe: (listener) =>
      removeAll([
        TrackPlayer.addEventListener(Event.PlaybackState, ({ state }) => {
          const event = EVENTS_BY_STATE[state];
          if (event) listener(event);
        }),
        // When iOS pauses for a call or an unplugged headset, the state can remain `Playing`
        // through the pause and the resumption: only `playWhenReady` changes.
        TrackPlayer.addEventListener(
          Event.PlaybackPlayWhenReadyChanged,
          ({ playWhenReady }) => {
            if (!playWhenReady) return listener({ type: 'paused' });
            void TrackPlayer.getPlaybackState().then(({ state }) => {
              if (state === State.Playing) listener({ type: 'playing' });
            });
          },
        ),
        TrackPlayer.addEventListener(
          Event.PlaybackActiveTrackChanged,
          ({ track }) => {
            const next = track?.next as NextTrackTag | undefined;
            if (!next || next.number <= lastSettledNumber) return;
            lastSettledNumber = next.number;
            listener({ type: 'ended', nextUri: next.uri });
          },
        ),
        TrackPlayer.addEventListener(Event.PlaybackError, () =>
          listener({ type: 'failed' }),
        ),
        TrackPlayer.addEventListener(
          Event.PlaybackProgressUpdated,
          ({ position, duration }) =>
            listener({
              type: 'progress',
              positionSec: position,
              durationSec: duration,
            }),
        ),
      ]),

    subscribeToRemoteCommands: (listener) =>
      removeAll([
        TrackPlayer.addEventListener(Event.RemotePlay, () =>
          listener({ type: 'play' }),
        ),
        TrackPlayer.addEventListener(Event.RemotePause, () =>
          listener({ type: 'pause' }),
        ),
        TrackPlayer.addEventListener(Event.RemoteStop, () =>
          listener({ type: 'pause' }),
        ),
        TrackPlayer.addEventListener(Event.RemoteNext, () =>
          listener({ type: 'next' }),
        ),
        TrackPlayer.addEventListener(Event.RemotePrevious, () =>
          listener({ type: 'previous' }),
        ),
        TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) =>
          listener({ type: 'seekTo', positionSec: position }),
        ),
        TrackPlayer.addEventListener(Event.RemoteJumpBackward, ({ interval }) =>
          listener({ type: 'seekBy', offsetSec: -interval }),
        ),
        TrackPlayer.addEventListener(Event.RemoteJumpForward, ({ interval }) =>
          listener({ type: 'seekBy', offsetSec: interval }),
        ),
      ]),
  };
}
