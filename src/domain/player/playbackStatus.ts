export type PlaybackStatus =
  | 'paused'
  | 'buffering'
  | 'playing'
  /** The stream was cut, and resumes by itself. */
  | 'waiting'
  /** Offline, and the track is not downloaded. */
  | 'unavailable'
  | 'failed';

/** True while sound is playing or about to, which is when a control offers to pause. */
export function isActiveStatus(status: PlaybackStatus): boolean {
  return status === 'playing' || status === 'buffering' || status === 'waiting';
}

/** True for a status that the user needs explained. */
export function isProblemStatus(
  status: PlaybackStatus,
): status is 'waiting' | 'unavailable' | 'failed' {
  return (
    status === 'waiting' || status === 'unavailable' || status === 'failed'
  );
}

/** True while sound is requested and there is none. */
export function isLoadingStatus(status: PlaybackStatus): boolean {
  return status === 'buffering' || status === 'waiting';
}
