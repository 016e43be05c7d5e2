import type { KeyValueStorage } from '../../src/platform/keyValueStorage';
import type { SecureStorage } from '../../src/platform/secureStorage';

const MAX_ENTRY_LENGTH = 2_000_000;

/** Rejects an entry above the limit that `KeyValueStorage` states. */
export function limitEntrySize(storage: KeyValueStorage): KeyValueStorage {
  return {
    ...storage,
    async setItem(key, value) {
      if (value.length > MAX_ENTRY_LENGTH) {
        throw new Error(
          `Entry ${key} is too large: ${value.length} characters`,
        );
      }
      await storage.setItem(key, value);
    },
  };
}

/** Rejects an empty value, as react-native-keychain does on Android. */
export function rejectEmptyValues<Storage extends SecureStorage>(
  storage: Storage,
): Storage {
  return {
    ...storage,
    async setItem(key, value) {
      if (value === '') throw new Error(`Value of ${key} must not be empty`);
      await storage.setItem(key, value);
    },
  };
}
