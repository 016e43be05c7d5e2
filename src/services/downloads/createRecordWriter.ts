import pLimit from 'p-limit';
import {
  listRecordFiles,
  type DownloadRecord,
  type RemoteFile,
} from '../../domain/downloads/download';
import type { DownloadsStore } from '../../store/downloadsStore';
import type { CoreServices } from '../createCoreServices';
import type { FileRepository } from './fileRepository';
import { saveRecord } from './recordStorage';

/** `update` receives `{}` for a new download, and returns `{}` to delete one. */
export type RecordWriter = (
  ids: string[],
  update: (record: DownloadRecord, index: number) => DownloadRecord,
) => void;

function listDroppedFiles(
  previous: DownloadRecord,
  record: DownloadRecord,
): RemoteFile[] {
  const keptUrls = new Set(listRecordFiles(record).map(({ url }) => url));
  return listRecordFiles(previous).filter(({ url }) => !keptUrls.has(url));
}

/** Changes records in the store at once, then in storage, then removes the files that they dropped. */
export function createRecordWriter(
  { adapters, storeContext, reportError }: CoreServices,
  store: DownloadsStore,
  repository: FileRepository,
): RecordWriter {
  // Android's storage may apply two concurrent writes of one key in either order.
  const runInOrder = pLimit(1);

  return (ids, update) => {
    const records = { ...store.getState().records };
    const writes: Promise<void>[] = [];
    const droppedFiles: RemoteFile[] = [];
    ids.forEach((id, index) => {
      const previous = records[id] ?? {};
      const updated = update(previous, index);
      const record = updated.completed || updated.pending ? updated : undefined;
      if (JSON.stringify(record) === JSON.stringify(records[id])) return;
      if (record) records[id] = record;
      else delete records[id];
      droppedFiles.push(...listDroppedFiles(previous, updated));
      writes.push(runInOrder(() => saveRecord(adapters.storage, id, record)));
    });
    if (writes.length === 0) return;

    store.setState({ records });
    Promise.all(writes)
      .catch(storeContext.onWriteError)
      .then(() => repository.removeUnreferencedFiles(droppedFiles))
      .catch(reportError);
  };
}
