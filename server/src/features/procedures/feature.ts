import steps from '../../../content/procedures.json' with { type: 'json' };
import { loadItems } from '../content/loadItems.js';
import type { Feature } from '../feature.js';
import { registerProcedureRoutes } from './routes.js';
import { procedureStepInputSchema } from './schemas.js';
import { procedureSteps } from './tables.js';

export const proceduresFeature: Feature = {
  registerRoutes: registerProcedureRoutes,
  loadContent: ({ db }) =>
    loadItems(
      db,
      {
        table: procedureSteps,
        namespace: 'procedureStep',
        schema: procedureStepInputSchema,
        listColumn: procedureSteps.countryCode,
      },
      steps,
    ),
};
