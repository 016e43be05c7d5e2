import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import { renderHtmlPage } from '../../http/htmlPage.js';
import type { AddRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { MAX_ATTACHMENT_BYTES } from '../../sharedRules.js';
import { hashToken } from '../auth/tokens.js';
import { sendAttachment } from './attachments.js';
import { LINK_LIFETIME_DAYS } from './partnerMail.js';
import { listRequests, matchSender } from './queries.js';
import { partnerRequestSchema, requestInputSchema } from './schemas.js';
import { submitRequest } from './submitRequest.js';
import { partnerRequests } from './tables.js';
import { withdrawRequest } from './withdrawRequest.js';

const EXPIRED_LINK_PAGE = renderHtmlPage({
  title: 'Lien expiré',
  bodyHtml: `
    <h1>Ce lien n’est plus valable</h1>
    <p>Une pièce jointe se télécharge pendant ${LINK_LIFETIME_DAYS} jours.
    Demandez-la à l’équipe Oulfa, ou à la personne qui vous a écrit.</p>`,
});

export function registerRequestRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'post',
    path: '/partner-requests',
    summary: 'Send a request to a partner, with an optional PDF, JPEG or PNG',
    role: 'device',
    upload: { maxBytes: MAX_ATTACHMENT_BYTES },
    body: requestInputSchema,
    response: partnerRequestSchema,
    status: 201,
    handle: ({ caller, body, file, request, ...context }) =>
      submitRequest(context, {
        caller,
        input: body,
        file,
        ipAddress: request.ip,
      }),
  });

  addRoute({
    method: 'get',
    path: '/partner-requests',
    summary:
      'List the requests of the member, or of the visitor on this device',
    role: 'device',
    isStored: true,
    response: z.object({ items: z.array(partnerRequestSchema) }),
    handle: async ({ db, caller }) => ({
      items: await listRequests(db, matchSender(caller)),
    }),
  });

  addRoute({
    method: 'delete',
    path: '/partner-requests/{id}',
    summary: 'Withdraw a request that the server may or may not have received',
    role: 'device',
    params: idParamsSchema,
    response: z.object({ wasMailed: z.boolean() }),
    handle: ({ db, pool, caller, params }) =>
      withdrawRequest({ db, pool }, caller, params.id),
  });

  addRoute({
    method: 'get',
    path: '/attachments/{token}',
    summary: 'Download an attachment through the link mailed to the partner',
    role: 'visitor',
    params: z.object({ token: z.string() }),
    produces: 'application/octet-stream',
    async handle({ db, config, params, response }) {
      const [request] = await db
        .select({ attachment: partnerRequests.attachment })
        .from(partnerRequests)
        .where(
          and(
            eq(partnerRequests.linkTokenHash, hashToken(params.token)),
            gt(partnerRequests.linkExpiresAt, new Date()),
          ),
        );
      if (request?.attachment) {
        sendAttachment(config, response, request.attachment);
      } else {
        response.status(410).type('html').send(EXPIRED_LINK_PAGE);
      }
    },
  });
}
