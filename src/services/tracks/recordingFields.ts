import type { Schemas } from '../../domain/api/schemas';
import type { DownloadRequest } from '../../domain/downloads/download';
import type { Track } from '../../domain/player/track';

type Recording = Pick<
  Schemas['Lesson'],
  | 'mediaUrl'
  | 'mimeType'
  | 'sizeBytes'
  | 'durationSec'
  | 'posterUrl'
  | 'audioRendition'
>;

/** The media fields of a track. A video without an audio rendition is heard from its own file. */
export function toTrackMedia(
  recording: Recording,
): Pick<Track, 'mediaUrl' | 'videoUrl' | 'posterUrl' | 'durationSec'> {
  const { mediaUrl, mimeType, durationSec, posterUrl, audioRendition } =
    recording;
  if (!mimeType.startsWith('video/')) return { mediaUrl, durationSec };
  return {
    mediaUrl: audioRendition?.mediaUrl ?? mediaUrl,
    videoUrl: mediaUrl,
    posterUrl,
    durationSec,
  };
}

/** The file fields of a download. */
export function toDownloadFiles(
  recording: Recording,
): Pick<
  DownloadRequest,
  'version' | 'files' | 'durationSec' | 'audioRendition'
> {
  const toFile = (file: NonNullable<Recording['audioRendition']>) => ({
    url: file.mediaUrl,
    mimeType: file.mimeType,
    sizeBytes: file.sizeBytes,
  });
  const { mediaUrl, durationSec, audioRendition } = recording;
  return {
    version: mediaUrl,
    files: [toFile(recording)],
    durationSec,
    audioRendition: audioRendition ? toFile(audioRendition) : undefined,
  };
}
