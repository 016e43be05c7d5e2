import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { registerCrudRoutes } from '../../http/crud.js';
import { createValidationError } from '../../http/errors.js';
import type { AddRoute } from '../../http/route.js';
import { addDocumentKeys, assignDocumentKeys } from './documentKeys.js';
import {
  staffTravelCountrySchema,
  travelCountryInputSchema,
  travelCountrySchema,
} from './schemas.js';
import { TRAVEL_CACHE_TOPIC, travelCountries } from './tables.js';

const cacheTopics = [TRAVEL_CACHE_TOPIC];

export function registerTravelRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/travel',
    summary: 'List the travel formalities of each country',
    role: 'visitor',
    isStored: true,
    response: z.object({ items: z.array(travelCountrySchema) }),
    cacheTopics,
    async handle({ db }) {
      const rows = await db
        .select()
        .from(travelCountries)
        .orderBy(sql`unaccent(${travelCountries.name})`);
      return {
        items: rows.map((row) => ({
          ...addDocumentKeys(row),
          updatedAt: row.revisedAt,
        })),
      };
    },
  });

  registerCrudRoutes(addRoute, {
    path: '/staff/travel-countries',
    table: travelCountries,
    inputSchema: travelCountryInputSchema,
    recordSchema: staffTravelCountrySchema,
    searchColumns: [travelCountries.name],
    cacheTopics,
    toRecords: async (_db, rows) => rows.map(addDocumentKeys),
    async beforeSave(transaction, input, previous) {
      const isCodeTaken =
        input.code !== previous?.code &&
        (await transaction.$count(
          travelCountries,
          eq(travelCountries.code, input.code),
        )) > 0;
      if (isCodeTaken) {
        throw createValidationError({ code: 'Ce pays a déjà sa fiche.' });
      }
      const documents = assignDocumentKeys(
        input.documents,
        previous?.documents ?? [],
      );
      return { ...input, documents, revisedAt: new Date() };
    },
  });
}
