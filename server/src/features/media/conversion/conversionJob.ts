import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../../context.js';
import type { Database } from '../../../db/database.js';
import { isDiskFullError, requireDiskSpace } from '../../../http/diskSpace.js';
import { addJob, type Job } from '../../../jobs/job.js';
import { deletePath } from '../staleFiles.js';
import { getConversionDirectory, getPublicMediaDirectory } from '../storage.js';
import {
  media,
  recordingConversions,
  type RecordingConversion,
} from '../tables.js';
import { ConversionError } from './ConversionError.js';
import { convertRecording } from './convertRecording.js';

export const CONVERSION_QUEUE_NAME = 'conversions';
export const SOURCE_FILE_NAME = 'source';
/** Queued whenever a conversion ends. The feature whose items wait for a file implements it. */
export const ATTACH_CONVERTED_FILES_JOB_NAME = 'attachConvertedFiles';

const MAX_ATTEMPT_COUNT = 5;
const PROGRESS_INTERVAL_MS = 1000;

/** Returns false when the conversion was already gone. Its running job then stops by itself. */
export async function deleteConversion(
  transaction: Database,
  id: string,
): Promise<boolean> {
  const { rowCount } = await transaction
    .delete(recordingConversions)
    .where(eq(recordingConversions.id, id));
  await addJob(transaction, ATTACH_CONVERTED_FILES_JOB_NAME, undefined);
  return Boolean(rowCount);
}

/** Stores the progress every second, and aborts its signal once the conversion has been deleted. */
function startProgressReports({ db, logger }: Context, id: string) {
  const controller = new AbortController();
  let progress = 0;
  const timer = setInterval(() => {
    db.update(recordingConversions)
      .set({ progress })
      .where(eq(recordingConversions.id, id))
      .then(
        ({ rowCount }) => {
          if (rowCount === 0) controller.abort();
        },
        (error: unknown) =>
          logger.warn({ err: error }, 'conversion progress not stored'),
      );
  }, PROGRESS_INTERVAL_MS);
  return {
    cancellation: controller.signal,
    setProgress: (fraction: number) => (progress = fraction),
    stop: () => clearInterval(timer),
  };
}

async function runConversion(
  context: Context,
  { id, isRecitation, attemptCount }: RecordingConversion,
  shutdown?: AbortSignal,
): Promise<void> {
  const { db, config } = context;
  await requireDiskSpace(config);
  const workDirectory = getConversionDirectory(config, id);
  // The ffmpeg of a killed server may still be writing to the directory of its own attempt.
  const outputDirectory = path.join(workDirectory, `attempt-${attemptCount}`);
  await mkdir(outputDirectory, { recursive: true });
  const { cancellation, setProgress, stop } = startProgressReports(context, id);
  try {
    const description = await convertRecording(
      path.join(workDirectory, SOURCE_FILE_NAME),
      outputDirectory,
      {
        isRecitation,
        signal: shutdown
          ? AbortSignal.any([shutdown, cancellation])
          : cancellation,
        onProgress: setProgress,
      },
    );
    await db.transaction(async (transaction) => {
      if (!(await deleteConversion(transaction, id))) return;
      await transaction.insert(media).values({ ...description, id });
      const publicDirectory = path.join(getPublicMediaDirectory(config), id);
      await deletePath(publicDirectory);
      await mkdir(getPublicMediaDirectory(config), { recursive: true });
      await rename(outputDirectory, publicDirectory);
    });
  } catch (error) {
    if (!cancellation.aborted) throw error;
  } finally {
    stop();
    await deletePath(outputDirectory);
  }
}

function storeFailure(
  db: Database,
  id: string,
  { userMessage }: ConversionError,
): Promise<void> {
  return db.transaction(async (transaction) => {
    await transaction
      .update(recordingConversions)
      .set({ status: 'failed', failureMessage: userMessage })
      .where(eq(recordingConversions.id, id));
    await addJob(transaction, ATTACH_CONVERTED_FILES_JOB_NAME, undefined);
  });
}

/** An attempt that is killed, with ffmpeg or with the server, starts again from the uploaded file. */
export const convertRecordingJob: Job<{ id: string }> = {
  name: 'convertRecording',
  queueName: CONVERSION_QUEUE_NAME,
  async run(context, { id }, signal) {
    const { db, config, logger } = context;
    const [conversion] = await db
      .update(recordingConversions)
      .set({
        status: 'converting',
        progress: 0,
        attemptCount: sql`${recordingConversions.attemptCount} + 1`,
      })
      .where(
        and(
          eq(recordingConversions.id, id),
          ne(recordingConversions.status, 'failed'),
        ),
      )
      .returning();
    try {
      if (conversion && conversion.attemptCount > MAX_ATTEMPT_COUNT)
        throw new ConversionError('interrupted');
      if (conversion) await runConversion(context, conversion, signal);
    } catch (error) {
      const failure = isDiskFullError(error)
        ? new ConversionError('diskFull', String(error))
        : error;
      if (!(failure instanceof ConversionError)) throw failure;
      logger.error({ err: failure }, 'conversion failed');
      await storeFailure(db, id, failure);
    }
    await deletePath(getConversionDirectory(config, id));
  },
};
