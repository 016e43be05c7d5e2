import type { StoredQueryMeta } from './createStoredQuery';

export interface StoredCopy {
  data: unknown;
  /** The ETag of the response, or null when the data may differ from it. */
  version: string | null;
  /** Shown to the user, and never compared to decide on a request. */
  fetchedAt: number;
}

interface Entry extends StoredCopy {
  formatVersion: number;
}

/** As 1.0.0 wrote it, always in format 1. */
interface LegacyEntry {
  buster: string;
  state: { data: unknown; dataUpdatedAt: number };
}

function toEntry(entry: Entry | LegacyEntry): Entry {
  if (!('buster' in entry)) return entry;
  return {
    formatVersion: Number(entry.buster),
    data: entry.state.data,
    version: null,
    fetchedAt: entry.state.dataUpdatedAt,
  };
}

export function serializeCopy(
  copy: StoredCopy,
  { migrations }: StoredQueryMeta,
): string {
  const entry: Entry = { formatVersion: migrations.length + 1, ...copy };
  return JSON.stringify(entry);
}

/** Gives the copy migrated and normalized. Throws when it is damaged or newer than the app. */
export function parseCopy(
  text: string,
  { migrations, normalize }: StoredQueryMeta,
): StoredCopy {
  const { formatVersion, data, version, fetchedAt } = toEntry(
    JSON.parse(text) as Entry | LegacyEntry,
  );
  if (!(formatVersion >= 1 && formatVersion <= migrations.length + 1)) {
    throw new Error(`formatVersion ${formatVersion} is not supported`);
  }
  if (typeof data !== 'object' || data === null) {
    throw new Error('data is not an object');
  }
  const pendingMigrations = migrations.slice(formatVersion - 1);
  return {
    data: normalize(
      pendingMigrations.reduce<unknown>(
        (previous, migrate) => migrate(previous as never),
        data,
      ),
    ),
    version: pendingMigrations.length > 0 ? null : version,
    fetchedAt,
  };
}
