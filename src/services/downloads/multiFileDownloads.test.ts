import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  createDownloadRequest,
  createRemoteFile,
  serveRequests,
  waitUntilIdle,
} from '../../../dev/testing/downloads';

function createPack(version, fileNames) {
  const files = fileNames.map(createRemoteFile);
  return createDownloadRequest('pack', { version, files });
}

const oldPack = createPack('1', ['shared', 'old']);
const newPack = createPack('2', ['shared', 'new']);
const [, oldFile] = oldPack.files;
const [, newFile] = newPack.files;

let adapters;
let downloads;

async function download(pack) {
  downloads.enqueue([pack]);
  await waitUntilIdle(downloads);
}

function getCompletedVersion() {
  return downloads.store.getState().records.pack?.completed?.request.version;
}

beforeEach(() => {
  const testServices = createTestServices();
  ({ adapters } = testServices);
  ({ downloads } = testServices.services);
  serveRequests(adapters.fileSystem, [oldPack, newPack]);
});

describe('a download of many files', () => {
  it('writes its storage entry only when it is queued, started and completed', async () => {
    const pack = createPack(
      '1',
      Array.from({ length: 286 }, (_, index) => `verse-${index}`),
    );
    serveRequests(adapters.fileSystem, [pack]);
    const setItem = jest.spyOn(adapters.storage, 'setItem');

    await download(pack);

    const writes = setItem.mock.calls.filter(
      ([key]) => key === 'download:pack',
    );
    expect(adapters.fileSystem.files.size).toBe(286);
    expect(writes).toHaveLength(3);
  });

  it('does not read the files of the earlier downloads', async () => {
    const getUrl = jest.fn(() => oldFile.url);
    const watchedFile = Object.defineProperty({ ...oldFile }, 'url', {
      get: getUrl,
    });
    await download(createDownloadRequest('earlier', { files: [watchedFile] }));
    getUrl.mockClear();

    await download(newPack);

    expect(getUrl).not.toHaveBeenCalled();
  });

  it('fetches a repeated URL once', async () => {
    await download(createPack('1', ['shared', 'shared']));

    expect(adapters.fileSystem.requestedUrls).toHaveLength(1);
  });

  it('fetches only the missing file on a retry', async () => {
    adapters.fileSystem.serve(oldFile.url, { statusCode: 404 });
    await download(oldPack);
    serveRequests(adapters.fileSystem, [oldPack]);
    adapters.fileSystem.requestedUrls.length = 0;

    await download(oldPack);

    expect(adapters.fileSystem.requestedUrls).toEqual([
      expect.stringContaining(oldFile.url),
    ]);
  });

  it('reads a JSON file that was served with a charset', async () => {
    const file = {
      url: '/a.json?v=1',
      mimeType: 'application/json',
      sizeBytes: 4,
    };
    adapters.fileSystem.serve(file.url, {
      contentType: 'application/json; charset=utf-8',
      text: '"é"',
    });

    await download(createDownloadRequest('pack', { files: [file] }));

    expect(await downloads.readText(file.url)).toBe('"é"');
  });
});

describe('an update', () => {
  beforeEach(() => download(oldPack));

  it('replaces the files that changed', async () => {
    await download(newPack);

    expect(getCompletedVersion()).toBe('2');
    expect(downloads.getLocalUri(oldFile.url)).toBeNull();
    expect(adapters.fileSystem.requestedUrls).toHaveLength(3);
  });

  it('leaves the old version readable when it fails', async () => {
    adapters.fileSystem.serve(newFile.url, { statusCode: 503 });

    await download(newPack);

    expect(getCompletedVersion()).toBe('1');
    expect(downloads.getLocalUri(oldFile.url)).not.toBeNull();
  });

  it('leaves the old version readable when the process dies', async () => {
    adapters.fileSystem.serve(newFile.url, { outcome: 'stall' });
    await download(newPack);

    const { fileSystem, storage } = adapters;
    const restarted = createTestServices({ adapters: { fileSystem, storage } });
    ({ downloads } = restarted.services);
    await downloads.ready;

    expect(getCompletedVersion()).toBe('1');
    expect(downloads.getLocalUri(oldFile.url)).not.toBeNull();
  });

  it('leaves the old version readable when it is cancelled', async () => {
    adapters.fileSystem.serve(newFile.url, { outcome: 'stall' });
    await download(newPack);

    downloads.cancel(['pack']);
    await waitUntilIdle(downloads);

    expect(getCompletedVersion()).toBe('1');
    expect(adapters.fileSystem.files.size).toBe(2);
  });
});
