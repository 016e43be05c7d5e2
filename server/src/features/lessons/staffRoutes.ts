import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { createValidationError } from '../../http/errors.js';
import { registerOrderedCrudRoutes } from '../../http/orderedCrud.js';
import type { AddRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { requireMedia, trackMediaChange } from '../media/usage.js';
import { addReceivedCounts } from '../push/receipts.js';
import { queueFileAttachment, resolveEpisodeFile } from './episodeFiles.js';
import { episodeImportSchema, importEpisodes } from './importEpisodes.js';
import { sendPendingNotification } from './notification.js';
import { toStaffLessons, toStaffSeries } from './queries.js';
import {
  lessonInputSchema,
  lessonStatusSchema,
  seriesInputSchema,
  staffLessonSchema,
  staffSeriesSchema,
  teacherRoleSchema,
} from './schemas.js';
import { lessons, LESSONS_CACHE_TOPIC, lessonSeries } from './tables.js';

const cacheTopics = [LESSONS_CACHE_TOPIC];

export function registerStaffSeriesRoutes(addRoute: AddRoute): void {
  registerOrderedCrudRoutes(addRoute, {
    path: '/staff/lesson-series',
    table: lessonSeries,
    cacheTopics,
    inputSchema: seriesInputSchema,
    recordSchema: staffSeriesSchema,
    searchColumns: [lessonSeries.title, lessonSeries.teacherTitle],
    filters: { status: lessonStatusSchema, teacherRole: teacherRoleSchema },
    toRecords: toStaffSeries,
    async beforeSave(transaction, input) {
      await requireMedia(transaction, 'coverId', input.coverId, 'image');
      return input;
    },
    afterSave: (transaction, { id }) =>
      sendPendingNotification(transaction, id),
    async beforeDelete(transaction, { id }) {
      const deletedLessons = await transaction
        .delete(lessons)
        .where(eq(lessons.seriesId, id))
        .returning();
      await trackMediaChange(transaction, deletedLessons);
    },
  });
}

async function requireSeries(db: Database, id: string): Promise<void> {
  if ((await db.$count(lessonSeries, eq(lessonSeries.id, id))) === 0) {
    throw createValidationError({ seriesId: 'Cette série n’existe plus.' });
  }
}

export function registerStaffLessonRoutes(addRoute: AddRoute): void {
  registerOrderedCrudRoutes(addRoute, {
    path: '/staff/lessons',
    table: lessons,
    parentColumn: lessons.seriesId,
    cacheTopics,
    inputSchema: lessonInputSchema,
    recordSchema: staffLessonSchema,
    searchColumns: [lessons.searchText],
    filters: { seriesId: z.uuid(), status: lessonStatusSchema },
    toRecords: async (db, rows) =>
      addReceivedCounts(db, await toStaffLessons(db, rows)),
    async beforeSave(transaction, input, previous) {
      await requireSeries(transaction, input.seriesId);
      return {
        ...input,
        ...(await resolveEpisodeFile(transaction, input.mediaId, previous)),
      };
    },
    async afterSave(transaction, { seriesId }) {
      await queueFileAttachment(transaction);
      await sendPendingNotification(transaction, seriesId);
    },
    beforeDelete: queueFileAttachment,
  });

  addRoute({
    method: 'post',
    path: '/staff/lesson-series/{id}/episodes',
    summary:
      'Add episodes, which appear together once converted and share one notification',
    role: 'editor',
    params: idParamsSchema,
    body: episodeImportSchema,
    handle: ({ db, params, body }) => importEpisodes(db, params.id, body),
  });
}
