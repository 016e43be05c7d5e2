import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { timestampConfig } from '../../db/columns.js';

export const workerHeartbeats = pgTable('worker_heartbeats', {
  /** The value of `locked_by` on the jobs that the worker is running. */
  workerId: text().primaryKey(),
  lastSeenAt: timestamp(timestampConfig).notNull().defaultNow(),
});
