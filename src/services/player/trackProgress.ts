import { isResumable, type Track } from '../../domain/player/track';
import type { PlaybackPosition } from '../../domain/records/memberRecord';
import {
  getPlaybackProgress,
  savePlaybackProgress,
  type PlaybackProgress,
} from '../../store/memberRecords/accessors';
import type { MemberRecords } from '../../store/memberRecords/createMemberRecords';

export function readTrackProgress(
  records: MemberRecords,
  track: Track,
): PlaybackProgress | undefined {
  return isResumable(track)
    ? getPlaybackProgress(records, track.kind, track.id)
    : undefined;
}

/** Does nothing for a track that keeps no position. */
export function writeTrackProgress(
  records: MemberRecords,
  track: Track,
  position: Omit<PlaybackPosition, 'targetType' | 'targetId'>,
): void {
  if (!isResumable(track)) return;
  savePlaybackProgress(records, {
    targetType: track.kind,
    targetId: track.id,
    ...position,
  });
}
