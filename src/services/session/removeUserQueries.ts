import type { CoreServices } from '../createCoreServices';

/** Removes the queries whose key holds `userId`, from memory and from storage. */
export async function removeUserQueries(
  core: CoreServices,
  userId: string,
): Promise<void> {
  core.queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey.includes(userId),
  });
  await core.content.remove(userId);
}
