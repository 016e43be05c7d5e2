import {
  createDownloadRequest,
  createRemoteFile,
  serveRequests,
} from '../../../dev/testing/downloads';
import {
  flushPromises,
  launchServices,
} from '../../../dev/testing/launchServices';
import { RANGE_BYTES } from './fetchFile';

const file = { ...createRemoteFile('large'), sizeBytes: 2.5 * RANGE_BYTES };
const request = createDownloadRequest('large', { files: [file] });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts a download whose transfers after the first range end with `outcome`. */
async function interruptDownload(outcome) {
  const phone = await launchServices();
  const { fileSystem } = phone.adapters;
  serveRequests(fileSystem, [request]);
  const { append } = fileSystem;
  jest.spyOn(fileSystem, 'append').mockImplementationOnce((...paths) => {
    fileSystem.serve(file.url, { outcome });
    return append(...paths);
  });
  phone.services.downloads.enqueue([request]);
  await flushPromises();
  fileSystem.requestedRanges.length = 0;
  return { ...phone, fileSystem, downloads: phone.services.downloads };
}

const listSizes = ({ files }) =>
  [...files.values()].map(({ sizeBytes }) => sizeBytes);
const listStarts = ({ requestedRanges }) =>
  requestedRanges.map(({ start }) => start);

it('continues by itself after a cut that the system does not report', async () => {
  const { fileSystem, downloads } = await interruptDownload('disconnect');
  serveRequests(fileSystem, [request]);

  await jest.advanceTimersByTimeAsync(1000);

  expect(downloads.getLocalUri(file.url)).not.toBeNull();
  expect(listSizes(fileSystem)).toEqual([file.sizeBytes]);
});

it('reports a full disk when a received range cannot be appended', async () => {
  const { fileSystem, downloads } = await interruptDownload('disconnect');
  serveRequests(fileSystem, [request]);
  fileSystem.capacityBytes = 2.5 * RANGE_BYTES;

  await jest.advanceTimersByTimeAsync(1000);

  expect(downloads.store.getState().records.large.pending.failure).toBe(
    'diskFull',
  );
});

it('fails after three retries', async () => {
  const { fileSystem, downloads } = await interruptDownload('disconnect');

  await jest.advanceTimersByTimeAsync(60_000);

  expect(fileSystem.requestedRanges).toHaveLength(3);
  expect(downloads.store.getState().records.large.pending.failure).toBe(
    'network',
  );
});

it('keeps the received ranges while it is offline', async () => {
  const { device, fileSystem } = await interruptDownload('stall');
  device.setState({ isOnline: false });
  await flushPromises();
  serveRequests(fileSystem, [request]);

  device.setState({ isOnline: true });
  await flushPromises();

  expect(listStarts(fileSystem)).toEqual([RANGE_BYTES, 2 * RANGE_BYTES]);
});

it('keeps the received ranges when the process dies', async () => {
  const { adapters, fileSystem } = await interruptDownload('stall');
  serveRequests(fileSystem, [request]);

  await launchServices({ adapters: { fileSystem, storage: adapters.storage } });
  await flushPromises();

  expect(listStarts(fileSystem)).toEqual([RANGE_BYTES, 2 * RANGE_BYTES]);
  expect(listSizes(fileSystem)).toEqual([file.sizeBytes]);
});

it('deletes the received ranges when it is cancelled', async () => {
  const { fileSystem, downloads } = await interruptDownload('stall');

  downloads.cancel([request.id]);
  await flushPromises();

  expect(listSizes(fileSystem)).toEqual([]);
});

it('accepts the whole file from a server that ignores the range', async () => {
  const { fileSystem } = await interruptDownload('disconnect');
  const { mimeType: contentType, sizeBytes } = file;
  fileSystem.serve(file.url, { contentType, sizeBytes, ignoresRange: true });

  await jest.advanceTimersByTimeAsync(1000);

  expect(listSizes(fileSystem)).toEqual([file.sizeBytes]);
});
