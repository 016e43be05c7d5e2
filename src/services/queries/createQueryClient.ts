import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { ApiError, isWithdrawnError } from '../api/ApiError';
import { getStoredQueryMeta, type QueryStorage } from './createQueryStorage';
import { OFFLINE_KEY } from './createStoredQuery';

const STALE_TIME_MS = 60_000;

/** Gives the stored copy to a query that has no data, and otherwise fetches and stores a new one. */
async function loadStoredQuery(
  storage: QueryStorage,
  client: QueryClient,
  query: Query,
): Promise<unknown> {
  const currentFetch = query.promise;
  const copy = query.state.data === undefined && (await storage.read(query));
  if (copy) {
    // The query would otherwise date the copy from this read.
    currentFetch?.then(
      () => query.setState({ dataUpdatedAt: copy.fetchedAt }),
      () => undefined,
    );
    return copy.data;
  }

  const { fetchData, normalize } = getStoredQueryMeta(query);
  const { body, version } = await fetchData(client);
  const data = normalize(body);
  // A fetch that a sign-out or a local update has cancelled must store nothing.
  if (query.promise === currentFetch) {
    await storage.write(query, { data: body, version, fetchedAt: Date.now() });
  }
  return data;
}

export function createQueryClient(
  storage: QueryStorage,
  reportError: (error: unknown) => void,
): QueryClient {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        if (!isWithdrawnError(error)) return;
        query.setState({ data: undefined });
        if (query.queryKey[0] === OFFLINE_KEY) {
          storage.remove(query.queryKey).catch(reportError);
        }
      },
    }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Without a network a query must fail, not pause, so that the screen can say why.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < 1 && error instanceof ApiError && error.status >= 500,
      },
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults([OFFLINE_KEY], {
    // `ContentSync` decides when a copy is outdated, from its version and not from the clock.
    staleTime: Infinity,
    // Once collected, stored content would be read and parsed again behind a skeleton.
    gcTime: Infinity,
    persister: (_queryFn, { client }, query) =>
      loadStoredQuery(storage, client, query),
  });
  return queryClient;
}
