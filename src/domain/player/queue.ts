import { getTrackKey, isSameTrack, isSpeech, type Track } from './track';

export type RepeatCount = number | 'forever';

export interface QueueLoop {
  repeatCount: RepeatCount;
  /** The pass through the queue that is under way, from 1. */
  playNumber: number;
}

export interface Queue {
  tracks: Track[];
  currentIndex: number;
  /** What the user added with "Lire ensuite". It is kept when another queue starts. */
  addedTracks: Track[];
  /** The series whose order the queue follows, until one of its episodes is moved or removed. */
  seriesId: string | null;
  loop: QueueLoop | null;
}

export const EMPTY_QUEUE: Queue = {
  tracks: [],
  currentIndex: 0,
  addedTracks: [],
  seriesId: null,
  loop: null,
};

export function hasPlaysLeft(count: RepeatCount, playCount: number): boolean {
  return count === 'forever' || playCount < count;
}

export function getCurrentTrack(queue: Queue): Track | undefined {
  return queue.tracks[queue.currentIndex];
}

function findTrackIndex(tracks: Track[], track: Track | undefined): number {
  return tracks.findIndex((candidate) => isSameTrack(track, candidate));
}

function includesTrack(tracks: Track[], track: Track): boolean {
  return findTrackIndex(tracks, track) !== -1;
}

function excludeTracks(tracks: Track[], excluded: Track[]): Track[] {
  return tracks.filter((track) => !includesTrack(excluded, track));
}

function insertTracks(tracks: Track[], index: number, added: Track[]): Track[] {
  return [...tracks.slice(0, index), ...added, ...tracks.slice(index)];
}

function createAddedQueue(addedTracks: Track[]): Queue {
  return { ...EMPTY_QUEUE, tracks: addedTracks, addedTracks };
}

export function hasNextTrack({ tracks, currentIndex }: Queue): boolean {
  return currentIndex < tracks.length - 1;
}

/** Keeps the same track current. */
export function replaceTracks(queue: Queue, tracks: Track[]): Queue {
  const currentIndex = findTrackIndex(tracks, getCurrentTrack(queue));
  return { ...queue, tracks, currentIndex };
}

/** The added tracks that playback has not passed. A recitation or a clip holds them outside `tracks`. */
function listAddedTracks(queue: Queue): Track[] {
  const current = getCurrentTrack(queue);
  if (!current || !isSpeech(current)) return queue.addedTracks;
  return queue.tracks
    .slice(queue.currentIndex)
    .filter((track) => includesTrack(queue.addedTracks, track));
}

/**
 * Replaces `previous` with `tracks`. What the user added follows the first track, if that is a talk.
 * Resuming the current talk keeps what follows it.
 */
export function startQueue(
  previous: Queue,
  tracks: Track[],
  {
    startIndex = 0,
    loop = null,
  }: { startIndex?: number; loop?: Queue['loop'] },
): Queue {
  const startTrack = tracks[startIndex];
  if (!startTrack) {
    throw new RangeError(
      `startIndex must be below ${tracks.length}, received ${startIndex}`,
    );
  }
  const isResumed =
    isSpeech(startTrack) && isSameTrack(getCurrentTrack(previous), startTrack);
  if (isResumed && hasNextTrack(previous)) return previous;

  const addedTracks = excludeTracks(listAddedTracks(previous), [startTrack]);
  const seriesId = startTrack.seriesId ?? null;
  const queue = {
    tracks,
    currentIndex: startIndex,
    addedTracks,
    seriesId,
    loop,
  };
  return isSpeech(startTrack) ? insertAfterCurrent(queue, addedTracks) : queue;
}

function insertAfterCurrent(queue: Queue, added: Track[]): Queue {
  const { tracks, currentIndex } = replaceTracks(
    queue,
    excludeTracks(queue.tracks, added),
  );
  const isSeriesReordered = added.some(
    ({ seriesId }) => seriesId === queue.seriesId,
  );
  return {
    ...replaceTracks(queue, insertTracks(tracks, currentIndex + 1, added)),
    seriesId: isSeriesReordered ? null : queue.seriesId,
  };
}

