import type { Context } from '../../context.js';
import { invalidateCache } from '../../http/responseCache.js';
import { collectRoutes, features } from '../index.js';
import { queueMediaCleanup } from '../media/usage.js';
import { contentKeys } from './tables.js';

export type ContentLoader = (context: Context) => Promise<void>;

/** Runs `loaders` in one transaction, then refreshes the caches of running processes. */
export async function runLoaders(
  context: Context,
  loaders: ContentLoader[],
): Promise<void> {
  const topics = collectRoutes().flatMap(({ cacheTopics = [] }) => cacheTopics);
  await context.db.transaction(async (transaction) => {
    for (const load of loaders) await load({ ...context, db: transaction });
    await queueMediaCleanup(transaction);
    await invalidateCache(transaction, [...new Set(topics)]);
  });
}

/** Loads the production content of every feature, and returns the number of new items. */
export async function loadContent(context: Context): Promise<number> {
  const previousCount = await context.db.$count(contentKeys);
  await runLoaders(
    context,
    features.flatMap((feature) => feature.loadContent ?? []),
  );
  return (await context.db.$count(contentKeys)) - previousCount;
}
