export const SKIP_BACKWARD_SEC = 10;
export const SKIP_FORWARD_SEC = 30;

export interface MediaSource {
  uri: string;
  title: string;
  artist: string;
  /** Shown on the lock screen. */
  artworkUri?: string;
  positionSec: number;
  rate: number;
}

export type MediaEvent =
  /** `paused` and `playing` also report the system's own changes: a call, an unplugged headset. */
  | { type: 'buffering' | 'playing' | 'paused' | 'failed' }
  /** With `nextUri`, the player has already gone on to the source of `setNextSource`. */
  | { type: 'ended'; nextUri?: string }
  | { type: 'progress'; positionSec: number; durationSec: number }
  /** Only from a player that has controls of its own. */
  | { type: 'seeked'; positionSec: number };

/** Plays one source at a time. Queues, resume positions and retries are the caller's. */
export interface MediaPlayer {
  /** Replaces the source and plays it. Resolves without waiting for the network. */
  load(source: MediaSource): Promise<void>;
  play(): Promise<void>;
  pause(): Promise<void>;
  seekTo(positionSec: number): Promise<void>;
  setRate(rate: number): Promise<void>;
  /** The source that follows the current one without a gap. `load` and `unload` clear it. */
  setNextSource?(source: MediaSource | null): Promise<void>;
  unload(): Promise<void>;
  /** After `unload`, frees what the system holds for playback, until the next `load`. */
  close?(): Promise<void>;
  subscribe(listener: (event: MediaEvent) => void): () => void;
}

/** A press on the lock screen, the notification or a headset. */
export type RemoteCommand =
  | { type: 'play' | 'pause' | 'next' | 'previous' }
  | { type: 'seekTo'; positionSec: number }
  | { type: 'seekBy'; offsetSec: number };

/** The system's audio player, which keeps playing in the background. */
export interface AudioPlayer extends MediaPlayer {
  subscribeToRemoteCommands(
    listener: (command: RemoteCommand) => void,
  ): () => void;
}
