import { and, eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { createValidationError, requireRow } from '../../http/errors.js';
import { getNextPosition } from '../../http/orderedCrud.js';
import { invalidateCache } from '../../http/responseCache.js';
import { findUploadedRecordings } from '../media/uploadedRecordings.js';
import { trackMediaChange } from '../media/usage.js';
import { MISSING_FILE_MESSAGE, queueFileAttachment } from './episodeFiles.js';
import { sendPendingNotification } from './notification.js';
import { lessonInputSchema } from './schemas.js';
import { lessons, LESSONS_CACHE_TOPIC, lessonSeries } from './tables.js';

const MAX_EPISODE_COUNT = 200;

export const episodeImportSchema = lessonInputSchema
  .pick({ status: true, shouldNotify: true })
  .extend({
    episodes: z
      .array(
        lessonInputSchema
          .pick({ title: true, mediaId: true })
          .extend({ id: z.uuid() }),
      )
      .min(1)
      .max(MAX_EPISODE_COUNT)
      .refine(
        (episodes) =>
          new Set(episodes.map(({ id }) => id)).size === episodes.length,
        'Un épisode figure deux fois.',
      ),
  });

/** Appends `episodes` to a series, in order. A repeated id only corrects the title and the order of its first attempt. */
export function importEpisodes(
  db: Database,
  seriesId: string,
  { episodes, ...publication }: z.output<typeof episodeImportSchema>,
): Promise<void> {
  return db.transaction(async (transaction) => {
    requireRow(
      await transaction
        .select()
        .from(lessonSeries)
        .where(eq(lessonSeries.id, seriesId))
        .for('key share'),
    );
    const uploads = await findUploadedRecordings(
      transaction,
      episodes.map(({ mediaId }) => mediaId),
    );
    const missingIndex = episodes.findIndex(
      ({ mediaId }) => !uploads.has(mediaId),
    );
    if (missingIndex >= 0) {
      throw createValidationError({
        [`episodes.${missingIndex}.mediaId`]: MISSING_FILE_MESSAGE,
      });
    }

    const areAllReady = [...uploads.values()].every(
      ({ status }) => status === 'ready',
    );
    const firstPosition = await getNextPosition(transaction, lessons);
    const values = episodes.map(({ mediaId, ...episode }, index) => ({
      ...episode,
      ...publication,
      ...(areAllReady ? { mediaId } : { pendingMediaId: mediaId }),
      seriesId,
      position: firstPosition + index,
    }));
    await transaction
      .insert(lessons)
      .values(values)
      .onConflictDoUpdate({
        target: lessons.id,
        set: { title: sql`excluded.title`, position: sql`excluded.position` },
        setWhere: and(eq(lessons.seriesId, seriesId), eq(lessons.version, 1)),
      });
    await trackMediaChange(transaction, values);
    await queueFileAttachment(transaction);
    await invalidateCache(transaction, [LESSONS_CACHE_TOPIC]);
    await sendPendingNotification(transaction, seriesId);
  });
}
