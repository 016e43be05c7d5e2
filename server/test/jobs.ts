import { expect } from 'vitest';
import type { Context } from '../src/context.js';

/** Makes the failed jobs due now. The worker records a failure after `runJobs` has resolved. */
export async function advanceFailedJobs({ pool }: Context): Promise<void> {
  async function rescheduleJobs(): Promise<number | null> {
    const { rowCount } = await pool.query(
      `select from graphile_worker.reschedule_jobs(
         array(select id from graphile_worker.jobs where last_error is not null), run_at => now())`,
    );
    return rowCount;
  }
  await expect.poll(rescheduleJobs, { timeout: 10_000 }).toBeGreaterThan(0);
}
