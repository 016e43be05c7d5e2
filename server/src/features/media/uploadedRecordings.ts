import { randomUUID } from 'node:crypto';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { and, inArray, ne } from 'drizzle-orm';
import { parseFile } from 'music-metadata';
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { createValidationError } from '../../http/errors.js';
import { addJob } from '../../jobs/job.js';
import { ConversionError } from './conversion/ConversionError.js';
import {
  convertRecordingJob,
  SOURCE_FILE_NAME,
} from './conversion/conversionJob.js';
import { probeRecording } from './conversion/probe.js';
import { recordingSchema, storeRecording, toRecording } from './recordings.js';
import { getConversionDirectory, type MediaContext } from './storage.js';
import { media, recordingConversions } from './tables.js';

const MAX_DURATION_SEC = 8 * 3600;
/** A shorter recording, whose editor is waiting in a form, is converted before the longer ones. */
const SHORT_DURATION_SEC = 5 * 60;

export const uploadedRecordingSchema = z
  .union([
    recordingSchema
      .extend({ id: z.uuid(), status: z.literal('ready') })
      .meta({ id: 'StaffRecording' }),
    z
      .object({
        id: z.uuid(),
        status: z.enum(recordingConversions.status.enumValues),
        mediaType: recordingSchema.shape.mediaType,
        progress: z.number().describe('From 0 to 1.'),
        failureMessage: z.string().nullable(),
      })
      .meta({ id: 'RecordingConversion' }),
  ])
  .meta({ id: 'UploadedRecording' });

export type UploadedRecording = z.infer<typeof uploadedRecordingSchema>;

/** By id. An id that names neither a recording nor a conversion is absent. */
export async function findUploadedRecordings(
  db: Database,
  ids: string[],
): Promise<Map<string, UploadedRecording>> {
  // In this order, a conversion that ends between the two queries is found by both.
  const conversions = await db
    .select()
    .from(recordingConversions)
    .where(inArray(recordingConversions.id, ids));
  const rows = await db
    .select()
    .from(media)
    .where(and(inArray(media.id, ids), ne(media.kind, 'image')));
  const recordings = rows.map((row) => ({
    ...toRecording(row),
    id: row.id,
    status: 'ready' as const,
  }));
  return new Map(
    [...conversions, ...recordings].map((upload) => [upload.id, upload]),
  );
}

async function queueConversion(
  { db, config }: MediaContext,
  filePath: string,
  isRecitation: boolean,
): Promise<string> {
  const { video, durationSec = 0 } = await probeRecording(filePath);
  if (durationSec > MAX_DURATION_SEC) throw new ConversionError('tooLong');
  const id = randomUUID();
  const directory = getConversionDirectory(config, id);
  await mkdir(directory, { recursive: true });
  await rename(filePath, path.join(directory, SOURCE_FILE_NAME));
  await db.transaction(async (transaction) => {
    await transaction
      .insert(recordingConversions)
      .values({ id, isRecitation, mediaType: video ? 'video' : 'audio' });
    await addJob(
      transaction,
      convertRecordingJob,
      { id },
      { priority: durationSec < SHORT_DURATION_SEC ? 0 : 1 },
    );
  });
  return id;
}

/** Without ffprobe, only MP3 and AAC in M4A can be known to play on every phone. */
async function isPlayableAudio(filePath: string): Promise<boolean> {
  const format = await parseFile(filePath, { skipCovers: true }).then(
    (metadata) => metadata.format,
    () => undefined,
  );
  return !format?.hasVideo && /Layer 3|^MPEG-4\/AAC/.test(format?.codec ?? '');
}

/** Moves the upload at `filePath` and returns its id, or throws a 400 error on the field `file`. */
export async function acceptRecording(
  context: MediaContext,
  filePath: string,
  isRecitation: boolean,
): Promise<string> {
  try {
    return await queueConversion(context, filePath, isRecitation);
  } catch (error) {
    if (!(error instanceof ConversionError)) throw error;
    if (
      error.failureCause === 'ffmpegMissing' &&
      (await isPlayableAudio(filePath))
    ) {
      return (await storeRecording(context, filePath, 'move')).id;
    }
    throw createValidationError({ file: error.userMessage });
  }
}
