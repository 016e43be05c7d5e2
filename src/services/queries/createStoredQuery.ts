import {
  queryOptions,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import type { VersionedResponse } from '../api/createApiClient';

/** The first part of the key of every stored query. */
export const OFFLINE_KEY = 'offline';

interface StoredQueryDefinition<Body, Data> {
  key: string[];
  request: (client: QueryClient) => Promise<VersionedResponse<Body>>;
  /** Gives the data to store. */
  select: (body: Body) => Data;
  /**
   * The nth function converts a copy of format n to format n + 1. Append one when the
   * app starts to need a field, so that earlier copies stay readable offline.
   */
  migrations?: ((data: never) => unknown)[];
  /** Replaces or drops unknown enum values. The copy keeps them, for a later version of the app. */
  normalize?: (data: Data) => Data;
}

export type StoredQueryMeta = Required<
  Pick<StoredQueryDefinition<unknown, unknown>, 'migrations' | 'normalize'>
> & { fetchData: (client: QueryClient) => Promise<VersionedResponse<unknown>> };

export interface StoredQueryOptions {
  queryKey: QueryKey;
}

/** The options of a query that is kept on the phone, and that `ContentSync` keeps equal to the server's response. */
export function createStoredQuery<Body, Data>({
  key,
  request,
  select,
  migrations = [],
  normalize = (data) => data,
}: StoredQueryDefinition<Body, Data>) {
  async function fetchData(
    client: QueryClient,
  ): Promise<VersionedResponse<Data>> {
    const { body, version } = await request(client);
    return { body: select(body), version };
  }
  return queryOptions({
    queryKey: [OFFLINE_KEY, ...key],
    queryFn: async ({ client }) => normalize((await fetchData(client)).body),
    meta: { fetchData, migrations, normalize },
  });
}
