import type { Query } from '@tanstack/react-query';
import pLimit from 'p-limit';
import type { KeyValueStorage } from '../../platform/keyValueStorage';
import { createChunkedStorage } from './createChunkedStorage';
import type { StoredQueryMeta } from './createStoredQuery';
import { parseCopy, serializeCopy, type StoredCopy } from './storedCopyFormat';

export const QUERY_KEY_PREFIX = 'query-';
const MANIFEST_KEY = 'manifest';

interface SavedManifest {
  versions: string[];
  fetchedAt: number;
}

type StoredQuery = Pick<Query, 'queryHash' | 'queryKey' | 'meta'>;

/** The copies of the stored queries. Failures are reported and never thrown, since the server can send a copy again. */
export interface QueryStorage {
  read(query: StoredQuery): Promise<StoredCopy | undefined>;
  write(query: StoredQuery, copy: StoredCopy): Promise<void>;
  /** The version of the copy that was last read or written. */
  getVersion(query: StoredQuery): string | null;
  listQueryKeys(): Promise<string[][]>;
  /** Rejects on failure, because a member's data must not stay behind unnoticed. */
  remove(queryKey: readonly unknown[]): Promise<void>;
  /** Dates the copies that have one of `versions` from now, without writing them again. */
  saveManifest(versions: string[]): Promise<void>;
}

export function getStoredQueryMeta({ meta }: StoredQuery): StoredQueryMeta {
  if (!meta)
    throw new Error('An offline query must come from createStoredQuery');
  return meta as StoredQueryMeta;
}

function getStorageKey(queryKey: readonly unknown[]): string {
  return QUERY_KEY_PREFIX + JSON.stringify(queryKey);
}

export function createQueryStorage(
  deviceStorage: KeyValueStorage,
  reportError: (error: unknown) => void,
): QueryStorage {
  const storage = createChunkedStorage(deviceStorage);
  const versions = new Map<string, string | null>();
  // Android may apply concurrent writes out of order.
  const limit = pLimit(1);

  function reportFailure(error: unknown): undefined {
    reportError(error);
  }

  async function readManifest(): Promise<SavedManifest | undefined> {
    const text = await storage.getItem(MANIFEST_KEY);
    try {
      return text ? (JSON.parse(text) as SavedManifest) : undefined;
    } catch (error) {
      return reportFailure(error);
    }
  }

  async function readCopy(query: StoredQuery): Promise<StoredCopy | undefined> {
    const key = getStorageKey(query.queryKey);
    const text = await storage.getItem(key);
    if (text === null) return undefined;
    const manifest = await readManifest();
    try {
      const copy = parseCopy(text, getStoredQueryMeta(query));
      versions.set(query.queryHash, copy.version);
      const { fetchedAt } =
        copy.version && manifest?.versions.includes(copy.version)
          ? manifest
          : copy;
      // The time is in the future if the clock was ahead.
      return { ...copy, fetchedAt: Math.min(fetchedAt, Date.now()) };
    } catch (error) {
      await storage.removeItem(key);
      // The rest of the key can hold a user id, and the parser's message user text.
      const reason =
        error instanceof SyntaxError ? 'invalid JSON' : String(error);
      throw new Error(
        `Stored query ${String(query.queryKey[1])} is unreadable: ${reason}`,
      );
    }
  }

  return {
    read: (query) => limit(readCopy, query).catch(reportFailure),
    write(query, copy) {
      versions.set(query.queryHash, copy.version);
      const text = serializeCopy(copy, getStoredQueryMeta(query));
      return limit(() =>
        storage.setItem(getStorageKey(query.queryKey), text),
      ).catch(reportFailure);
    },
    getVersion: ({ queryHash }) => versions.get(queryHash) ?? null,
    listQueryKeys: async () =>
      (await limit(() => storage.getAllKeys()))
        .filter((key) => key.startsWith(QUERY_KEY_PREFIX))
        .map(
          (key) => JSON.parse(key.slice(QUERY_KEY_PREFIX.length)) as string[],
        ),
    remove: (queryKey) =>
      limit(() => storage.removeItem(getStorageKey(queryKey))),
    saveManifest(currentVersions) {
      const manifest: SavedManifest = {
        versions: currentVersions,
        fetchedAt: Date.now(),
      };
      return limit(() =>
        storage.setItem(MANIFEST_KEY, JSON.stringify(manifest)),
      ).catch(reportFailure);
    },
  };
}
