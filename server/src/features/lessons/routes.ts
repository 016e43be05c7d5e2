import { z } from 'zod';
import { requireRow } from '../../http/errors.js';
import type { AddRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { listPublishedLessons, listPublishedSeries } from './queries.js';
import { lessonSeriesDetailSchema, lessonSeriesSchema } from './schemas.js';
import { LESSONS_CACHE_TOPIC } from './tables.js';

export function registerLessonRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/lessons',
    summary: 'List the published series that have a published episode',
    role: 'visitor',
    isStored: true,
    response: z.object({ items: z.array(lessonSeriesSchema) }),
    cacheTopics: [LESSONS_CACHE_TOPIC],
    handle: async ({ db }) => ({ items: await listPublishedSeries(db) }),
  });

  addRoute({
    method: 'get',
    path: '/lessons/{id}',
    summary: 'Read a series with its published episodes, in order',
    role: 'visitor',
    isStored: true,
    listStoredInputs: async (db) =>
      (await listPublishedSeries(db)).map(({ id }) => ({ params: { id } })),
    params: idParamsSchema,
    response: lessonSeriesDetailSchema,
    cacheTopics: [LESSONS_CACHE_TOPIC],
    handle: async ({ db, params: { id } }) => ({
      ...requireRow(await listPublishedSeries(db, id)),
      episodes: await listPublishedLessons(db, id),
    }),
  });
}
