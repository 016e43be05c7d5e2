import type { KeyValueStorage } from '../../src/platform/keyValueStorage';
import { limitEntrySize } from '../device/storageLimits';

export function createMemoryStorage(
  initialEntries: Record<string, string> = {},
): KeyValueStorage {
  const entries = new Map(Object.entries(initialEntries));
  return limitEntrySize({
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
  });
}
