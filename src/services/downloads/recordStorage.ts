import {
  listRecordRequests,
  type DownloadRecord,
  type DownloadRequest,
} from '../../domain/downloads/download';
import { hasFields } from '../../domain/storage/hasFields';
import type { KeyValueStorage } from '../../platform/keyValueStorage';
import { listBackupKeys, moveToBackup } from '../../store/backups';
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

interface LoadedRecords {
  records: Record<string, DownloadRecord>;
  /** False when an entry failed to load or has a backup, so that its files are unknown. */
  isComplete: boolean;
}

/** An unreadable entry is reported and moved to a backup key. */
export async function loadRecords({
  storage,
  onReadError,
}: StoreContext): Promise<LoadedRecords> {
  const records: Record<string, DownloadRecord> = {};

  async function loadRecord(key: string): Promise<void> {
    const text = (await storage.getItem(key)) ?? '';
    try {
      records[key.slice(RECORD_KEY_PREFIX.length)] = parseRecord(text);
    } catch (error) {
      onReadError(error);
      await moveToBackup(storage, key, text);
    }
  }

  const keys = (await storage.getAllKeys()).filter((key) =>
    key.startsWith(RECORD_KEY_PREFIX),
  );
  await Promise.all(keys.map((key) => loadRecord(key).catch(onReadError)));
  const backupKeys = await listBackupKeys(storage, RECORD_KEY_PREFIX);
  return {
    records,
    isComplete:
      Object.keys(records).length === keys.length && backupKeys.length === 0,
  };
}

export async function removeRecordBackups(
  storage: KeyValueStorage,
): Promise<void> {
  const keys = await listBackupKeys(storage, RECORD_KEY_PREFIX);
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
