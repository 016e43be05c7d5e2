import type { KeyValueStorage } from '../../platform/keyValueStorage';
import { listBackupKeys, removeBackups } from '../../store/backups';
import type { SessionEndReason } from '../../store/sessionStore';

/** An unreadable entry cannot be split by owner, so the backups of these stores are removed whole. */
const MEMBER_STORE_NAMES = [
  'drafts',
  'memberRecords',
  'outbox',
  'playerQueue',
  'session',
  'syncCursors',
];

/** Matches `store:will` and `store:willAutosave`. */
const WILL_KEY_PREFIX = 'store:will';

/** Removes the backups of the stores that hold member data. */
export async function removeUserBackups(
  storage: KeyValueStorage,
  userId: string,
  reason: SessionEndReason,
): Promise<void> {
  await Promise.all(
    MEMBER_STORE_NAMES.map((name) => removeBackups(storage, `store:${name}:`)),
  );
  // A will is encrypted, and its backup may be the only copy of unsent text.
  if (reason !== 'accountDeletion') return;
  for (const key of await listBackupKeys(storage, WILL_KEY_PREFIX)) {
    const text = await storage.getItem(key);
    if (text?.includes(userId)) await storage.removeItem(key);
  }
}
