import { createDeferred } from '../../../dev/testing/createDeferred';
import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  createDownloadRequest,
  serveRequests,
  waitUntilIdle,
} from '../../../dev/testing/downloads';
import {
  getDownloadPercent,
  getDownloadState,
} from '../../domain/downloads/downloadState';

const [first, second, third] = ['1', '2', '3'].map((id) =>
  createDownloadRequest(id),
);
const firstUrl = first.files[0].url;
const PARTIAL_RESPONSE = { contentType: 'audio/mpeg', sizeBytes: 400_000 };
const STALLED_RESPONSE = { ...PARTIAL_RESPONSE, outcome: 'stall' };

let downloads;
let device;
let fileSystem;
let storage;

async function launchDownloads(options = {}) {
  const testServices = createTestServices(options);
  ({ device } = testServices);
  ({ downloads } = testServices.services);
  ({ fileSystem, storage } = testServices.adapters);
  await waitUntilIdle(downloads);
}

function restartDownloads() {
  return launchDownloads({ adapters: { fileSystem, storage } });
}

async function runCommand(command, argument) {
  downloads[command](argument);
  await waitUntilIdle(downloads);
}

async function setDeviceState(state) {
  device.setState(state);
  await waitUntilIdle(downloads);
}

function getState(...requests) {
  const { records, blockers } = downloads.store.getState();
  return getDownloadState(requests, records, blockers);
}

beforeEach(async () => {
  await launchDownloads();
  serveRequests(fileSystem, [first, second, third]);
});

describe('queue', () => {
  it('stores a file under the extension of its type', async () => {
    await runCommand('enqueue', [first]);

    expect(downloads.getLocalUri(firstUrl)).toMatch(
      /^file:\/\/\/documents\/downloads\/files\/[\w-]+\.mp3$/,
    );
  });

  it('runs one download at a time', async () => {
    fileSystem.serve(firstUrl, STALLED_RESPONSE);

    await runCommand('enqueue', [first, second]);

    expect(getState(first).status).toBe('active');
    expect(getState(second).status).toBe('queued');
  });

  it('reports the progress of a series', async () => {
    fileSystem.serve(second.files[0].url, STALLED_RESPONSE);

    await runCommand('enqueue', [first, second]);

    const { records, progress } = downloads.store.getState();
    expect(getDownloadPercent([first, second], records, progress)).toBe(70);
  });

  it('gives no local file while it is being written', async () => {
    fileSystem.serve(firstUrl, STALLED_RESPONSE);

    await runCommand('enqueue', [first]);

    expect(downloads.getLocalUri(firstUrl)).toBeNull();
  });

  it('fetches a file once when it is requested twice', async () => {
    downloads.enqueue([first]);
    await runCommand('enqueue', [first]);

    expect(fileSystem.requestedUrls).toHaveLength(1);
  });

  it('keeps no file of a cancelled download', async () => {
    fileSystem.serve(firstUrl, STALLED_RESPONSE);
    await runCommand('enqueue', [first]);

    await runCommand('cancel', [first.id]);

    expect(getState(first).status).toBe('none');
    expect(fileSystem.files.size).toBe(0);
  });

  it('starts the next download after a cancellation', async () => {
    fileSystem.serve(firstUrl, STALLED_RESPONSE);
    await runCommand('enqueue', [first, second]);

    await runCommand('cancel', [first.id]);

    expect(getState(second).status).toBe('downloaded');
  });

  it('deletes the file of a removed download', async () => {
    await runCommand('enqueue', [first]);

    await runCommand('remove', [first.id]);

    expect(fileSystem.files.size).toBe(0);
  });

  it('keeps a file that another download uses', async () => {
    await runCommand('enqueue', [first, { ...second, files: first.files }]);

    await runCommand('remove', [first.id]);

    expect(downloads.getLocalUri(firstUrl)).not.toBeNull();
  });
});

