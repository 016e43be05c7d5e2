import { getTableName } from 'drizzle-orm';
import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { RateLimitError } from '../../http/errors.js';
import { hashToken } from '../auth/tokens.js';
import { rateLimits } from './tables.js';

export interface RateLimit {
  name: string;
  maxAttempts: number;
  windowSec: number;
}

function createLimiter(pool: pg.Pool, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxAttempts,
    duration: limit.windowSec,
  });
}

/** A limit and the key that it is counted for. Without a key, the limit does not apply. */
export type RateLimitCounter = [limit: RateLimit, key: string | undefined];

/**
 * Counts one attempt on every counter, across all processes. If one is exhausted, it counts none
 * and throws 429. It takes its own connections: call it before opening a transaction.
 */
export async function consumeRateLimits(
  pool: pg.Pool,
  counters: RateLimitCounter[],
): Promise<void> {
  const consumed: { limiter: RateLimiterPostgres; keyHash: string }[] = [];
  try {
    for (const [limit, key] of counters) {
      if (key === undefined) continue;
      const limiter = createLimiter(pool, limit);
      const keyHash = hashToken(key);
      consumed.push({ limiter, keyHash });
      await limiter.consume(keyHash);
    }
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    for (const { limiter, keyHash } of consumed) await limiter.reward(keyHash);
    throw new RateLimitError(Math.ceil(rejection.msBeforeNext / 1000) || 1);
  }
}

export async function resetRateLimit(
  pool: pg.Pool,
  limit: RateLimit,
  key: string,
): Promise<void> {
  await createLimiter(pool, limit).delete(hashToken(key));
}
