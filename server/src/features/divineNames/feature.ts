import { z } from 'zod';
import names from '../../../content/divine-names.json' with { type: 'json' };
import { loadItems } from '../content/loadItems.js';
import type { Feature } from '../feature.js';
import { registerDivineNameRoutes } from './routes.js';
import { divineNameInputSchema } from './schemas.js';
import { divineNames } from './tables.js';

export const divineNamesFeature: Feature = {
  registerRoutes: registerDivineNameRoutes,
  loadContent: ({ db }) =>
    loadItems(
      db,
      {
        table: divineNames,
        namespace: 'divineName',
        schema: divineNameInputSchema.extend({ number: z.int() }),
      },
      names,
    ),
  mediaColumns: [divineNames.audioId],
};