export function addNextTrack(queue: Queue, track: Track): Queue {
  const current = getCurrentTrack(queue);
  if (isSameTrack(current, track)) return queue;
  const addedTracks = [
    track,
    ...excludeTracks(listAddedTracks(queue), [track]),
  ];
  if (!current) return createAddedQueue(addedTracks);
  if (!isSpeech(current)) return { ...queue, addedTracks };
  return insertAfterCurrent({ ...queue, addedTracks }, [track]);
}

export function moveTrack(queue: Queue, track: Track, index: number): Queue {
  const others = excludeTracks(queue.tracks, [track]);
  const tracks = insertTracks(others, index, [track]);
  return { ...replaceTracks(queue, tracks), seriesId: null };
}

/** The current track cannot be removed. */
export function removeTrack(queue: Queue, track: Track): Queue {
  if (isSameTrack(getCurrentTrack(queue), track)) return queue;
  const tracks = excludeTracks(queue.tracks, [track]);
  return { ...replaceTracks(queue, tracks), seriesId: null };
}

/**
 * The queue after its current track has ended, or null at its end. If the next talk cannot be played,
 * the first one that can is moved before it.
 */
export function advanceQueue(
  queue: Queue,
  isPlayable: (track: Track) => boolean,
): Queue | null {
  const { tracks, currentIndex, loop } = queue;
  const upcoming = tracks.slice(currentIndex + 1);
  const [next] = upcoming;
  if (next) {
    const playable = isSpeech(next) ? upcoming.find(isPlayable) : undefined;
    const ordered =
      playable && playable !== next
        ? insertAfterCurrent(queue, [playable])
        : queue;
    return { ...ordered, currentIndex: currentIndex + 1 };
  }
  if (!loop || !hasPlaysLeft(loop.repeatCount, loop.playNumber)) return null;
  const playNumber = loop.playNumber + 1;
  return { ...queue, currentIndex: 0, loop: { ...loop, playNumber } };
}

/** What remains when the current track and its collection are over: the tracks that the user added. */
export function endQueue(queue: Queue): Queue {
  const addedTracks = listAddedTracks(queue).filter(
    (track) => !isSameTrack(getCurrentTrack(queue), track),
  );
  return createAddedQueue(addedTracks);
}

/**
 * Replaces each track with its entry in `tracksByKey`, and drops those whose entry is null. The
 * next remaining track replaces a dropped current one.
 */
export function refreshTracks(
  queue: Queue,
  tracksByKey: ReadonlyMap<string, Track | null>,
): Queue {
  const refresh = (tracks: Track[]) =>
    tracks.flatMap((track) => {
      const latest = tracksByKey.get(getTrackKey(track));
      return latest === undefined ? track : (latest ?? []);
    });
  const tracks = refresh(queue.tracks);
  const addedTracks = refresh(listAddedTracks(queue));
  const currentIndex = refresh(
    queue.tracks.slice(0, queue.currentIndex),
  ).length;
  return currentIndex < tracks.length
    ? { ...queue, tracks, currentIndex, addedTracks }
    : createAddedQueue(addedTracks);
}

/** Gives the queue the episodes and order of its series, around the current and the added tracks. */
export function applySeriesOrder(queue: Queue, episodes: Track[]): Queue {
  const current = getCurrentTrack(queue);
  if (!current) return queue;
  const addedTracks = listAddedTracks(queue);
  const tracks = excludeTracks(episodes, addedTracks);
  const lastEpisode = queue.tracks
    .slice(0, queue.currentIndex + 1)
    .filter((track) => includesTrack(tracks, track))
    .pop();
  const insertedTracks = excludeTracks(
    [current, ...excludeTracks(addedTracks, [current])],
    tracks,
  );
  const index = findTrackIndex(tracks, lastEpisode) + 1;
  return replaceTracks(queue, insertTracks(tracks, index, insertedTracks));
}
