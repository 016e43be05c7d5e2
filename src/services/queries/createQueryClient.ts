import { QueryClient } from '@tanstack/react-query';
import type { StoreContext } from '../../store/createPersistedStore';
import { ApiError } from '../api/ApiError';
import { createQueryPersister } from './createQueryPersister';

/** A query whose key starts with this is stored on the device and never expires. It must have a `meta.shape`. */
export const OFFLINE_KEY = 'offline';

const STALE_TIME_MS = 60_000;

export function createQueryClient(storeContext: StoreContext): QueryClient {
  const queryClient = new QueryClient({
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
    // Once collected, stored content would be read and parsed again behind a skeleton.
    gcTime: Infinity,
    persister(queryFn, context, query) {
      const persister = createQueryPersister(storeContext, query.meta);
      return persister.persisterFn(queryFn, context, query);
    },
  });
  return queryClient;
}
