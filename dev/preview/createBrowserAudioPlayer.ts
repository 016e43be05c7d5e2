import type {
  AudioPlayer,
  MediaEvent,
  MediaSource,
} from '../../src/platform/audioPlayer';

/** An `<audio>` element in the document, with the browser's media keys as remote commands. */
export function createBrowserAudioPlayer(): AudioPlayer {
  const audio = document.body.appendChild(new Audio());
  let nextSource: MediaSource | null = null;

  async function play(): Promise<void> {
    // The promise stays pending while the source buffers. A bad source also fires `error`, and
    // an abort means that a later command replaced it.
    audio.play().catch((error: DOMException) => {
      if (error.name === 'NotAllowedError') {
        audio.dispatchEvent(new Event('pause'));
      }
    });
  }

  async function setRate(rate: number): Promise<void> {
    audio.playbackRate = rate;
  }

  async function seekTo(positionSec: number): Promise<void> {
    audio.currentTime = positionSec;
  }

  async function load(source: MediaSource): Promise<void> {
    const { uri, title, artist, positionSec, rate } = source;
    nextSource = null;
    audio.src = uri;
    navigator.mediaSession.metadata = new MediaMetadata({ title, artist });
    await seekTo(positionSec);
    await setRate(rate);
    await play();
  }

  return {
    load,
    play,
    pause: async () => audio.pause(),
    seekTo,
    setRate,

    async setNextSource(source) {
      nextSource = source;
    },

    async unload() {
      nextSource = null;
      audio.removeAttribute('src');
      audio.load();
    },

    subscribe(listener) {
      const controller = new AbortController();
      const forwardEvent = (name: string, getEvent: () => MediaEvent | null) =>
        audio.addEventListener(
          name,
          () => {
            const event = getEvent();
            if (event) listener(event);
          },
          { signal: controller.signal },
        );
      forwardEvent('waiting', () => ({ type: 'buffering' }));
      forwardEvent('playing', () => ({ type: 'playing' }));
      forwardEvent('pause', () =>
        audio.ended || audio.error ? null : { type: 'paused' },
      );
      forwardEvent('ended', () => {
        const source = nextSource;
        if (source) void load(source);
        return { type: 'ended', nextUri: source?.uri };
      });
      forwardEvent('error', () => ({ type: 'failed' }));
      forwardEvent('timeupdate', () => ({
        type: 'progress',
        positionSec: audio.currentTime,
        durationSec: audio.duration || 0,
      }));
      return () => controller.abort();
    },

    subscribeToRemoteCommands(listener) {
      const commandTypes = [
        ['play', 'play'],
        ['pause', 'pause'],
        ['nexttrack', 'next'],
        ['previoustrack', 'previous'],
      ] as const;
      for (const [action, type] of commandTypes) {
        navigator.mediaSession.setActionHandler(action, () =>
          listener({ type }),
        );
      }
      return () =>
        commandTypes.forEach(([action]) =>
          navigator.mediaSession.setActionHandler(action, null),
        );
    },
  };
}
