import type { Track } from '../../domain/player/track';
import type {
  MediaEvent,
  MediaPlayer,
  MediaSource,
} from '../../platform/audioPlayer';
import type { WebViewHandle } from '../../platform/webView';
import type { PlaybackStore } from '../../store/playbackStore';
import { createEmitter } from '../createEmitter';
import { createPlayback, type PlaybackDependencies } from './createPlayback';
import type { VideoCommand, VideoPageMessage } from './videoPage';

/** One video at a time. The component that shows the current track mounts the web view. */
export interface VideoPlayer {
  playbackStore: PlaybackStore;
  play(track: Track): void;
  /** Saves the position. The component then shows its poster again. */
  stop(): void;
  setWebView(webView: WebViewHandle | null): void;
  handlePageMessage(data: string): void;
  handlePageError(): void;
}

export function createVideoPlayer(
  dependencies: PlaybackDependencies,
  onStart: () => void,
): VideoPlayer {
  const events = createEmitter<MediaEvent>();
  let webView: WebViewHandle | null = null;
  /** Sent again when the page is ready, because a page that is loading drops messages. */
  let currentSource: MediaSource | null = null;

  async function sendCommand(command: VideoCommand): Promise<void> {
    webView?.postMessage(JSON.stringify(command));
  }

  const mediaPlayer: MediaPlayer = {
    load(source) {
      currentSource = source;
      return sendCommand({ type: 'load', source });
    },
    play: () => sendCommand({ type: 'play' }),
    pause: () => sendCommand({ type: 'pause' }),
    seekTo: (positionSec) => sendCommand({ type: 'seekTo', positionSec }),
    setRate: (rate) => sendCommand({ type: 'setRate', rate }),
    unload() {
      currentSource = null;
      return sendCommand({ type: 'pause' });
    },
    subscribe: events.subscribe,
  };

  const playback = createPlayback(mediaPlayer, dependencies, {
    medium: 'video',
    onEnded: () => playback.clear(),
  });

  return {
    playbackStore: playback.store,

    play(track) {
      onStart();
      playback.select(track);
      playback.play();
    },

    stop: playback.clear,

    setWebView(handle) {
      webView = handle;
    },

    handlePageMessage(data) {
      const message = JSON.parse(data) as VideoPageMessage;
      const isPaused = playback.store.getState().status === 'paused';
      if (message.type === 'ready') {
        if (currentSource) void mediaPlayer.load(currentSource);
      } else if (message.type === 'failed' && isPaused) {
        // The page's own play button no longer works, so the poster is shown again.
        playback.clear();
      } else {
        events.emit(message);
      }
    },

    handlePageError: playback.fail,
  };
}
