import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { acquireAdvisoryLock } from '../../db/locks.js';
import type { Callers } from '../../http/caller.js';
import { createNotFoundError } from '../../http/errors.js';
import { consumeRateLimits, type RateLimit } from '../rateLimits/rateLimit.js';
import { deleteRequests } from './deletion.js';
import { matchSender } from './queries.js';
import { partnerRequests, withdrawnPartnerRequests } from './tables.js';

const DEVICE_LIMIT: RateLimit = {
  name: 'partnerRequestWithdrawalByDevice',
  maxAttempts: 30,
  windowSec: 60 * 60,
};

/** Serializes the submission and the withdrawal of `id`, and returns the withdrawal if there is one. */
export async function lockRequestId(
  transaction: Database,
  id: string,
): Promise<{ wasMailed: boolean } | undefined> {
  await acquireAdvisoryLock(transaction, `partner_request:${id}`);
  const [withdrawal] = await transaction
    .select()
    .from(withdrawnPartnerRequests)
    .where(eq(withdrawnPartnerRequests.id, id));
  return withdrawal;
}

/** Deletes the caller's request with its attachment, also if it has not arrived yet. */
export async function withdrawRequest(
  { db, pool }: Pick<Context, 'db' | 'pool'>,
  caller: Callers['device'],
  id: string,
): Promise<{ wasMailed: boolean }> {
  await consumeRateLimits(pool, [[DEVICE_LIMIT, caller.deviceId]]);
  return db.transaction(async (transaction) => {
    const withdrawal = await lockRequestId(transaction, id);
    if (withdrawal) return withdrawal;

    const hasId = eq(partnerRequests.id, id);
    const [request] = await transaction
      .select()
      .from(partnerRequests)
      .where(and(hasId, matchSender(caller)));
    if (request) await deleteRequests(transaction, hasId);
    else if (await transaction.$count(partnerRequests, hasId)) {
      throw createNotFoundError();
    }
    const wasMailed = Boolean(request?.mailedAt);
    await transaction
      .insert(withdrawnPartnerRequests)
      .values({ id, wasMailed });
    return { wasMailed };
  });
}
