import type {
  MediaEvent,
  MediaPlayer,
  MediaSource,
} from '../../platform/audioPlayer';

export interface MediaController {
  /** The URI of the last `load`, or null after `unload` or a failure. */
  getLoadedUri(): string | null;
  load(source: MediaSource): void;
  unload(): void;
  /** Runs `command` after the earlier ones, and only while the same source is loaded. */
  send(command: (player: MediaPlayer) => Promise<void>): void;
}

/**
 * Puts the asynchronous commands of `player` in order, and passes on only the events of the
 * latest source, so that a track that was replaced neither plays nor reports.
 */
export function createMediaController(
  player: MediaPlayer,
  onEvent: (event: MediaEvent) => void,
  reportError: (error: unknown) => void,
): MediaController {
  let requestedSource: MediaSource | null = null;
  let activeSource: MediaSource | null = null;
  let lastCommand = Promise.resolve();

  function handleEvent(event: MediaEvent): void {
    if (!requestedSource || requestedSource !== activeSource) return;
    if (event.type === 'failed' || event.type === 'ended') {
      requestedSource = null;
    }
    onEvent(event);
  }

  function enqueue(command: (player: MediaPlayer) => Promise<void>): void {
    const source = requestedSource;
    lastCommand = lastCommand.then(async () => {
      if (source !== requestedSource) return;
      try {
        await command(player);
      } catch (error) {
        reportError(error);
        handleEvent({ type: 'failed' });
      }
    });
  }

  player.subscribe(handleEvent);

  return {
    getLoadedUri: () => requestedSource?.uri ?? null,

    load(source) {
      requestedSource = source;
      enqueue(() => {
        activeSource = source;
        return player.load(source);
      });
    },

    unload() {
      requestedSource = null;
      enqueue(() => player.unload());
    },

    send(command) {
      if (requestedSource) enqueue(command);
    },
  };
}
