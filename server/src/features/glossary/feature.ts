import terms from '../../../content/glossary.json' with { type: 'json' };
import { loadItems } from '../content/loadItems.js';
import type { Feature } from '../feature.js';
import { registerGlossaryRoutes } from './routes.js';
import { glossaryTermInputSchema } from './schemas.js';
import { glossaryTerms } from './tables.js';

export const glossaryFeature: Feature = {
  registerRoutes: registerGlossaryRoutes,
  loadContent: ({ db }) =>
    loadItems(
      db,
      {
        table: glossaryTerms,
        namespace: 'glossaryTerm',
        schema: glossaryTermInputSchema,
      },
      terms,
    ),
};
