import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { Callers } from '../../http/caller.js';
import { ApiError, createValidationError } from '../../http/errors.js';
import type { UploadedFile } from '../../http/uploads.js';
import { queueUrgentWorkMail } from '../dashboard/workMail.js';
import { partners, type PartnerRow } from '../partners/tables.js';
import { consumeRateLimits, type RateLimit } from '../rateLimits/rateLimit.js';
import { deleteAttachment, storeAttachment } from './attachments.js';
import { queuePartnerMail } from './partnerMail.js';
import {
  adoptVisitorRequests,
  listRequests,
  matchSender,
  type RequestWithPartner,
} from './queries.js';
import type { RequestInput } from './schemas.js';
import { partnerRequests } from './tables.js';
import { lockRequestId } from './withdrawRequest.js';

export const DEVICE_LIMIT: RateLimit = {
  name: 'partnerRequestByDevice',
  maxAttempts: 10,
  windowSec: 60 * 60,
};

export const ACCOUNT_LIMIT: RateLimit = {
  name: 'partnerRequestByAccount',
  maxAttempts: 20,
  windowSec: 60 * 60,
};

/** A far ceiling, because a congregation can share one address. */
const IP_ADDRESS_LIMIT: RateLimit = {
  name: 'partnerRequestByIpAddress',
  maxAttempts: 2000,
  windowSec: 60 * 60,
};

interface Submission {
  caller: Callers['device'];
  input: RequestInput;
  file: UploadedFile | undefined;
  ipAddress: string | undefined;
}

async function requirePublishedPartner(
  db: Database,
  id: string,
): Promise<PartnerRow> {
  const [partner] = await db.select().from(partners).where(eq(partners.id, id));
  if (!partner?.isPublished) {
    throw new ApiError(
      410,
      'partner_unavailable',
      'Ce partenaire ne reçoit plus de demandes.',
    );
  }
  return partner;
}

/** Returns false when a concurrent attempt has inserted the same id, or the sender has withdrawn it. */
function insertRequest(
  db: Database,
  values: typeof partnerRequests.$inferInsert,
): Promise<boolean> {
  return db.transaction(async (transaction) => {
    if (await lockRequestId(transaction, values.id)) return false;
    const [row] = await transaction
      .insert(partnerRequests)
      .values(values)
      .onConflictDoNothing()
      .returning();
    if (!row) return false;
    if (row.mailedAt) return true;
    await queuePartnerMail(transaction, row.id);
    await queueUrgentWorkMail(transaction, row.partnerId);
    return true;
  });
}

async function createRequest(
  { db, pool, config }: Context,
  { caller, input, file, ipAddress }: Submission,
): Promise<void> {
  const { fileName, firstSentAt, translationDirection, ...fields } = input;
  const partner = await requirePublishedPartner(db, input.partnerId);
  const isTranslation = partner.kind === 'translation';
  if (isTranslation && !translationDirection) {
    throw createValidationError({
      translationDirection: 'Choisissez le sens de la traduction.',
    });
  }
  await consumeRateLimits(pool, [
    [DEVICE_LIMIT, caller.deviceId],
    [ACCOUNT_LIMIT, caller.user?.id],
    [IP_ADDRESS_LIMIT, ipAddress],
  ]);

  const attachment =
    file &&
    (await storeAttachment(config, file.path, fileName ?? file.originalname));
  // The file is kept on an error, which may be a lost COMMIT response. A daily job deletes orphans.
  const isInserted = await insertRequest(db, {
    ...fields,
    translationDirection: isTranslation ? translationDirection : null,
    attachment,
    deviceId: caller.deviceId,
    userId: caller.user?.id,
    createdAt: firstSentAt,
    mailedAt: firstSentAt,
  });
  if (attachment && !isInserted) {
    await deleteAttachment(config, attachment.storageKey);
  }
}

/** A repeat of `input.id` by the same sender returns the first result, and is not rate-limited. */
export async function submitRequest(
  context: Context,
  submission: Submission,
): Promise<RequestWithPartner> {
  const { db } = context;
  const { caller, input } = submission;
  const hasId = eq(partnerRequests.id, input.id);
  if ((await db.$count(partnerRequests, hasId)) === 0) {
    await createRequest(context, submission);
  } else if (caller.user) {
    // The first attempt may have been made as a visitor, and have arrived after the sign-in.
    await adoptVisitorRequests(db, caller.deviceId, caller.user.id);
  }
  const [request] = await listRequests(db, and(hasId, matchSender(caller)));
  if (!request) {
    throw new ApiError(
      409,
      'duplicate',
      'Cette demande a déjà été envoyée ou retirée.',
    );
  }
  return request;
}
