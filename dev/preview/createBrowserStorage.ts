import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/platform/keyValueStorage';

const MAX_ENTRY_LENGTH = 2_000_000;

export function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'entries');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    async setItem(key, value) {
      if (value.length > MAX_ENTRY_LENGTH) {
        throw new Error(
          `Entry ${key} is too large: ${value.length} characters`,
        );
      }
      await set(key, value, store);
    },
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
  };
}
