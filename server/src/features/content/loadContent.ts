import { and, eq, gte, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { acquireAdvisoryLock } from '../../db/locks.js';
import { invalidateCache } from '../../http/responseCache.js';
import { collectCacheTopics, features } from '../index.js';
import { queueMediaCleanup } from '../media/usage.js';
import { contentKeys } from './tables.js';

export type ContentLoader = (context: Context) => Promise<void>;

/** Runs `loaders` in one transaction, then refreshes the caches of running processes. */
export async function runLoaders(
  context: Context,
  loaders: ContentLoader[],
): Promise<void> {
  await context.db.transaction(async (transaction) => {
    await acquireAdvisoryLock(transaction, 'content');
    for (const load of loaders) await load({ ...context, db: transaction });
    await queueMediaCleanup(transaction);
    await invalidateCache(transaction, collectCacheTopics());
  });
}

export interface ContentReport {
  newItemCount: number;
  correctedKeys: string[];
  /** The items whose shipped text was not applied, because an editor changed them. */
  skippedKeys: string[];
}

async function listKeys(db: Database, condition: SQL): Promise<string[]> {
  const rows = await db
    .select({ key: contentKeys.key })
    .from(contentKeys)
    .where(condition)
    .orderBy(contentKeys.key);
  return rows.map(({ key }) => key);
}

async function allowOverwrite(db: Database, key: string): Promise<void> {
  const { rowCount } = await db
    .update(contentKeys)
    .set({ shouldOverwrite: true })
    .where(
      and(eq(contentKeys.key, key), eq(contentKeys.isCorrectionSkipped, true)),
    );
  if (!rowCount) throw new Error(`${key} has no skipped correction`);
}

/** Loads the production content of every feature. `overwrittenKeys` are skipped items to correct all the same. */
export async function loadContent(
  context: Context,
  overwrittenKeys: string[] = [],
): Promise<ContentReport> {
  const { db } = context;
  const startedAt = new Date();
  const previousCount = await db.$count(contentKeys);
  await runLoaders(context, [
    async ({ db: transaction }) => {
      for (const key of overwrittenKeys) await allowOverwrite(transaction, key);
    },
    ...features.flatMap((feature) => feature.loadContent ?? []),
  ]);
  return {
    newItemCount: (await db.$count(contentKeys)) - previousCount,
    correctedKeys: await listKeys(db, gte(contentKeys.correctedAt, startedAt)),
    skippedKeys: await listKeys(db, eq(contentKeys.isCorrectionSkipped, true)),
  };
}
