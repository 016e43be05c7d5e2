import { z } from 'zod';
import { registerOrderedCrudRoutes } from '../../http/orderedCrud.js';
import type { AddRoute } from '../../http/route.js';
import { validateAudioId } from '../media/attachedAudio.js';
import { QURAN_CACHE_TOPIC } from '../quran/tables.js';
import { listOccasions } from './queries.js';
import {
  invocationInputSchema,
  occasionInputSchema,
  occasionSchema,
  staffInvocationSchema,
  staffOccasionSchema,
} from './schemas.js';
import { INVOCATIONS_CACHE_TOPIC, invocations, occasions } from './tables.js';

const cacheTopics = [INVOCATIONS_CACHE_TOPIC];

export function registerInvocationRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/invocations',
    summary: 'List the occasions with their invocations',
    role: 'visitor',
    isStored: true,
    response: z.object({ items: z.array(occasionSchema) }),
    cacheTopics: [...cacheTopics, QURAN_CACHE_TOPIC],
    handle: async ({ db }) => ({ items: await listOccasions(db) }),
  });

  registerOrderedCrudRoutes(addRoute, {
    path: '/staff/occasions',
    table: occasions,
    inputSchema: occasionInputSchema,
    recordSchema: staffOccasionSchema,
    searchColumns: [occasions.title],
    cacheTopics,
  });

  registerOrderedCrudRoutes(addRoute, {
    path: '/staff/invocations',
    table: invocations,
    inputSchema: invocationInputSchema,
    recordSchema: staffInvocationSchema,
    searchColumns: [invocations.searchText],
    parentColumn: invocations.occasionId,
    filters: { occasionId: z.uuid() },
    cacheTopics,
    beforeSave: validateAudioId,
  });
}
