import { randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { MINUTE_MS } from '../../durations.js';
import { ApiError } from '../../http/errors.js';
import type { RateLimit } from '../rateLimits/rateLimit.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { emailCodes, type CodePurpose } from './tables.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** Each code has its own limit of attempts. This one bounds the hashing that one address can cause. */
export const CODE_ATTEMPT_LIMIT: RateLimit = {
  name: 'codeAttemptByIpAddress',
  maxAttempts: 300,
  windowSec: 15 * 60,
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

/** Runs `action` in the transaction that consumes a valid `code`. Every refusal is the same 400. */
export async function redeemCode<Result>(
  db: Database,
  recipient: CodeRecipient,
  code: string,
  action: (transaction: Database) => Promise<Result>,
): Promise<Result> {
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
      .delete(emailCodes)
      .where(
        and(matchRecipient(recipient), eq(emailCodes.codeHash, row.codeHash)),
      );
    if (!rowCount) throw createInvalidCodeError();
    return action(transaction);
  });
}
