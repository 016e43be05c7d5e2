import {
  createDownloadRequest,
  serveRequests,
  waitUntilIdle,
} from '../../../dev/testing/downloads';
import { launchServices } from '../../../dev/testing/launchServices';
import { getDownloadState } from '../../domain/downloads/downloadState';
import { listBackupKeys } from '../../store/backups';

const [first, second] = ['1', '2'].map((id) => createDownloadRequest(id));

let downloads;
let fileSystem;
let storage;

async function launchDownloads(adapters) {
  const testServices = await launchServices({ adapters });
  ({ downloads } = testServices.services);
  ({ fileSystem, storage } = testServices.adapters);
  await waitUntilIdle(downloads);
}

function restartDownloads() {
  return launchDownloads({ fileSystem, storage });
}

function getState(request) {
  const { records, blockers } = downloads.store.getState();
  return getDownloadState([request], records, blockers);
}

function serializeRecord(request) {
  return JSON.stringify({ version: 1, record: { completed: { request } } });
}

beforeEach(async () => {
  await launchDownloads({});
  serveRequests(fileSystem, [first, second]);
  downloads.enqueue([first, second]);
  await waitUntilIdle(downloads);
});

describe.each([
  ['is truncated', '{"version":1'],
  ['has a newer format', '{"version":3,"record":{}}'],
  ['has no group', serializeRecord({ ...first, group: null })],
  ['has a null file', serializeRecord({ ...first, files: [null] })],
])('a record that %s', (_, text) => {
  beforeEach(async () => {
    await storage.setItem('download:1', text);
    await restartDownloads();
  });

  it('moves to a backup key', async () => {
    const [backupKey] = await listBackupKeys(storage, 'download:1');

    expect(await storage.getItem(backupKey)).toBe(text);
    expect(await storage.getItem('download:1')).toBeNull();
  });

  it('leaves the other downloads readable', () => {
    expect(getState(second).status).toBe('downloaded');
  });

  it('keeps its file at later launches', async () => {
    await restartDownloads();

    expect(downloads.getLocalUri(first.files[0].url)).not.toBeNull();
  });

  it('does not stop the removal of another download', async () => {
    downloads.remove([second.id]);
    await waitUntilIdle(downloads);

    expect(fileSystem.files.size).toBe(1);
  });

  it('loses its file and its backup when everything is removed', async () => {
    downloads.removeAll();
    await waitUntilIdle(downloads);

    expect(fileSystem.files.size).toBe(0);
    expect(await listBackupKeys(storage, 'download:')).toEqual([]);
  });
});

it.each(['getItem', 'getAllKeys'])(
  'deletes no file when storage.%s fails',
  async (method) => {
    const rejectRead = () => Promise.reject(new Error('Storage is locked'));
    await launchDownloads({
      fileSystem,
      storage: { ...storage, [method]: rejectRead },
    });

    downloads.cancel(['3']);
    await waitUntilIdle(downloads);

    expect(fileSystem.files.size).toBe(2);
  },
);

it('offers a retry for a file that was truncated on disk', async () => {
  const [firstFile] = fileSystem.files.values();
  firstFile.sizeBytes = 400_000;

  await restartDownloads();

  expect(getState(first).failure).toBe('missingFiles');
});
