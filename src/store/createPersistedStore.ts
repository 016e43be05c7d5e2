import pLimit from 'p-limit';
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
  /** By field, what the comparison with the types of `initialState` cannot check: nullable and nested values. */
  validators?: NoInfer<{
    [Field in keyof State]?: (value: State[Field]) => boolean;
  }>;
}

export interface PersistedStore<State> extends StoreApi<State> {
  /** Code that may run before the first render awaits this before it calls `setState`. */
  loaded: Promise<void>;
  /** Resolves once the current state is stored. Rejects if the write failed. */
  flush(): Promise<void>;
}

/** Its message names a version or a field and never quotes stored text, so it can be reported. */
class FormatError extends Error {}

function validateState<State extends object>(
  state: State,
  { initialState, validators }: PersistedStoreOptions<State>,
): void {
  for (const field of Object.keys(initialState) as (keyof State & string)[]) {
    const expectedType = getTypeName(initialState[field]);
    const type = getTypeName(state[field]);
    if (expectedType !== 'null' && type !== expectedType) {
      throw new FormatError(
        `${field} must be of type ${expectedType}, received ${type}`,
      );
    }
    if (validators?.[field]?.(state[field]) === false) {
      throw new FormatError(`${field} has an invalid value`);
    }
  }
}

function parseState<State extends object>(
  serialized: string,
  options: PersistedStoreOptions<State>,
): State {
  const { version, migrate } = options;
  const stored = JSON.parse(serialized) as { version: number; state: State };
  const canMigrate = migrate && stored.version < version;
  if (stored.version !== version && !canMigrate) {
    throw new FormatError(
      `version must be ${version}, received ${stored.version}`,
    );
  }
  const state = canMigrate
    ? migrate(stored.state, stored.version)
    : stored.state;
  validateState(state, options);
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
  const runInOrder = pLimit(1);
  let savedState: State | undefined;
  let isWritable = false;

  async function parseOrBackUp(serialized: string): Promise<State | undefined> {
    try {
      return parseState(serialized, options);
    } catch (error) {
      await moveToBackup(storage, key, serialized);
      const reason =
        error instanceof FormatError ? error.message : 'malformed entry';
      onReadError(new Error(`${key} was backed up as unreadable: ${reason}`));
      return undefined;
    }
  }

  async function loadState(): Promise<void> {
    const serialized = await storage.getItem(key);
    if (serialized !== null) savedState = await parseOrBackUp(serialized);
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

  const loaded = runInOrder(loadState).catch(onReadError);
  const flush = (): Promise<void> => runInOrder(writeState);

  trackLoading(loaded);
  store.subscribe(() => void flush().catch(onWriteError));
  return { ...store, loaded, flush };
}
