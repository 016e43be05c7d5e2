import type {
  DataTag,
  Query,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import pLimit from 'p-limit';
import { isWithdrawnError } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import { createEmitter } from '../createEmitter';
import type { QueryStorage } from './createQueryStorage';
import type { StoredQueryOptions } from './createStoredQuery';

/** Leaves connections free for the screen in view. */
const MAX_CONCURRENT_REQUESTS = 3;

type QuerySource = () => StoredQueryOptions[] | Promise<StoredQueryOptions[]>;

type Manifest = { versions: string[] } | { error: Error };

interface TypedQueryOptions<Data> {
  queryKey: DataTag<QueryKey, Data, Error>;
}

/** Online, makes every stored copy equal to the server's response. Offline, keeps the last one. */
export interface ContentSync {
  /** Adds queries to keep. A source runs once the queries of the earlier ones are current. */
  addQueries(source: QuerySource): void;
  /** Fetches each copy whose version the server's manifest does not list. Never rejects. */
  revalidate(): Promise<void>;
  /** Calls `listener` after each revalidation that reached the server. */
  onRevalidated(listener: () => void): () => void;
  /** Reads the stored copy into memory, and makes no request. */
  restore<Data>(options: TypedQueryOptions<Data>): Promise<Data | undefined>;
  /** Changes the data in memory and in storage, unless `signal` is aborted or `getData` gives undefined. */
  update<Data>(
    options: TypedQueryOptions<Data>,
    getData: (data: Data | undefined) => NoInfer<Data> | undefined,
    signal?: AbortSignal,
  ): Promise<void>;
  listStoredKeys(): Promise<string[][]>;
  /** Deletes the stored copies whose query key holds `keyPart`. */
  remove(keyPart: string): Promise<void>;
}

interface Dependencies {
  api: ApiClient;
  queryClient: QueryClient;
  storage: QueryStorage;
  reportError: (error: unknown) => void;
}

export function createContentSync({
  api,
  queryClient,
  storage,
  reportError,
}: Dependencies): ContentSync {
  const sources: QuerySource[] = [];
  const revalidations = createEmitter();
  const limitRevalidation = pLimit(1);
  const limitRequest = pLimit(MAX_CONCURRENT_REQUESTS);
  const queryCache = queryClient.getQueryCache();
  let lastRevalidation = Promise.resolve();

  async function restoreQuery(options: StoredQueryOptions): Promise<Query> {
    const query = queryCache.build(
      queryClient,
      queryClient.defaultQueryOptions(options),
    );
    const copy = query.state.data === undefined && (await storage.read(query));
    if (copy && query.state.data === undefined) {
      queryClient.setQueryData(query.queryKey, copy.data, {
        updatedAt: copy.fetchedAt,
      });
    }
    return query;
  }

  async function revalidateQuery(
    options: StoredQueryOptions,
    manifest: Manifest,
  ): Promise<void> {
    const query = await restoreQuery(options);
    const hasCopy = query.state.data !== undefined;
    if ('error' in manifest) {
      // The error makes the screen say how old its copy is.
      if (hasCopy) query.setState({ status: 'error', error: manifest.error });
      return;
    }
    const version = storage.getVersion(query);
    if (hasCopy && version && manifest.versions.includes(version)) {
      query.setState({
        status: 'success',
        error: null,
        isInvalidated: false,
        dataUpdatedAt: Date.now(),
      });
      return;
    }
    // A request that is in flight may predate the change. A failure stays in the query's state.
    await query
      .fetch(undefined, { cancelRefetch: true })
      .catch(() => undefined);
    // The queries that are not stored, such as a paged feed, start with the name of the stored one.
    if (hasCopy && !query.state.error)
      void queryClient.invalidateQueries({ queryKey: [query.queryKey[1]] });
  }

  async function revalidateAll(): Promise<void> {
    const manifest: Manifest = await api
      .get('/manifest')
      .catch((error: Error) => ({ error }));
    for (const listQueries of sources) {
      await limitRequest.map(await listQueries(), (options) =>
        revalidateQuery(options, manifest),
      );
    }
    if ('error' in manifest) throw manifest.error;
    await storage.saveManifest(manifest.versions);
    revalidations.emit();
  }

  function revalidate(): Promise<void> {
    // A running revalidation may have read its manifest before the change, but a waiting one has not.
    if (limitRevalidation.pendingCount === 0) {
      lastRevalidation = limitRevalidation(revalidateAll).catch(reportError);
    }
    return lastRevalidation;
  }

  queryCache.subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'error') return;
    // A stored list may still hold the item that a screen has found withdrawn.
    if (
      isWithdrawnError(event.action.error) &&
      limitRevalidation.activeCount === 0
    ) {
      void revalidate();
    }
  });

  return {
    addQueries: (source) => void sources.push(source),
    revalidate,
    onRevalidated: revalidations.subscribe,
    async restore(options) {
      await restoreQuery(options);
      return queryClient.getQueryData(options.queryKey);
    },
    async update(options, getData, signal) {
      const { queryKey } = options;
      if (signal?.aborted) return;
      const query = await restoreQuery(options);
      // A response in flight may predate the update.
      await query.cancel({ revert: true });
      if (signal?.aborted) return;
      const data = queryClient.setQueryData(queryKey, getData);
      if (data === undefined) return;
      await storage.write(query, {
        data,
        version: null,
        fetchedAt: Date.now(),
      });
    },
    listStoredKeys: () => storage.listQueryKeys(),
    async remove(keyPart) {
      for (const queryKey of await storage.listQueryKeys()) {
        if (queryKey.includes(keyPart)) await storage.remove(queryKey);
      }
    },
  };
}