describe('failures', () => {
  describe.each([
    ['wrongType', { contentType: 'text/html', sizeBytes: 1_000_000 }],
    ['wrongSize', PARTIAL_RESPONSE],
    ['notFound', { statusCode: 404 }],
    ['server', { statusCode: 503 }],
  ])('%s', (failure, response) => {
    beforeEach(async () => {
      fileSystem.serve(firstUrl, response);
      await runCommand('enqueue', [first]);
    });

    it('fails and keeps no file', () => {
      expect(getState(first)).toMatchObject({ status: 'failed', failure });
      expect(fileSystem.files.size).toBe(0);
    });

    it('can be retried', async () => {
      serveRequests(fileSystem, [first]);

      await runCommand('enqueue', [first]);

      expect(getState(first).status).toBe('downloaded');
    });
  });

  it('does not start a transfer that exceeds the free space', async () => {
    fileSystem.capacityBytes = 999_999;

    await runCommand('enqueue', [first]);

    expect(getState(first).failure).toBe('diskFull');
    expect(fileSystem.requestedUrls).toEqual([]);
  });

  it('reports a disk that fills up during the transfer', async () => {
    const { download } = fileSystem;
    fileSystem.download = (options) => {
      fileSystem.capacityBytes = 400_000;
      return download(options);
    };

    await runCommand('enqueue', [first]);

    expect(getState(first).failure).toBe('diskFull');
  });

  it('stores the other episodes of a series when one answers 404', async () => {
    fileSystem.serve(second.files[0].url, { statusCode: 404 });

    await runCommand('enqueue', [first, second, third]);

    expect(getState(first, third).status).toBe('downloaded');
    expect(getState(first, second, third)).toEqual({
      status: 'failed',
      failure: 'notFound',
      failedCount: 1,
    });
  });
});

describe('connection', () => {
  it('waits offline, then starts', async () => {
    await setDeviceState({ isOnline: false });
    await runCommand('enqueue', [first]);
    expect(getState(first).status).toBe('waitingForNetwork');

    await setDeviceState({ isOnline: true });

    expect(getState(first).status).toBe('downloaded');
  });

  it('suspends a transfer when Wi-Fi is required and lost', async () => {
    await setDeviceState({ isUnmetered: true });
    downloads.settingsStore.setState({ mobileDataPolicy: 'never' });
    fileSystem.serve(firstUrl, STALLED_RESPONSE);
    await runCommand('enqueue', [first]);

    await setDeviceState({ isUnmetered: false });

    expect(getState(first).status).toBe('waitingForWifi');
    expect(fileSystem.files.size).toBe(0);
  });

  it('retries a network failure on reconnection', async () => {
    fileSystem.serve(firstUrl, { outcome: 'disconnect' });
    await runCommand('enqueue', [first]);
    await setDeviceState({ isOnline: false });
    serveRequests(fileSystem, [first]);

    await setDeviceState({ isOnline: true });

    expect(getState(first).status).toBe('downloaded');
  });
});

describe('restart', () => {
  it('continues with the active download and the queued ones', async () => {
    fileSystem.serve(firstUrl, STALLED_RESPONSE);
    await runCommand('enqueue', [first, second]);
    serveRequests(fileSystem, [first]);

    await restartDownloads();

    expect(getState(first, second).status).toBe('downloaded');
    expect(fileSystem.files.size).toBe(2);
  });

  it('finds the last record when the storage is slower on an earlier write', async () => {
    const { setItem } = storage;
    const slowWrite = createDeferred();
    storage.setItem = async (key, text) => {
      if (text.includes('"active"')) await slowWrite.promise;
      await setItem(key, text);
    };
    await runCommand('enqueue', [first]);

    slowWrite.resolve();
    await waitUntilIdle(downloads);

    expect(
      JSON.parse(await storage.getItem('download:1')).record,
    ).toHaveProperty('completed');
  });

  it('finds a file after the documents directory has moved', async () => {
    await runCommand('enqueue', [first]);
    fileSystem.documentsDirectory = '/moved';

    await restartDownloads();

    expect(downloads.getLocalUri(firstUrl)).toMatch(/^file:\/\/\/moved\//);
  });

  it('keeps a download with its episode after a reordering', async () => {
    await runCommand('enqueue', [{ ...first, order: 1 }]);

    await restartDownloads();

    expect(getState({ ...first, order: 2 }).status).toBe('downloaded');
    expect(getState({ ...second, order: 1 }).status).toBe('none');
  });

  it('reports a download whose file has disappeared', async () => {
    await runCommand('enqueue', [first]);
    fileSystem.files.clear();

    await restartDownloads();

    expect(getState(first).failure).toBe('missingFiles');
  });
});
