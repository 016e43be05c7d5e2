import {
  listRecordRequests,
  type DownloadRecord,
} from '../../domain/downloads/download';
import type { KeyValueStorage } from '../../platform/keyValueStorage';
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
  if (!listRecordRequests(record).every(({ files }) => Array.isArray(files))) {
    throw new Error('Download record has a request without files');
  }
  return record;
}

/** An unreadable entry is reported and moved to a backup key. */
export async function loadRecords({
  storage,
  onReadError,
}: StoreContext): Promise<Record<string, DownloadRecord>> {
  const records: Record<string, DownloadRecord> = {};

  async function loadRecord(key: string): Promise<void> {
    const text = (await storage.getItem(key)) ?? '';
    try {
      records[key.slice(RECORD_KEY_PREFIX.length)] = parseRecord(text);
    } catch (error) {
      onReadError(error);
      await storage.setItem(`backup:${key}:${Date.now()}`, text);
      await storage.removeItem(key);
    }
  }

  const keys = await storage.getAllKeys();
  await Promise.all(
    keys.filter((key) => key.startsWith(RECORD_KEY_PREFIX)).map(loadRecord),
  );
  return records;
}
