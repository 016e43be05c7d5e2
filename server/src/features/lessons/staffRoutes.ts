import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { createValidationError } from '../../http/errors.js';
import { registerOrderedCrudRoutes } from '../../http/orderedCrud.js';
import type { AddRoute } from '../../http/route.js';
import { findRecording } from '../media/recordings.js';
import { requireMedia, trackMediaChange } from '../media/usage.js';
import { addReceivedCounts } from '../push/receipts.js';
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
    async beforeSave(transaction, input) {
      const { seriesId, mediaId } = input;
      await requireSeries(transaction, seriesId);
      if (!(await findRecording(transaction, mediaId))) {
        throw createValidationError({
          mediaId: 'Ajoutez un fichier audio ou vidéo.',
        });
      }
      return input;
    },
    afterSave: (transaction, { seriesId }) =>
      sendPendingNotification(transaction, seriesId),
  });
}
