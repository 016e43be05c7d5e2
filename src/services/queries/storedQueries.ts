import { hashKey, type QueryKey, type QueryMeta } from '@tanstack/react-query';
import { listBackupKeys } from '../../store/backups';
import type { CoreServices } from '../createCoreServices';
import { createQueryPersister, QUERY_KEY_PREFIX } from './createQueryPersister';

/** Deletes the stored entries and the backups of the queries whose key holds `keyPart`. */
export async function removeStoredQueries(
  { adapters: { storage } }: CoreServices,
  keyPart: string,
): Promise<void> {
  const keys = await storage.getAllKeys();
  const queryKeys = keys.filter((key) => key.startsWith(QUERY_KEY_PREFIX));
  const backupKeys = await listBackupKeys(storage, QUERY_KEY_PREFIX);
  await Promise.all(
    [...queryKeys, ...backupKeys]
      .filter((key) => key.includes(`"${keyPart}"`))
      .map((key) => storage.removeItem(key)),
  );
}

/** Updates an offline query in memory and in storage, unless `signal` is aborted. `setQueryData` alone stores nothing. */
export async function updateStoredQuery<Data>(
  { queryClient, storeContext }: CoreServices,
  { queryKey, meta }: { queryKey: QueryKey; meta?: QueryMeta },
  update: (data: Data | undefined) => Data,
  signal: AbortSignal,
): Promise<void> {
  const persister = createQueryPersister(storeContext, meta);
  const storedData = await persister.retrieveQuery<Data>(hashKey(queryKey));
  // A reply in flight may predate the update.
  await queryClient.cancelQueries({ queryKey });
  if (signal.aborted) return;
  queryClient.setQueryData<Data>(queryKey, (data) =>
    update(data ?? storedData),
  );
  await persister.persistQueryByKey(queryKey, queryClient);
}
