import type {
  AudioPlayer,
  MediaEvent,
  MediaSource,
  RemoteCommand,
} from '../../src/platform/audioPlayer';

export interface MemoryAudioPlayer extends AudioPlayer {
  /** The loaded source, with its current position and rate. */
  source: MediaSource | null;
  nextSource: MediaSource | null;
  isPlaying: boolean;
  /** True from a `load` until `close`, like Android's service. */
  isOpen: boolean;
  /** Every source that was loaded, oldest first. */
  loadedSources: MediaSource[];
  /** While false, a source fails instead of playing. */
  canPlay: boolean;
  /** While true, a source buffers without end, like a server that sends nothing. */
  isStalled: boolean;
  /** Sources that fail, like a file that the server has deleted. */
  missingUris: string[];
  emit(event: MediaEvent): void;
  emitRemoteCommand(command: RemoteCommand): void;
}

export function createMemoryAudioPlayer(): MemoryAudioPlayer {
  const eventListeners = new Set<(event: MediaEvent) => void>();
  const commandListeners = new Set<(command: RemoteCommand) => void>();

  function updateSource(change: Partial<MediaSource>): void {
    player.source &&= { ...player.source, ...change };
  }

  const player: MemoryAudioPlayer = {
    source: null,
    nextSource: null,
    isPlaying: false,
    isOpen: false,
    loadedSources: [],
    canPlay: true,
    isStalled: false,
    missingUris: [],

    emit(event) {
      const { nextSource } = player;
      if (event.type === 'ended' && nextSource) {
        player.source = nextSource;
        player.nextSource = null;
        event = { ...event, nextUri: nextSource.uri };
      } else if ('positionSec' in event) {
        updateSource({ positionSec: event.positionSec });
      } else {
        player.isPlaying = event.type === 'playing';
      }
      eventListeners.forEach((listener) => listener(event));
    },
    emitRemoteCommand: (command) =>
      commandListeners.forEach((listener) => listener(command)),

    async load(source) {
      player.source = source;
      player.nextSource = null;
      player.isOpen = true;
      player.loadedSources.push(source);
      await player.play();
    },
    async play() {
      const isMissing = player.missingUris.includes(player.source?.uri ?? '');
      if (!player.canPlay || isMissing) player.emit({ type: 'failed' });
      else player.emit({ type: player.isStalled ? 'buffering' : 'playing' });
    },
    pause: async () => player.emit({ type: 'paused' }),
    seekTo: async (positionSec) => updateSource({ positionSec }),
    setRate: async (rate) => updateSource({ rate }),
    async setNextSource(source) {
      player.nextSource = source;
    },
    async unload() {
      player.source = null;
      player.nextSource = null;
      player.isPlaying = false;
    },
    async close() {
      player.isOpen = false;
    },

    subscribe(listener) {
      eventListeners.add(listener);
      return () => eventListeners.delete(listener);
    },
    subscribeToRemoteCommands(listener) {
      commandListeners.add(listener);
      return () => commandListeners.delete(listener);
    },
  };
  return player;
}
