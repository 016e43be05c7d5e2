import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import type { QueryMeta } from '@tanstack/react-query';
import { matchesShape, type Shape } from '../../domain/storage/matchesShape';
import { moveToBackup, removeBackups } from '../../store/backups';
import type { StoreContext } from '../../store/createPersistedStore';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** What the stored data of an offline query must match to be used. */
      shape: Shape;
    };
  }
}

export const QUERY_KEY_PREFIX = 'query';

/** Raise it when a stored response changes in a way that its shape does not show. */
const CACHE_FORMAT_VERSION = '1';

function parseEntry(text: string, dataShape: Shape): PersistedQuery {
  const entry: unknown = JSON.parse(text);
  const entryShape: Shape = {
    fields: {
      buster: { values: [CACHE_FORMAT_VERSION] },
      queryHash: 'string',
      queryKey: { items: 'string' },
      state: { fields: { data: dataShape, dataUpdatedAt: 'number' } },
    },
  };
  if (!matchesShape(entry, entryShape)) {
    throw new Error('Stored query does not have the expected shape');
  }
  return entry as PersistedQuery;
}

/** Stores one offline query. An unreadable entry moves to a backup key. */
export function createQueryPersister(
  { storage, onReadError }: StoreContext,
  meta: QueryMeta | undefined,
): ReturnType<typeof experimental_createQueryPersister> {
  if (!meta) throw new Error('An offline query must have meta.shape');
  const dataShape = meta.shape;

  async function readEntry(key: string): Promise<PersistedQuery | null> {
    const text = await storage.getItem(key);
    if (text === null) return null;
    try {
      return parseEntry(text, dataShape);
    } catch {
      // The server can send a query's data again, so one backup for each is enough.
      await removeBackups(storage, `${key}:`);
      await moveToBackup(storage, key, text);
      // The key can hold a user id and the parser's message user text, so neither is reported.
      onReadError(new Error('A stored query is unreadable and was backed up'));
      return null;
    }
  }

  // Entries are parsed by the storage because `deserialize` is not given their key.
  return experimental_createQueryPersister<PersistedQuery>({
    storage: {
      getItem: readEntry,
      setItem: (key, entry) => storage.setItem(key, JSON.stringify(entry)),
      // The library would delete an entry that the storage failed to read.
      removeItem: () => undefined,
    },
    serialize: (entry) => entry,
    deserialize: (entry) => entry,
    prefix: QUERY_KEY_PREFIX,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
  });
}
