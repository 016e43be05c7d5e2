import pLimit from 'p-limit';
import type {
  MediaEvent,
  MediaPlayer,
  MediaSource,
} from '../../platform/audioPlayer';

type Command = (player: MediaPlayer) => Promise<void> | undefined;

export interface MediaController {
  /** The URI of the last `load`, or null after `unload` or a failure. */
  getLoadedUri(): string | null;
  load(source: MediaSource): void;
  setNextSource(source: MediaSource | null): void;
  unload(): void;
  /** Unloads, and frees the system's player. */
  close(): void;
  /** Runs `command` after the earlier ones, and only while the same source is loaded. */
  send(command: Command): void;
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
  const runInOrder = pLimit(1);
  let requestedSource: MediaSource | null = null;
  let activeSource: MediaSource | null = null;
  let nextUri: string | undefined;
  /** Set while an `ended` event is handled: the source that the player has gone on to by itself. */
  let startedUri: string | undefined;

  function handleEvent(event: MediaEvent): void {
    if (!requestedSource || requestedSource !== activeSource) return;
    if (event.type === 'failed' || event.type === 'ended') {
      requestedSource = null;
    }
    if (event.type === 'ended') startedUri = event.nextUri;
    onEvent(event);
    startedUri = undefined;
  }

  function enqueue(command: Command): void {
    const source = requestedSource;
    void runInOrder(async () => {
      if (source !== requestedSource) return;
      try {
        await command(player);
      } catch (error) {
        reportError(error);
        handleEvent({ type: 'failed' });
      }
    });
  }

  function unload(): void {
    requestedSource = null;
    enqueue(() => player.unload());
  }

  player.subscribe(handleEvent);

  return {
    getLoadedUri: () => requestedSource?.uri ?? null,
    unload,

    load(source) {
      requestedSource = source;
      nextUri = undefined;
      if (source.uri === startedUri) {
        activeSource = source;
        return onEvent({ type: 'playing' });
      }
      enqueue(() => {
        activeSource = source;
        return player.load(source);
      });
    },

    setNextSource(source) {
      if (!requestedSource || source?.uri === nextUri) return;
      nextUri = source?.uri;
      enqueue(() => player.setNextSource?.(source));
    },

    close() {
      unload();
      enqueue(() => player.close?.());
    },

    send(command) {
      if (requestedSource) enqueue(command);
    },
  };
}
