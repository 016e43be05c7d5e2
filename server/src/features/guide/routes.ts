import { z } from 'zod';
import { registerCrudRoutes } from '../../http/crud.js';
import { createNotFoundError } from '../../http/errors.js';
import { registerMoveRoute } from '../../http/ordering.js';
import type { AddRoute } from '../../http/route.js';
import { createPassageReader } from '../quran/queries.js';
import { QURAN_CACHE_TOPIC } from '../quran/tables.js';
import { verseReferenceSchema } from '../quran/verseReference.js';
import { createItemValues, listPublishedGuideItems } from './queries.js';
import { guideItemSchema, guideTopicSchema } from './schemas.js';
import {
  guideItemInputSchema,
  guideStatusSchema,
  guideTypeSchema,
  staffGuideItemSchema,
} from './staffSchemas.js';
import { GUIDE_CACHE_TOPIC, guideItems } from './tables.js';
import { validateGuideItem } from './validation.js';

const cacheTopics = [GUIDE_CACHE_TOPIC];

export function registerGuideRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/guide',
    summary: 'List the published guide items, in order and in full',
    role: 'visitor',
    isStored: true,
    response: z.object({ items: z.array(guideItemSchema) }),
    cacheTopics: [...cacheTopics, QURAN_CACHE_TOPIC],
    handle: async ({ db }) => ({ items: await listPublishedGuideItems(db) }),
  });

  const resource = {
    path: '/staff/guide-items',
    table: guideItems,
    cacheTopics,
  };
  registerMoveRoute(addRoute, { ...resource, parentColumn: guideItems.type });
  registerCrudRoutes(addRoute, {
    ...resource,
    inputSchema: guideItemInputSchema,
    recordSchema: staffGuideItemSchema,
    searchColumns: [guideItems.searchText],
    filters: {
      type: guideTypeSchema,
      topic: guideTopicSchema,
      status: guideStatusSchema,
    },
    beforeSave: (transaction, input, previous) =>
      previous
        ? validateGuideItem(transaction, input)
        : createItemValues(transaction, input),
  });

  addRoute({
    method: 'get',
    path: '/staff/guide-passage',
    summary: 'Preview the verses that a reference names',
    role: 'staff',
    query: z.object({ reference: verseReferenceSchema }),
    response: z.object({
      textAr: z.string(),
      textFr: z.string(),
      source: z.string(),
    }),
    async handle({ db, query: { reference } }) {
      if (!reference) throw createNotFoundError();
      const getPassage = await createPassageReader(db, [reference]);
      return getPassage(reference);
    },
  });
}
