import { getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';
import { registerOrderedCrudRoutes } from '../../http/orderedCrud.js';
import type { AddRoute } from '../../http/route.js';
import {
  procedureCountrySchema,
  procedureStepInputSchema,
  procedureStepSchema,
  staffProcedureStepSchema,
} from './schemas.js';
import { PROCEDURES_CACHE_TOPIC, procedureSteps } from './tables.js';

const cacheTopics = [PROCEDURES_CACHE_TOPIC];

export function registerProcedureRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/procedures',
    summary: 'List the steps to follow after a death, for every country',
    role: 'visitor',
    isStored: true,
    response: z.object({ items: z.array(procedureStepSchema) }),
    cacheTopics,
    async handle({ db }) {
      const { countryCode, position, id } = procedureSteps;
      const items = await db
        .select({
          ...getTableColumns(procedureSteps),
          order: sql<number>`(row_number() over (partition by ${countryCode} order by ${position}, ${id}))::int`,
        })
        .from(procedureSteps)
        .orderBy(countryCode, position, id);
      return { items };
    },
  });

  registerOrderedCrudRoutes(addRoute, {
    path: '/staff/procedure-steps',
    table: procedureSteps,
    parentColumn: procedureSteps.countryCode,
    inputSchema: procedureStepInputSchema,
    recordSchema: staffProcedureStepSchema,
    searchColumns: [procedureSteps.title],
    filters: { countryCode: procedureCountrySchema },
    cacheTopics,
  });
}
