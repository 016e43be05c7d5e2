import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { registerCrudRoutes } from '../../http/crud.js';
import { createValidationError } from '../../http/errors.js';
import { getNextPosition, registerMoveRoute } from '../../http/ordering.js';
import type { AddRoute } from '../../http/route.js';
import { findRecording } from '../media/recordings.js';
import { requireMedia, trackMediaChange } from '../media/usage.js';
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
  const resource = {
    path: '/staff/lesson-series',
    table: lessonSeries,
    cacheTopics,
  };
  registerMoveRoute(addRoute, resource);
  registerCrudRoutes(addRoute, {
    ...resource,
    inputSchema: seriesInputSchema,
    recordSchema: staffSeriesSchema,
    searchColumns: [lessonSeries.title, lessonSeries.teacherTitle],
    filters: { status: lessonStatusSchema, teacherRole: teacherRoleSchema },
    toRecords: toStaffSeries,
    async beforeSave(transaction, input, previous) {
      if (input.coverId) {
        await requireMedia(transaction, 'coverId', input.coverId, 'image');
      }
      if (previous) return input;
      const position = await getNextPosition(transaction, lessonSeries);
      return { ...input, position };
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
  const resource = { path: '/staff/lessons', table: lessons, cacheTopics };
  registerMoveRoute(addRoute, { ...resource, parentColumn: lessons.seriesId });
  registerCrudRoutes(addRoute, {
    ...resource,
    inputSchema: lessonInputSchema,
    recordSchema: staffLessonSchema,
    searchColumns: [lessons.searchText],
    filters: { seriesId: z.uuid(), status: lessonStatusSchema },
    toRecords: toStaffLessons,
    async beforeSave(transaction, input, previous) {
      const { seriesId, mediaId } = input;
      await requireSeries(transaction, seriesId);
      if (!(await findRecording(transaction, mediaId))) {
        throw createValidationError({
          mediaId: 'Ajoutez un fichier audio ou vidéo.',
        });
      }
      if (previous?.seriesId === seriesId) return input;
      const isInSeries = eq(lessons.seriesId, seriesId);
      const position = await getNextPosition(transaction, lessons, isInSeries);
      return { ...input, position };
    },
    afterSave: (transaction, { seriesId }) =>
      sendPendingNotification(transaction, seriesId),
  });
}
