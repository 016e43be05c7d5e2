import {
  listRecordRequests,
  type DownloadRecord,
  type DownloadRequest,
} from '../../domain/downloads/download';
import { hasFields } from '../../domain/storage/hasFields';
import type { KeyValueStorage } from '../../platform/keyValueStorage';
import {
  getOriginalKey,
  listBackupKeys,
  moveFromBackup,
  moveToBackup,
  removeBackups,
} from '../../store/backups';
import type { StoreContext } from '../../store/createPersistedStore';

const FORMAT_VERSION = 1;
const RECORD_KEY_PREFIX = 'download:';

/** One entry per download: the recitation packs together list 6,236 files. */
export async function saveRecord(
  storage: KeyValueStorage,
  id: string,
  record: DownloadRecord | undefined,
): Promise<void> {
  const key = RECORD_KEY_PREFIX + id;
  if (!record) return storage.removeItem(key);
  return storage.setItem(
    key,
    JSON.stringify({ version: FORMAT_VERSION, record }),
  );
}

function isValidRequest(request: DownloadRequest): boolean {
  return (
    hasFields(request, {
      id: 'string',
      title: 'string',
      group: 'object',
      files: 'array',
    }) &&
    request.files.every((file) =>
      hasFields(file, { url: 'string', sizeBytes: 'number' }),
    )
  );
}

function parseRecord(text: string): DownloadRecord {
  const { version, record } = JSON.parse(text) as {
    version: unknown;
    record: DownloadRecord;
  };
  if (version !== FORMAT_VERSION) {
    throw new Error(
      `Download record version must be ${FORMAT_VERSION}, received ${String(version)}`,
    );
  }
  const requests = listRecordRequests(record);
  if (requests.length === 0 || !requests.every(isValidRequest)) {
    throw new Error('Download record does not have the expected shape');
  }
  return record;
}

function isReadableRecord(text: string): boolean {
  try {
    parseRecord(text);
    return true;
  } catch {
    return false;
  }
}

interface LoadedRecords {
  records: Record<string, DownloadRecord>;
  /** False when an entry failed to load or has a backup, so that its files are unknown. */
  isComplete: boolean;
}

/** An unreadable entry is reported and moved to a backup key. A readable backup is restored. */
export async function loadRecords({
  storage,
  onReadError,
}: StoreContext): Promise<LoadedRecords> {
  const records: Record<string, DownloadRecord> = {};
  let isComplete = true;

  async function loadRecord(key: string): Promise<void> {
    const text = (await storage.getItem(key)) ?? '';
    try {
      records[key.slice(RECORD_KEY_PREFIX.length)] = parseRecord(text);
    } catch (error) {
      onReadError(error);
      await moveToBackup(storage, key, text);
    }
  }

  async function restoreRecord(backupKey: string): Promise<void> {
    const text = (await storage.getItem(backupKey)) ?? '';
    const key = getOriginalKey(backupKey);
    if (!isReadableRecord(text)) {
      isComplete = false;
    } else if ((await storage.getItem(key)) === null) {
      await moveFromBackup(storage, backupKey, text);
      await loadRecord(key);
    } else {
      // The download was made again. If kept, its backup would come back after its removal.
      await storage.removeItem(backupKey);
    }
  }

  function handleFailure(error: unknown): void {
    isComplete = false;
    onReadError(error);
  }

  const keys = (await storage.getAllKeys()).filter((key) =>
    key.startsWith(RECORD_KEY_PREFIX),
  );
  await Promise.all(keys.map((key) => loadRecord(key).catch(handleFailure)));
  for (const backupKey of await listBackupKeys(storage, RECORD_KEY_PREFIX)) {
    await restoreRecord(backupKey).catch(handleFailure);
  }
  return { records, isComplete };
}

export function removeRecordBackups(storage: KeyValueStorage): Promise<void> {
  return removeBackups(storage, RECORD_KEY_PREFIX);
}
