import { and, eq, ne } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import {
  createStaffListSchema,
  listStaffRows,
  staffListQuerySchema,
} from '../../http/crudList.js';
import { createNotFoundError, requireRow } from '../../http/errors.js';
import type { AddRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { sendAttachment } from './attachments.js';
import { NO_MAIL_FAILURE, queuePartnerMail } from './partnerMail.js';
import {
  attachPartners,
  listRequests,
  type RequestWithPartner,
} from './queries.js';
import { requestStatusSchema, staffPartnerRequestSchema } from './schemas.js';
import { isUndeliveredRequest } from './conditions.js';
import { partnerRequests } from './tables.js';

const itemRoute = { role: 'editor', params: idParamsSchema } as const;

async function getRequest(
  db: Database,
  id: string,
): Promise<RequestWithPartner> {
  return requireRow(await listRequests(db, eq(partnerRequests.id, id)));
}

export function registerStaffRequestRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/staff/partner-requests',
    summary: 'List the requests to partners',
    role: 'editor',
    query: staffListQuerySchema.extend({
      status: requestStatusSchema.optional(),
      partnerId: z.uuid().optional(),
      isUndelivered: z.stringbool().optional(),
    }),
    response: createStaffListSchema(staffPartnerRequestSchema),
    async handle({ db, query }) {
      const list = await listStaffRows(db, partnerRequests, query, {
        searchColumns: [partnerRequests.searchText],
        where: query.isUndelivered ? isUndeliveredRequest : undefined,
      });
      return { ...list, items: await attachPartners(db, list.items) };
    },
  });

  addRoute({
    ...itemRoute,
    method: 'get',
    path: '/staff/partner-requests/{id}',
    summary: 'Read a request',
    response: staffPartnerRequestSchema,
    handle: ({ db, params }) => getRequest(db, params.id),
  });

  addRoute({
    ...itemRoute,
    method: 'put',
    path: '/staff/partner-requests/{id}/status',
    summary: 'Mark a request as seen or closed. A closed request stays closed',
    body: z.object({ status: requestStatusSchema.exclude(['sent']) }),
    response: staffPartnerRequestSchema,
    async handle({ db, params: { id }, body: { status } }) {
      await db
        .update(partnerRequests)
        .set({ status, closedAt: status === 'closed' ? new Date() : null })
        .where(
          and(eq(partnerRequests.id, id), ne(partnerRequests.status, 'closed')),
        );
      return getRequest(db, id);
    },
  });

  addRoute({
    ...itemRoute,
    method: 'post',
    path: '/staff/partner-requests/{id}/mail',
    summary: 'Mail a request again, to the current address of its partner',
    response: staffPartnerRequestSchema,
    handle: ({ db, params: { id } }) =>
      db.transaction(async (transaction) => {
        await transaction
          .update(partnerRequests)
          .set({ mailedAt: null, ...NO_MAIL_FAILURE })
          .where(eq(partnerRequests.id, id));
        await queuePartnerMail(transaction, id);
        return getRequest(transaction, id);
      }),
  });

  addRoute({
    ...itemRoute,
    method: 'get',
    path: '/staff/partner-requests/{id}/attachment',
    summary: 'Download the attachment of a request',
    produces: 'application/octet-stream',
    async handle({ db, config, params, response }) {
      const { attachment } = await getRequest(db, params.id);
      if (!attachment) throw createNotFoundError();
      sendAttachment(config, response, attachment);
    },
  });
}
