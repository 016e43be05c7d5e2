import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { DAY_MS } from '../../durations.js';
import type { Job } from '../../jobs/job.js';
import type { MailContent } from '../../mail/renderMail.js';
import { sendMail } from '../../mail/sendMail.js';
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

/** The job issues the link, so its token is never stored and its lifetime starts with the mail. */
export const sendPartnerMailJob: Job<{ requestId: string }> = {
  name: 'sendPartnerMail',
  async run(context, { requestId }) {
    const { db, config } = context;
    const isRequest = eq(partnerRequests.id, requestId);
    const [request] = await listRequests(db, isRequest);
    if (!request || request.mailedAt) return;

    await sendMail(config, {
      to: request.partner.email,
      replyTo: isEmailAddress(request.contact) ? request.contact : undefined,
      subject: `Nouvelle demande de ${request.contactName}`,
      heading: 'Vous avez reçu une demande',
      paragraphs: [
        `Une personne a écrit à «\u00a0${request.partner.name}\u00a0» depuis l’application Oulfa. Répondez-lui directement.`,
      ],
      details: listDetails(request),
      ...(request.attachment &&
        (await issueAttachmentLink(context, requestId))),
    });
    await db
      .update(partnerRequests)
      .set({ mailedAt: new Date() })
      .where(isRequest);
  },
};
