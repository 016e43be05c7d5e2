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

/**
 * Counts one attempt by `key` across all processes, and throws 429 beyond the limit.
 * It takes its own connection: call it before opening a transaction.
 */
export async function consumeRateLimit(
  pool: pg.Pool,
  limit: RateLimit,
  key = '',
): Promise<void> {
  try {
    await createLimiter(pool, limit).consume(hashToken(key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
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
