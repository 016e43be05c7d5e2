import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { getMediaUrl } from './storage.js';
import { media, type Media } from './tables.js';
import { requireMedia } from './usage.js';

export const audioIdSchema = z.uuid().nullable().default(null);

/** The columns of `media` that `attachAudio` reads. Selecting all of them slows a list of 6,236 verses. */
export const audioColumns = {
  id: media.id,
  fileName: media.fileName,
  contentType: media.contentType,
  sizeBytes: media.sizeBytes,
};

type AudioFile = Pick<Media, keyof typeof audioColumns>;

export interface AttachedAudio {
  audioUrl: string | null;
  /** The size and content type that a download pack lists. Response schemas omit it. */
  audio: AudioFile | null;
}

/** Flattens the result of a left join on `media`. */
export function attachAudio<Row>({
  row,
  audio,
}: {
  row: Row;
  audio: AudioFile | null;
}): Row & AttachedAudio {
  // V8 is several times slower at adding properties after a leading spread.
  return { audio, audioUrl: audio && getMediaUrl(audio), ...row };
}

/** The `beforeSave` of a resource that has an optional recording. */
export async function validateAudioId<Input extends { audioId: string | null }>(
  transaction: Database,
  input: Input,
): Promise<Input> {
  await requireMedia(transaction, 'audioId', input.audioId, 'audio');
  return input;
}
