import type {
  AudioPlayer,
  MediaEvent,
  MediaSource,
  RemoteCommand,
} from '../../src/platform/audioPlayer';

export interface MemoryAudioPlayer extends AudioPlayer {
  /** The loaded source, with its current position and rate. */
  source: MediaSource | null;
  isPlaying: boolean;
  /** Every source that was loaded, oldest first. */
  loadedSources: MediaSource[];
  /** While false, a source fails instead of playing. */
  canPlay: boolean;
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
    isPlaying: false,
    loadedSources: [],
    canPlay: true,

    emit(event) {
      if ('positionSec' in event) {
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
      player.loadedSources.push(source);
      await player.play();
    },
    play: async () =>
      player.emit({ type: player.canPlay ? 'playing' : 'failed' }),
    pause: async () => player.emit({ type: 'paused' }),
    seekTo: async (positionSec) => updateSource({ positionSec }),
    setRate: async (rate) => updateSource({ rate }),
    async unload() {
      player.source = null;
      player.isPlaying = false;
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
