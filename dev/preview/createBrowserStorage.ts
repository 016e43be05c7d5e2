import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/platform/keyValueStorage';
import { limitEntrySize } from '../device/storageLimits';

export function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'entries');
  return limitEntrySize({
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
  });
}
