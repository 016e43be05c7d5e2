import { createHash } from 'node:crypto';
import { z } from 'zod';
import type { AttachedAudio } from '../media/attachedAudio.js';
import { getMediaUrl } from '../media/storage.js';

export const packFileSchema = z
  .object({ url: z.string(), mimeType: z.string(), sizeBytes: z.int() })
  .meta({ id: 'PackFile' });

export type PackFile = z.infer<typeof packFileSchema>;

export function computeVersion(content: string): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 12);
}

/**
 * Describes the JSON response of `path`, whose parsed response must equal `body`: the app verifies
 * the size. The route ignores `version`, which gives new content a new file on the phone.
 */
export function describeJsonFile(path: string, body: unknown): PackFile {
  const json = JSON.stringify(body);
  return {
    url: `${path}?version=${computeVersion(json)}`,
    mimeType: 'application/json',
    sizeBytes: Buffer.byteLength(json),
  };
}

/** Lists each recording once, even when several items share it. */
export function listAudioFiles(items: AttachedAudio[]): PackFile[] {
  const mediaById = new Map(
    items.flatMap(({ audio }) => (audio ? [[audio.id, audio]] : [])),
  );
  return [...mediaById.values()].map((audio) => ({
    url: getMediaUrl(audio),
    mimeType: audio.contentType,
    sizeBytes: audio.sizeBytes,
  }));
}
