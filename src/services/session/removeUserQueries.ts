import type { CoreServices } from '../createCoreServices';
import { removeStoredQueries } from '../queries/storedQueries';

/** Removes the queries whose key holds `userId`, from memory and from storage. */
export async function removeUserQueries(
  core: CoreServices,
  userId: string,
): Promise<void> {
  core.queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey.includes(userId),
  });
  await removeStoredQueries(core, userId);
}
