import { hashKey, type QueryKey } from '@tanstack/react-query';
import type { CoreServices } from '../createCoreServices';
import { createQueryPersister } from './createQueryClient';

/** Deletes the stored entries of the queries whose key holds `keyPart`. */
export async function removeStoredQueries(
  { adapters: { storage } }: CoreServices,
  keyPart: string,
): Promise<void> {
  const keys = await storage.getAllKeys();
  await Promise.all(
    keys
      .filter((key) => key.startsWith('query') && key.includes(`"${keyPart}"`))
      .map((key) => storage.removeItem(key)),
  );
}

/** Updates an offline query in memory and in storage, unless `signal` is aborted. `setQueryData` alone stores nothing. */
export async function updateStoredQuery<Data>(
  { queryClient, adapters }: CoreServices,
  queryKey: QueryKey,
  update: (data: Data | undefined) => Data,
  signal: AbortSignal,
): Promise<void> {
  const persister = createQueryPersister(adapters.storage);
  const storedData = await persister.retrieveQuery<Data>(hashKey(queryKey));
  // A reply in flight may predate the update.
  await queryClient.cancelQueries({ queryKey });
  if (signal.aborted) return;
  queryClient.setQueryData<Data>(queryKey, (data) =>
    update(data ?? storedData),
  );
  await persister.persistQueryByKey(queryKey, queryClient);
}
