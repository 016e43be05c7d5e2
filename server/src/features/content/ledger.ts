import { createHash } from 'node:crypto';
import type { Database } from '../../db/database.js';
import { contentKeys } from './tables.js';

/** The row id of a content item: a version 8 UUID that is the same in every database. */
export function getContentId(namespace: string, key: string): string {
  const digest = createHash('sha256')
    .update(`${namespace}/${key}`)
    .digest('hex');
  return digest.replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
}

/** Throws when two items have the same key. */
export function listLedgerKeys(
  namespace: string,
  items: readonly { key: string }[],
): string[] {
  const keys = items.map(({ key }) => `${namespace}/${key}`);
  const duplicate = keys.find((key, index) => keys.indexOf(key) !== index);
  if (duplicate) throw new Error(`content key ${duplicate} is not unique`);
  return keys;
}

/**
 * Records the keys of `items` in the ledger, and returns the items that were
 * never loaded, each with its row id. The caller inserts them in the same transaction.
 */
export async function claimNewItems<Item extends { key: string }>(
  transaction: Database,
  namespace: string,
  items: readonly Item[],
): Promise<(Item & { id: string })[]> {
  const keys = listLedgerKeys(namespace, items);
  if (keys.length === 0) return [];
  const claimedRows = await transaction
    .insert(contentKeys)
    .values(keys.map((key) => ({ key })))
    .onConflictDoNothing()
    .returning({ key: contentKeys.key });
  const claimedKeys = new Set(claimedRows.map(({ key }) => key));
  return items
    .filter(({ key }) => claimedKeys.has(`${namespace}/${key}`))
    .map((item) => ({ ...item, id: getContentId(namespace, item.key) }));
}
