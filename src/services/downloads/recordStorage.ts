import {
  listRecordRequests,
  type DownloadRecord,
  type DownloadRequest,
} from '../../domain/downloads/download';
import { hasFields } from '../../domain/storage/hasFields';
import type { KeyValueStorage } from '../../platform/keyValueStorage';
import {
  listBackupKeys,
  moveToBackup,
  removeBackups,
} from '../../store/backups';
import type { StoreContext } from '../../store/createPersistedStore';

const FORMAT_VERSION = 2;
/** Version 1 lacks only optional fields, which `setUpDownloadSync` fills in from the stored content. */
const READABLE_VERSIONS: unknown[] = [1, FORMAT_VERSION];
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

function findInvalidField(request: DownloadRequest): string | undefined {
  if (typeof request.id !== 'string') return 'id';
  if (typeof request.title !== 'string') return 'title';
  if (!hasFields(request, { group: 'object' })) return 'group';
  const areFilesValid =
    Array.isArray(request.files) &&
    request.files.every((file) =>
      hasFields(file, { url: 'string', sizeBytes: 'number' }),
    );
  return areFilesValid ? undefined : 'files';
}

function parseRecord(text: string): DownloadRecord {
  const { version, record } = JSON.parse(text) as {
    version: unknown;
    record: DownloadRecord;
  };
  if (!READABLE_VERSIONS.includes(version)) {
    throw new Error(
      `Download record version must be at most ${FORMAT_VERSION}, received ${String(version)}`,
    );
  }
  const requests = listRecordRequests(record);
  if (requests.length === 0) {
    throw new Error('Download record has neither completed nor pending');
  }
  const invalidField = requests.map(findInvalidField).find(Boolean);
  if (invalidField) {
    throw new Error(`Download record has an invalid request.${invalidField}`);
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
  let hasFailure = false;

  async function loadRecord(key: string): Promise<void> {
    const text = (await storage.getItem(key)) ?? '';
    try {
      records[key.slice(RECORD_KEY_PREFIX.length)] = parseRecord(text);
    } catch (error) {
      onReadError(error);
      await moveToBackup(storage, key, text);
    }
  }

  function handleFailure(error: unknown): void {
    hasFailure = true;
    onReadError(error);
  }

  const keys = (await storage.getAllKeys()).filter((key) =>
    key.startsWith(RECORD_KEY_PREFIX),
  );
  await Promise.all(keys.map((key) => loadRecord(key).catch(handleFailure)));
  const backupKeys = await listBackupKeys(storage, RECORD_KEY_PREFIX);
  return { records, isComplete: !hasFailure && backupKeys.length === 0 };
}

export function removeRecordBackups(storage: KeyValueStorage): Promise<void> {
  return removeBackups(storage, RECORD_KEY_PREFIX);
}
