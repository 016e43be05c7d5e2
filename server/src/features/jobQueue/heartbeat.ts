import { lt, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { workerHeartbeats } from './tables.js';

const HEARTBEAT_INTERVAL_MS = 2000;
/** On the database's clock, which all processes share. */
const heartbeatCutoff = sql`now() - interval '10 seconds'`;

export async function recordHeartbeat(
  db: Database,
  workerId: string,
): Promise<void> {
  await db
    .insert(workerHeartbeats)
    .values({ workerId })
    .onConflictDoUpdate({
      target: workerHeartbeats.workerId,
      set: { lastSeenAt: sql`now()` },
    });
}

export async function unlockAbandonedJobs(db: Database): Promise<void> {
  await db
    .delete(workerHeartbeats)
    .where(lt(workerHeartbeats.lastSeenAt, heartbeatCutoff));
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by))
    from graphile_worker.jobs
    where locked_at < ${heartbeatCutoff}
      and locked_by not in (select ${workerHeartbeats.workerId} from ${workerHeartbeats})
    having count(*) > 0`);
}

/**
 * Marks `workerId` as alive, and unlocks the jobs of the workers that are not.
 * graphile-worker alone would wait 4 hours. Returns the function that stops it.
 */
export function startHeartbeat(
  { db, logger }: Context,
  workerId: string,
): () => void {
  const timer = setInterval(() => {
    recordHeartbeat(db, workerId)
      .then(() => unlockAbandonedJobs(db))
      .catch((error: unknown) =>
        logger.warn({ err: error }, 'worker heartbeat failed'),
      );
  }, HEARTBEAT_INTERVAL_MS);
  return () => clearInterval(timer);
}
