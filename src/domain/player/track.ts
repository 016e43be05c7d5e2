import type { DownloadGroup, DownloadRequest } from '../downloads/download';
import { parseVerseId, type VersePosition } from '../quran/verseId';
import type {
  BookmarkTargetType,
  ProgressTargetType,
} from '../records/memberRecord';

export type TrackKind =
  BookmarkTargetType | 'basmala' | 'news' | 'name' | 'letter' | 'word' | 'step';

const CLIP_KINDS: TrackKind[] = ['name', 'letter', 'word', 'step'];

export interface TrackIdentity {
  kind: TrackKind;
  /** Unique within `kind`, and the target id of its bookmark and progress. */
  id: string;
}

export interface Artwork extends Pick<
  DownloadGroup,
  'tint' | 'icon' | 'arabicWord'
> {
  imageUrl?: string | null;
}

/** Which of the two players a track is given to. */
export type Medium = 'audio' | 'video';

/**
 * The last known description of an item, stored as JSON so that the queue outlives the process.
 * Only `kind` and `id` are permanent: the track catalog finds the rest again.
 */
export interface Track extends TrackIdentity {
  title: string;
  /** The series, surah or list that the track belongs to. */
  collectionTitle: string;
  /** The path that the API returned. A downloaded copy takes precedence. */
  mediaUrl: string;
  /** For a video, whose `mediaUrl` is its audio rendition or else the same file. */
  videoUrl?: string;
  posterUrl?: string | null;
  artwork: Artwork;
  author?: string;
  durationSec?: number;
  /** The track's rank in a numbered collection, which may hold more than the queue does. */
  ordinal?: { number: number; count: number };
  /** The `oulfa://` link that opens the track's screen. */
  link?: string;
  /** Of an episode. */
  seriesId?: string;
  download?: DownloadRequest;
}

export type ResumableTrack = Track & { kind: ProgressTargetType };

/** Long tracks keep their position. The others always start at 0. */
export function isResumable(track: Track): track is ResumableTrack {
  return track.kind === 'lesson' || track.kind === 'guide';
}

/** A talk, as opposed to a recitation or a clip. Only these can be added to a queue. */
export function isSpeech(track: Track): boolean {
  return isResumable(track) || track.kind === 'news';
}

export function getTrackKey({ kind, id }: TrackIdentity): string {
  return `${kind}:${id}`;
}

/** A basmala has the id of the verse that it precedes. */
export function getVersePosition(
  track: TrackIdentity | null | undefined,
): VersePosition | null {
  const isRecitation = track?.kind === 'verse' || track?.kind === 'basmala';
  return isRecitation ? parseVerseId(track.id) : null;
}

export function isSameTrack(
  first: TrackIdentity | null | undefined,
  second: TrackIdentity,
): boolean {
  return first?.kind === second.kind && first.id === second.id;
}

/** One name, letter or word is over in a second or two: a mini-player would only flash. */
export function isSingleClip(queue: readonly Track[]): boolean {
  return (
    queue.length === 1 && queue.every(({ kind }) => CLIP_KINDS.includes(kind))
  );
}

export function getNumberedTitle({ title, ordinal }: Track): string {
  return ordinal ? `${ordinal.number}. ${title}` : title;
}

export function isBookmarkable(
  track: Track,
): track is Track & { kind: BookmarkTargetType } {
  return ['lesson', 'guide', 'verse', 'invocation'].includes(track.kind);
}
