import { z } from 'zod';
import { registerCrudRoutes } from '../../http/crud.js';
import { getNextPosition, registerMoveRoute } from '../../http/ordering.js';
import type { AddRoute } from '../../http/route.js';
import {
  procedureCountrySchema,
  procedureStepInputSchema,
  procedureStepSchema,
  staffProcedureStepSchema,
} from './schemas.js';
import { PROCEDURES_CACHE_TOPIC, procedureSteps } from './tables.js';

const cacheTopics = [PROCEDURES_CACHE_TOPIC];
const staffResource = {
  path: '/staff/procedure-steps',
  table: procedureSteps,
  cacheTopics,
};

export function registerProcedureRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/procedures',
    summary: 'List the steps to follow after a death, for every country',
    role: 'visitor',
    response: z.object({ items: z.array(procedureStepSchema) }),
    cacheTopics,
    async handle({ db }) {
      const { countryCode, position, id } = procedureSteps;
      const rows = await db
        .select()
        .from(procedureSteps)
        .orderBy(countryCode, position, id);
      return { items: rows.map((row) => ({ ...row, order: row.position })) };
    },
  });

  registerCrudRoutes(addRoute, {
    ...staffResource,
    inputSchema: procedureStepInputSchema,
    recordSchema: staffProcedureStepSchema,
    searchColumns: [procedureSteps.title],
    filters: { countryCode: procedureCountrySchema },
    beforeSave: async (transaction, input, previous) => ({
      ...input,
      position:
        previous?.position ??
        (await getNextPosition(transaction, procedureSteps)),
    }),
  });

  registerMoveRoute(addRoute, {
    ...staffResource,
    parentColumn: procedureSteps.countryCode,
  });
}
