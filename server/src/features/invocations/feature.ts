import content from '../../../content/invocations.json' with { type: 'json' };
import { loadItemGroups } from '../content/loadItems.js';
import type { Feature } from '../feature.js';
import { registerInvocationRoutes } from './routes.js';
import { invocationInputSchema, occasionInputSchema } from './schemas.js';
import { invocations, occasions } from './tables.js';

const contentTargets = {
  parent: {
    table: occasions,
    namespace: 'occasion',
    schema: occasionInputSchema,
  },
  child: {
    table: invocations,
    namespace: 'invocation',
    schema: invocationInputSchema,
    listColumn: invocations.occasionId,
  },
};

export const invocationsFeature: Feature = {
  registerRoutes: registerInvocationRoutes,
  loadContent: ({ db }) =>
    loadItemGroups(db, contentTargets, content, (occasion, occasionId) =>
      occasion.invocations.map((invocation) => ({ ...invocation, occasionId })),
    ),
  mediaColumns: [invocations.audioId],
};
