import type { CoreServices } from '../createCoreServices';

/** Removes the queries whose key holds `userId`, from memory and from storage. */
export async function removeUserQueries(
  { queryClient, adapters: { storage } }: CoreServices,
  userId: string,
): Promise<void> {
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey.includes(userId),
  });
  const keys = await storage.getAllKeys();
  await Promise.all(
    keys
      .filter((key) => key.startsWith('query') && key.includes(`"${userId}"`))
      .map((key) => storage.removeItem(key)),
  );
}
