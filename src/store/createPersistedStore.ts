import { createStore, type StoreApi } from 'zustand';
import { getTypeName } from '../domain/storage/hasFields';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import { getOriginalKey, moveFromBackup, moveToBackup } from './backups';

export interface StoreContext {
  storage: KeyValueStorage;
  /** The stores' backups, newest first. They are listed once at launch, for all stores. */
  backupKeys: Promise<string[]>;
  onReadError: (error: unknown) => void;
  onWriteError: (error: unknown) => void;
  /** Makes the app wait for `loaded` before it renders or runs a refresh task. */
  trackLoading: (loaded: Promise<void>) => void;
}

interface PersistedStoreOptions<State> {
  name: string;
  /** The format version. Raise it, and add `migrate`, when the stored shape changes. */
  version: number;
  initialState: State;
  migrate?: (storedState: unknown, storedVersion: number) => State;
  /** Checks what the comparison with the types of `initialState` cannot: nullable and nested fields. */
  isValid?: (state: State) => boolean;
  /** False for a state that is only correct together with that of other stores. */
  isRestorable?: boolean;
}

export interface PersistedStore<State> extends StoreApi<State> {
  /** Code that may run before the first render awaits this before it calls `setState`. */
  loaded: Promise<void>;
  /** Resolves once the current state is stored. Rejects if the write failed. */
  flush(): Promise<void>;
}

interface StoredEntry<State> {
  /** The format that the entry was written in. `state` is in the current one. */
  version: number;
  state: State;
}

function parseEntry<State extends object>(
  serialized: string,
  { version, initialState, migrate, isValid }: PersistedStoreOptions<State>,
): StoredEntry<State> {
  const stored = JSON.parse(serialized) as StoredEntry<State>;
  const canMigrate = migrate && stored.version < version;
  if (stored.version !== version && !canMigrate) {
    throw new Error(`version must be ${version}, received ${stored.version}`);
  }
  const state = canMigrate
    ? migrate(stored.state, stored.version)
    : stored.state;
  const hasExpectedTypes = Object.entries(initialState).every(
    ([key, initialValue]) =>
      initialValue === null ||
      getTypeName(state[key as keyof State]) === getTypeName(initialValue),
  );
  if (!hasExpectedTypes || isValid?.(state) === false) {
    throw new Error('state does not have the expected shape');
  }
  return { version: stored.version, state };
}

/** Null when the entry is unreadable. The error is dropped because it can quote stored user text. */
function tryParseEntry<State extends object>(
  serialized: string,
  options: PersistedStoreOptions<State>,
): StoredEntry<State> | null {
  try {
    return parseEntry(serialized, options);
  } catch {
    return null;
  }
}

/**
 * True when `entry` holds nothing that the user made. An initial state in the format of `backup`
 * is not replaced: it was written after the update, so the user may have chosen it.
 */
function isReplaceable<State>(
  entry: StoredEntry<State> | null,
  backup: StoredEntry<State>,
  initialState: State,
): boolean {
  if (!entry) return true;
  return (
    entry.version < backup.version &&
    JSON.stringify(entry.state) === JSON.stringify(initialState)
  );
}

/**
 * A zustand store that is saved on every change. zustand's `persist` middleware is not used
 * because it overwrites unreadable data and cannot tell a caller that a write has finished.
 */
export function createPersistedStore<State extends object>(
  {
    storage,
    backupKeys,
    onReadError,
    onWriteError,
    trackLoading,
  }: StoreContext,
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const store = createStore<State>(() => options.initialState);
  const key = `store:${options.name}`;
  let savedState: State | undefined;
  let isWritable = false;

  /** Puts the latest backup in place of `entry`, if it is readable and that loses nothing. */
  async function restoreBackup(
    entry: StoredEntry<State> | null,
  ): Promise<void> {
    const backupKey = (await backupKeys).find(
      (candidate) => getOriginalKey(candidate) === key,
    );
    if (!backupKey) return;
    const serialized = (await storage.getItem(backupKey)) ?? '';
    const backup = tryParseEntry(serialized, options);
    if (!backup || !isReplaceable(entry, backup, options.initialState)) return;
    savedState = backup.state;
    await moveFromBackup(storage, backupKey, serialized);
  }

  async function loadState(): Promise<void> {
    const serialized = await storage.getItem(key);
    const entry =
      serialized === null ? null : tryParseEntry(serialized, options);
    savedState = entry?.state;
    if (serialized !== null && !entry) {
      await moveToBackup(storage, key, serialized);
      onReadError(new Error(`${key} is unreadable and was backed up`));
    } else if (options.isRestorable !== false) {
      await restoreBackup(entry).catch(onReadError);
    }
    isWritable = true;
    if (savedState) store.setState(savedState, true);
  }

  async function writeState(): Promise<void> {
    const state = store.getState();
    if (state === savedState) return;
    if (!isWritable) {
      throw new Error(`${key} failed to load and must not be overwritten`);
    }
    await storage.setItem(
      key,
      JSON.stringify({ version: options.version, state }),
    );
    savedState = state;
  }

  const loaded = loadState().catch(onReadError);
  let lastWrite = loaded;

  function flush(): Promise<void> {
    lastWrite = lastWrite.then(writeState, writeState);
    return lastWrite;
  }

  trackLoading(loaded);
  store.subscribe(() => void flush().catch(onWriteError));
  return { ...store, loaded, flush };
}
