import type { KeyValueStorage } from '../platform/keyValueStorage';

/** Frees `key`, and keeps its unreadable `text`. */
export async function moveToBackup(
  storage: KeyValueStorage,
  key: string,
  text: string,
): Promise<void> {
  await storage.setItem(`backup:${key}:${Date.now()}`, text);
  await storage.removeItem(key);
}

/** Lists the backups of the keys that start with `keyPrefix`. */
export async function listBackupKeys(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(`backup:${keyPrefix}`));
}
