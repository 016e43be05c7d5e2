import { z } from 'zod';
import { registerCrudRoutes } from '../../http/crud.js';
import { omitCreateAndDelete } from '../../http/fixedSet.js';
import type { AddRoute } from '../../http/route.js';
import { validateAudioId } from '../media/attachedAudio.js';
import { listDivineNames } from './queries.js';
import {
  divineNameInputSchema,
  divineNameSchema,
  staffDivineNameSchema,
} from './schemas.js';
import { DIVINE_NAMES_CACHE_TOPIC, divineNames } from './tables.js';

const cacheTopics = [DIVINE_NAMES_CACHE_TOPIC];

export function registerDivineNameRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/divine-names',
    summary: 'List the 99 names by number',
    role: 'visitor',
    isStored: true,
    response: z.object({ items: z.array(divineNameSchema) }),
    cacheTopics,
    handle: async ({ db }) => ({ items: await listDivineNames(db) }),
  });

  registerCrudRoutes(omitCreateAndDelete(addRoute), {
    path: '/staff/divine-names',
    table: divineNames,
    inputSchema: divineNameInputSchema,
    recordSchema: staffDivineNameSchema,
    searchColumns: [
      divineNames.textAr,
      divineNames.transliteration,
      divineNames.meaningFr,
    ],
    cacheTopics,
    beforeSave: validateAudioId,
  });
}
