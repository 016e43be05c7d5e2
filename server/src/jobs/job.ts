import { sql } from 'drizzle-orm';
import type { Context } from '../context.js';
import type { Database } from '../db/database.js';

/** A job that throws is retried with backoff, so `run` must be idempotent. */
export interface Job<Payload = void> {
  name: string;
  /** Crontab schedule in UTC, for a job that runs periodically. */
  schedule?: string;
  /** The jobs of a queue run one at a time, across processes. */
  queueName?: string;
  /** `signal` aborts a few seconds after a shutdown has begun. */
  run(context: Context, payload: Payload, signal?: AbortSignal): Promise<void>;
}

interface JobOptions {
  runAt?: Date;
  /** Replaces the pending job that has the same key. */
  key?: string;
  /** Lower values run first. Defaults to 0. */
  priority?: number;
}

/** Queues `job`, given as itself or by name. Inside a transaction, it commits or rolls back with it. */
export async function addJob<Payload>(
  db: Database,
  job: Job<Payload> | string,
  payload: Payload,
  { runAt, key, priority = 0 }: JobOptions = {},
): Promise<void> {
  const { name, queueName }: Pick<Job, 'name' | 'queueName'> =
    typeof job === 'string' ? { name: job } : job;
  await db.execute(
    sql`select graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload ?? {})}::json,
      run_at => ${runAt ?? null}, job_key => ${key ?? null},
      queue_name => ${queueName ?? null}, priority => ${priority})`,
  );
}
