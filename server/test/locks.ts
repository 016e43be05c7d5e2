import { expect } from 'vitest';
import type { Context } from '../src/context.js';

/** Resolves once a query on the test database is blocked by a lock. */
export async function waitUntilQueryBlocks({ pool }: Context): Promise<void> {
  async function countBlockedQueries(): Promise<number | null> {
    const { rowCount } = await pool.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount;
  }
  await expect
    .poll(countBlockedQueries, { timeout: 15_000 })
    .toBeGreaterThan(0);
}
