import { sql } from 'drizzle-orm';
import type { Context } from '../context.js';
import type { Database } from '../db/database.js';

/** A job that throws is retried with backoff, so `run` must be idempotent. */
export interface Job<Payload = void> {
  name: string;
  /** Crontab schedule in UTC, for a job that runs periodically. */
  schedule?: string;
  run(context: Context, payload: Payload): Promise<void>;
}

interface JobOptions {
  runAt?: Date;
  /** Replaces the pending job that has the same key. */
  key?: string;
}

/** Queues `job`, given as itself or by name. Inside a transaction, it commits or rolls back with it. */
export async function addJob<Payload>(
  db: Database,
  job: Job<Payload> | string,
  payload: Payload,
  { runAt, key }: JobOptions = {},
): Promise<void> {
  await db.execute(
    sql`select graphile_worker.add_job(
      ${typeof job === 'string' ? job : job.name}, ${JSON.stringify(payload ?? {})}::json,
      run_at => ${runAt ?? null}, job_key => ${key ?? null})`,
  );
}
