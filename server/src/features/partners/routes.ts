import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError } from '../../http/errors.js';
import { registerOrderedCrudRoutes } from '../../http/orderedCrud.js';
import type { AddRoute } from '../../http/route.js';
import { getImageUrls } from '../media/images.js';
import { requireMedia } from '../media/usage.js';
import { partnerRequests } from '../partnerRequests/tables.js';
import {
  partnerInputSchema,
  partnerSchema,
  staffPartnerSchema,
} from './schemas.js';
import { partners, PARTNERS_CACHE_TOPIC } from './tables.js';

const cacheTopics = [PARTNERS_CACHE_TOPIC];

export function registerPartnerRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/partners',
    summary: 'List the published partners',
    role: 'visitor',
    isStored: true,
    response: z.object({ items: z.array(partnerSchema) }),
    cacheTopics,
    async handle({ db }) {
      const rows = await db
        .select()
        .from(partners)
        .where(eq(partners.isPublished, true))
        .orderBy(partners.position, partners.id);
      return {
        items: rows.map((row) => ({
          ...row,
          logoUrl: getImageUrls(row.logoId).thumbnailUrl,
        })),
      };
    },
  });

  registerOrderedCrudRoutes(addRoute, {
    path: '/staff/partners',
    table: partners,
    inputSchema: partnerInputSchema,
    recordSchema: staffPartnerSchema,
    searchColumns: [partners.name],
    cacheTopics,
    async beforeSave(transaction, input) {
      await requireMedia(transaction, 'logoId', input.logoId, 'image');
      return input;
    },
    async beforeDelete(transaction, { id }) {
      const requestCount = await transaction.$count(
        partnerRequests,
        eq(partnerRequests.partnerId, id),
      );
      if (requestCount > 0) {
        throw new ApiError(
          409,
          'partner_has_requests',
          'Ce partenaire a reçu des demandes. Masquez-le plutôt que de le supprimer.',
        );
      }
    },
  });
}
