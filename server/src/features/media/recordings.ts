import { copyFile, rename, stat } from 'node:fs/promises';
import path from 'node:path';
import { and, eq, ne } from 'drizzle-orm';
import { fileTypeFromFile } from 'file-type';
import { parseFile } from 'music-metadata';
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { createValidationError } from '../../http/errors.js';
import { createMedia, getMediaUrl, type MediaContext } from './storage.js';
import { media, type Media } from './tables.js';

export const FORMATS = {
  mp3: { kind: 'audio', fileName: 'audio.mp3', contentType: 'audio/mpeg' },
  m4a: { kind: 'audio', fileName: 'audio.m4a', contentType: 'audio/mp4' },
  mp4: { kind: 'video', fileName: 'video.mp4', contentType: 'video/mp4' },
} as const;

export const POSTER_FILE_NAME = 'poster.jpg';

const MP4_EXTENSIONS = ['mp4', 'm4a', 'm4b', 'm4v'];

/** An audio or video file, with what the app needs to verify its download. */
export const recordingSchema = z.object({
  mediaType: z.enum(['audio', 'video']).meta({ id: 'MediaType' }),
  mediaUrl: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  durationSec: z.int(),
  posterUrl: z.string().nullable().describe('A frame of a video, as JPEG.'),
  audioRendition: z
    .object({ mediaUrl: z.string(), mimeType: z.string(), sizeBytes: z.int() })
    .nullable()
    .describe('The sound of a video, on the same timeline.'),
});

export type Recording = z.infer<typeof recordingSchema>;

export function toRecording(row: Media): Recording {
  if (row.kind === 'image' || row.durationSec === null) {
    throw new Error(`media ${row.id} of kind ${row.kind} is not a recording`);
  }
  const { id, hasPoster, audioSizeBytes } = row;
  return {
    mediaType: row.kind,
    mediaUrl: getMediaUrl(row),
    mimeType: row.contentType,
    sizeBytes: row.sizeBytes,
    durationSec: row.durationSec,
    posterUrl: hasPoster
      ? getMediaUrl({ id, fileName: POSTER_FILE_NAME })
      : null,
    audioRendition: audioSizeBytes
      ? {
          mediaUrl: getMediaUrl({ id, ...FORMATS.m4a }),
          mimeType: FORMATS.m4a.contentType,
          sizeBytes: audioSizeBytes,
        }
      : null,
  };
}

export async function findRecording(
  db: Database,
  id: string,
): Promise<Recording | undefined> {
  const [row] = await db
    .select()
    .from(media)
    .where(and(eq(media.id, id), ne(media.kind, 'image')));
  return row && toRecording(row);
}

function throwUnreadableRecording(): never {
  throw createValidationError({
    file: 'Ce fichier est illisible ou incomplet.',
  });
}

/** `filePath` must have no extension, or music-metadata trusts it over the content. */
async function inspectRecording(filePath: string) {
  const { ext: extension = '' } = (await fileTypeFromFile(filePath)) ?? {};
  if (extension !== 'mp3' && !MP4_EXTENSIONS.includes(extension)) {
    throw createValidationError({
      file: 'Choisissez un fichier MP3, M4A ou MP4.',
    });
  }
  const { format } = await parseFile(filePath, {
    duration: true,
    skipCovers: true,
  }).catch(throwUnreadableRecording);
  // `duration` is that of the audio track, which may end before the picture.
  const durationSec = format.containerDuration ?? format.duration;
  if (!durationSec) throwUnreadableRecording();

  // Recorders often give an audio-only file the brand of a video.
  const mp4Format = format.hasVideo ? FORMATS.mp4 : FORMATS.m4a;
  return {
    ...(extension === 'mp3' ? FORMATS.mp3 : mp4Format),
    durationSec: Math.max(1, Math.round(durationSec)),
    sizeBytes: (await stat(filePath)).size,
  };
}

/**
 * Stores the MP3, M4A or MP4 file at `sourcePath`, whatever its name, or throws a 400 error
 * on the field `file`. The mode `move` requires a source inside the media directory.
 */
export function storeRecording(
  context: MediaContext,
  sourcePath: string,
  mode: 'copy' | 'move' = 'copy',
): Promise<Media> {
  return createMedia(context, async (directory) => {
    const unnamedPath = path.join(directory, 'source');
    await (mode === 'move' ? rename : copyFile)(sourcePath, unnamedPath);
    const description = await inspectRecording(unnamedPath);
    await rename(unnamedPath, path.join(directory, description.fileName));
    return description;
  });
}
