import { createStore, type StoreApi } from 'zustand';
import { getTypeName } from '../domain/storage/hasFields';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import { moveToBackup } from './backups';

export interface StoreContext {
  storage: KeyValueStorage;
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
}

export interface PersistedStore<State> extends StoreApi<State> {
  /** Code that may run before the first render awaits this before it calls `setState`. */
  loaded: Promise<void>;
  /** Resolves once the current state is stored. Rejects if the write failed. */
  flush(): Promise<void>;
}

function parseState<State extends object>(
  serialized: string,
  { version, initialState, migrate, isValid }: PersistedStoreOptions<State>,
): State {
  const stored = JSON.parse(serialized) as { version: number; state: State };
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
  return state;
}

/**
 * A zustand store that is saved on every change. zustand's `persist` middleware is not used
 * because it overwrites unreadable data and cannot tell a caller that a write has finished.
 */
export function createPersistedStore<State extends object>(
  { storage, onReadError, onWriteError, trackLoading }: StoreContext,
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const store = createStore<State>(() => options.initialState);
  const key = `store:${options.name}`;
  let savedState: State | undefined;
  let isWritable = false;

  async function loadState(): Promise<void> {
    const serialized = await storage.getItem(key);
    if (serialized !== null) {
      try {
        savedState = parseState(serialized, options);
      } catch {
        await moveToBackup(storage, key, serialized);
        // The parser's message can quote stored user text, so it is not reported.
        onReadError(new Error(`${key} is unreadable and was backed up`));
      }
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
