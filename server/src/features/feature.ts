import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../context.js';
import type { Database } from '../db/database.js';
import type { AddRoute } from '../http/route.js';
import type { Job } from '../jobs/job.js';

/** What a feature contributes to the server. */
export interface Feature {
  registerRoutes?(addRoute: AddRoute): void;
  jobs?: Job<unknown>[];
  /** Loads production content. `context.db` is a transaction. */
  loadContent?(context: Context): Promise<void>;
  /**
   * Runs in the transaction that deletes a member, before its rows cascade.
   * It invalidates caches, and queues a job to delete the member's files.
   */
  beforeUserDeletion?(transaction: Database, userId: string): Promise<void>;
  /**
   * Every column that can hold a media id or URL: id columns, Markdown and JSON.
   * Media that no such column mentions is deleted.
   */
  mediaColumns?: PgColumn[];
}
