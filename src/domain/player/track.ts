import type { DownloadGroup, DownloadRequest } from '../downloads/download';
import type {
  BookmarkTargetType,
  ProgressTargetType,
} from '../records/memberRecord';

export type TrackKind =
  BookmarkTargetType | 'news' | 'name' | 'letter' | 'word' | 'step';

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

/** Stored as JSON, so that the queue outlives the process. */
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
  download?: DownloadRequest;
}

export type ResumableTrack = Track & { kind: ProgressTargetType };

/** Long tracks keep their position. The others always start at 0. */
export function isResumable(track: Track): track is ResumableTrack {
  return track.kind === 'lesson' || track.kind === 'guide';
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
