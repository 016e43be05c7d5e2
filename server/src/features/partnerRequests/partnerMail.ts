import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { DAY_MS } from '../../durations.js';
import { addJob, type Job } from '../../jobs/job.js';
import type { MailContent } from '../../mail/renderMail.js';
import { MailRefusedError, sendMail } from '../../mail/sendMail.js';
import { DIRECTION_LABELS } from '../../sharedRules.js';
import { generateToken, hashToken } from '../auth/tokens.js';
import { listRequests, type RequestWithPartner } from './queries.js';
import { isEmailAddress } from './schemas.js';
import { partnerRequests } from './tables.js';

export const LINK_LIFETIME_DAYS = 7;

async function issueAttachmentLink(
  { db, config }: Context,
  requestId: string,
): Promise<Pick<MailContent, 'action' | 'note'>> {
  const token = generateToken();
  await db
    .update(partnerRequests)
    .set({
      linkTokenHash: hashToken(token),
      linkExpiresAt: new Date(Date.now() + LINK_LIFETIME_DAYS * DAY_MS),
    })
    .where(eq(partnerRequests.id, requestId));
  return {
    action: {
      label: 'Télécharger la pièce jointe',
      url: `${config.publicUrl}/attachments/${token}`,
    },
    note: `Ce lien est valable ${LINK_LIFETIME_DAYS} jours. Ne le transférez pas.`,
  };
}

function listDetails(request: RequestWithPartner): MailContent['details'] {
  const { translationDirection: direction, attachment } = request;
  return [
    { label: 'Nom', value: request.contactName },
    { label: 'Contact', value: request.contact },
    ...(direction
      ? [{ label: 'Traduction', value: DIRECTION_LABELS[direction] }]
      : []),
    { label: 'Message', value: request.message },
    ...(attachment
      ? [{ label: 'Pièce jointe', value: attachment.fileName }]
      : []),
  ];
}

/** It issues the link, so that its token is never stored and its lifetime starts with the mail. */
async function mailRequest(
  context: Context,
  request: RequestWithPartner,
): Promise<void> {
  await sendMail(context.config, {
    to: request.partner.email,
    replyTo: isEmailAddress(request.contact) ? request.contact : undefined,
    subject: `Nouvelle demande de ${request.contactName}`,
    heading: 'Vous avez reçu une demande',
    paragraphs: [
      `Une personne a écrit à «\u00a0${request.partner.name}\u00a0» depuis l’application Oulfa. Répondez-lui directement.`,
    ],
    details: listDetails(request),
    ...(request.attachment && (await issueAttachmentLink(context, request.id))),
  });
}

export const NO_MAIL_FAILURE = { mailFailure: null, mailFailedAt: null };

export const sendPartnerMailJob: Job<{ requestId: string }> = {
  name: 'sendPartnerMail',
  async run(context, { requestId }) {
    const { db, logger } = context;
    const isRequest = eq(partnerRequests.id, requestId);
    const [request] = await listRequests(db, isRequest);
    if (!request || request.mailedAt) return;

    try {
      await mailRequest(context, request);
    } catch (error) {
      const isRefused = error instanceof MailRefusedError;
      await db
        .update(partnerRequests)
        .set({
          mailFailure: isRefused ? 'refused' : 'unreachable',
          mailFailedAt: request.mailFailedAt ?? new Date(),
        })
        .where(isRequest);
      if (!isRefused) throw error;
      logger.warn({ err: error }, 'partner mail refused');
      return;
    }
    await db
      .update(partnerRequests)
      .set({ mailedAt: new Date(), ...NO_MAIL_FAILURE })
      .where(isRequest);
  },
};

/** Replaces the request's pending attempt, if any. */
export function queuePartnerMail(
  db: Database,
  requestId: string,
): Promise<void> {
  const key = `partnerMail:${requestId}`;
  return addJob(db, sendPartnerMailJob, { requestId }, { key });
}
