import { getRecitationPackId } from '../packs/packId';
import {
  getTrackKey,
  getVersePosition,
  type Medium,
  type Track,
} from '../player/track';
import type { DownloadRecords } from './download';

export interface TrackFile {
  url: string;
  durationSec?: number;
}

function getPackId(track: Track): string | undefined {
  if (track.kind === 'invocation') return 'invocations';
  if (track.kind === 'name') return 'names';
  const position = getVersePosition(track);
  return position ? getRecitationPackId(position.surah) : undefined;
}

/** The file that was downloaded for `track`, even if the server has replaced it since. */
function findDownloadedFile(
  track: Track,
  medium: Medium,
  records: DownloadRecords,
): TrackFile | undefined {
  if (!track.download) {
    const pack = records[getPackId(track) ?? '']?.completed;
    const url = pack?.urlsByTrackKey?.[getTrackKey(track)];
    return url === undefined ? undefined : { url };
  }
  const request = records[track.download.id]?.completed?.request;
  const file = request?.files[0];
  // The audio player can play the sound of a video's file.
  const isPlayable = medium === 'audio' || file?.mimeType.startsWith('video/');
  return file && isPlayable
    ? { url: file.url, durationSec: request.durationSec }
    : undefined;
}

/** The file that the server now offers. */
export function getCurrentFile(track: Track, medium: Medium): TrackFile {
  const { mediaUrl, videoUrl = mediaUrl, durationSec } = track;
  return { url: medium === 'video' ? videoUrl : mediaUrl, durationSec };
}

/** The files that can play `track` if they are on the phone, best first. */
export function listTrackFiles(
  track: Track,
  medium: Medium,
  records: DownloadRecords,
): TrackFile[] {
  const currentFile = getCurrentFile(track, medium);
  const downloadedFile = findDownloadedFile(track, medium, records);
  return downloadedFile ? [currentFile, downloadedFile] : [currentFile];
}
