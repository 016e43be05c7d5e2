import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient } from '@tanstack/react-query';
import type { KeyValueStorage } from '../../platform/keyValueStorage';
import { ApiError } from '../api/ApiError';

/** A query whose key starts with this is stored on the device and never expires. */
export const OFFLINE_KEY = 'offline';

/** Raise it when a stored response changes shape: the content is then fetched again. */
const CACHE_FORMAT_VERSION = '1';

const STALE_TIME_MS = 60_000;

export function createQueryPersister(
  storage: KeyValueStorage,
): ReturnType<typeof experimental_createQueryPersister> {
  return experimental_createQueryPersister({
    storage,
    prefix: 'query',
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    filters: { queryKey: [OFFLINE_KEY] },
  });
}

export function createQueryClient(storage: KeyValueStorage): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        persister: createQueryPersister(storage).persisterFn,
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
  // Once collected, stored content would be read and parsed again behind a skeleton.
  queryClient.setQueryDefaults([OFFLINE_KEY], { gcTime: Infinity });
  return queryClient;
}
