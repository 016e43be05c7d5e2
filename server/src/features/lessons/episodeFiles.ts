import {
  and,
  eq,
  inArray,
  isNotNull,
  isNull,
  ne,
  notInArray,
  or,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database.js';
import { createValidationError } from '../../http/errors.js';
import { invalidateCache } from '../../http/responseCache.js';
import { addJob, type Job } from '../../jobs/job.js';
import { ATTACH_CONVERTED_FILES_JOB_NAME } from '../media/conversion/conversionJob.js';
import { media, recordingConversions } from '../media/tables.js';
import { findUploadedRecordings } from '../media/uploadedRecordings.js';
import { trackMediaChange } from '../media/usage.js';
import { sendPendingNotification } from './notification.js';
import { lessons, LESSONS_CACHE_TOPIC, type LessonRow } from './tables.js';

type FileColumns = Pick<LessonRow, 'mediaId' | 'pendingMediaId'>;

export const MISSING_FILE_MESSAGE = 'Ajoutez un fichier audio ou vidéo.';

/** An upload that is still being converted waits in `pendingMediaId`, and the previous file stays. */
export async function resolveEpisodeFile(
  transaction: Database,
  uploadId: string,
  previous: LessonRow | null,
): Promise<FileColumns> {
  const pendingColumns = {
    mediaId: previous?.mediaId ?? null,
    pendingMediaId: uploadId,
  };
  if (uploadId === previous?.pendingMediaId) return pendingColumns;
  const upload = (await findUploadedRecordings(transaction, [uploadId])).get(
    uploadId,
  );
  if (!upload) throw createValidationError({ mediaId: MISSING_FILE_MESSAGE });
  return upload.status === 'ready'
    ? { mediaId: uploadId, pendingMediaId: null }
    : pendingColumns;
}

/** The series that have a new published episode whose file is still being converted. */
function selectConvertingSeriesIds(db: Database) {
  const episodes = alias(lessons, 'episodes');
  return db
    .select({ id: episodes.seriesId })
    .from(episodes)
    .innerJoin(
      recordingConversions,
      eq(recordingConversions.id, episodes.pendingMediaId),
    )
    .where(
      and(
        isNull(episodes.mediaId),
        eq(episodes.status, 'published'),
        ne(recordingConversions.status, 'failed'),
      ),
    );
}

/** A replacement is attached at once. The new episodes of a series wait for each other, to appear together. */
export const attachConvertedFilesJob: Job = {
  name: ATTACH_CONVERTED_FILES_JOB_NAME,
  run: ({ db }) =>
    db.transaction(async (transaction) => {
      const rows = await transaction
        .update(lessons)
        .set({ mediaId: lessons.pendingMediaId, pendingMediaId: null })
        .where(
          and(
            inArray(
              lessons.pendingMediaId,
              transaction.select({ id: media.id }).from(media),
            ),
            or(
              isNotNull(lessons.mediaId),
              notInArray(
                lessons.seriesId,
                selectConvertingSeriesIds(transaction),
              ),
            ),
          ),
        )
        .returning();
      if (rows.length === 0) return;
      await trackMediaChange(transaction, rows);
      await invalidateCache(transaction, [LESSONS_CACHE_TOPIC]);
      for (const seriesId of new Set(rows.map((row) => row.seriesId))) {
        await sendPendingNotification(transaction, seriesId);
      }
    }),
};

/** Call it with each write of an episode: a conversion may end before that write commits. */
export function queueFileAttachment(transaction: Database): Promise<void> {
  return addJob(transaction, attachConvertedFilesJob, undefined);
}
