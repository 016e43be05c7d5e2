import { z } from 'zod';
import { registerCrudRoutes } from '../../http/crud.js';
import type { AddRoute } from '../../http/route.js';
import { listGlossaryTerms } from './queries.js';
import {
  glossaryTermInputSchema,
  glossaryTermSchema,
  staffGlossaryTermSchema,
} from './schemas.js';
import { GLOSSARY_CACHE_TOPIC, glossaryTerms } from './tables.js';

const cacheTopics = [GLOSSARY_CACHE_TOPIC];

export function registerGlossaryRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/glossary',
    summary: 'List the glossary terms',
    role: 'visitor',
    isStored: true,
    response: z.object({ items: z.array(glossaryTermSchema) }),
    cacheTopics,
    handle: async ({ db }) => ({ items: await listGlossaryTerms(db) }),
  });

  registerCrudRoutes(addRoute, {
    path: '/staff/glossary-terms',
    table: glossaryTerms,
    inputSchema: glossaryTermInputSchema,
    recordSchema: staffGlossaryTermSchema,
    searchColumns: [glossaryTerms.searchText],
    cacheTopics,
  });
}
