import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { MINUTE_MS } from '../../durations.js';
import { ApiError } from '../../http/errors.js';
import {
  listClientCounters,
  type Client,
  type ClientLimits,
} from '../rateLimits/client.js';
import { consumeRateLimits } from '../rateLimits/rateLimit.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { emailCodes, type CodePurpose } from './tables.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** Each code has its own limit of attempts. These bound the hashing that one client can cause. */
const ATTEMPT_LIMITS: ClientLimits = {
  name: 'codeAttempt',
  windowSec: 15 * 60,
  maxByDevice: 50,
  maxByIpAddress: 5000,
};

export interface CodeRecipient {
  email: string;
  purpose: CodePurpose;
}

function matchRecipient({ email, purpose }: CodeRecipient): SQL | undefined {
  return and(eq(emailCodes.email, email), eq(emailCodes.purpose, purpose));
}

export function createInvalidCodeError(): ApiError {
  const message =
    'Ce code est incorrect ou a expiré. Vérifiez-le, ou demandez-en un nouveau.';
  return new ApiError(400, 'invalid_code', message, { code: message });
}

/** Replaces the recipient's previous code. Six digits are few, so they get the slow password hash. */
export async function issueCode(
  db: Database,
  { email, purpose }: CodeRecipient,
): Promise<string> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const values = {
    codeHash: await hashPassword(code),
    attemptCount: 0,
    isRedeemed: false,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await db
    .insert(emailCodes)
    .values({ email, purpose, ...values })
    .onConflictDoUpdate({
      target: [emailCodes.email, emailCodes.purpose],
      set: values,
    });
  return code;
}

interface CodeAttempt extends CodeRecipient {
  code: string;
  client: Client;
}

/**
 * Runs `action` in the transaction that redeems a valid `code`. Every refusal is the same 400.
 * `isRepeat` is true for a code that was already redeemed, as after a lost response: `action`
 * must then change nothing.
 */
export async function redeemCode<Result>(
  { db, pool }: Pick<Context, 'db' | 'pool'>,
  { code, client, ...recipient }: CodeAttempt,
  action: (transaction: Database, isRepeat: boolean) => Promise<Result>,
): Promise<Result> {
  await consumeRateLimits(pool, listClientCounters(ATTEMPT_LIMITS, client));
  // The attempt is committed before the comparison, so concurrent guesses cannot exceed the limit.
  const [row] = await db
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(
      and(
        matchRecipient(recipient),
        lt(emailCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(emailCodes.expiresAt, new Date()),
      ),
    )
    .returning();
  const isCodeValid = await verifyPassword(row?.codeHash, code);
  if (!row || !isCodeValid) throw createInvalidCodeError();

  return db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .update(emailCodes)
      .set({ isRedeemed: true, attemptCount: 0 })
      .where(
        and(
          matchRecipient(recipient),
          eq(emailCodes.codeHash, row.codeHash),
          eq(emailCodes.isRedeemed, false),
        ),
      );
    return action(transaction, rowCount === 0);
  });
}
