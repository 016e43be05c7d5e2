import type { KeyValueStorage } from '../platform/keyValueStorage';

const BACKUP_PREFIX = 'backup:';

/** Frees `key`, and keeps its unreadable `text`. */
export async function moveToBackup(
  storage: KeyValueStorage,
  key: string,
  text: string,
): Promise<void> {
  await storage.setItem(`${BACKUP_PREFIX}${key}:${Date.now()}`, text);
  await storage.removeItem(key);
}

/** Lists the backups of the keys that start with `keyPrefix`. Those of one key are sorted newest first. */
export async function listBackupKeys(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(BACKUP_PREFIX + keyPrefix))
    .sort()
    .reverse();
}

/** Removes the backups of the keys that start with `keyPrefix`. */
export async function removeBackups(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<void> {
  const keys = await listBackupKeys(storage, keyPrefix);
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
