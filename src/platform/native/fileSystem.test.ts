import { NativeModules } from 'react-native';

const downloadFile = jest.fn();

// react-native-fs reads its native module when it is imported.
NativeModules.RNFSManager = {
  RNFSDocumentDirectoryPath: '/documents',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  mkdir: async () => undefined,
  exists: async () => false,
  downloadFile,
};
const { createNativeFileSystem } = jest.requireActual('./fileSystem');

function download(options = {}) {
  return createNativeFileSystem().download({
    url: 'https://api.oulfa.test/a',
    path: 'downloads/a',
    ...options,
  });
}

it('gives the native transfer an idle timeout of 15 seconds', async () => {
  downloadFile.mockResolvedValue({ statusCode: 200, bytesWritten: 1 });

  await download();

  expect(downloadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({ connectionTimeout: 15_000, readTimeout: 15_000 }),
  );
});

it('rejects when the native transfer times out', async () => {
  downloadFile.mockRejectedValue(new Error('Read timed out'));

  await expect(download()).rejects.toThrow('Read timed out');
});

it('asks for a range in a header', async () => {
  downloadFile.mockResolvedValue({ statusCode: 206, bytesWritten: 10 });

  await download({ range: { start: 10, end: 19 } });

  expect(downloadFile).toHaveBeenLastCalledWith(
    expect.objectContaining({ headers: { Range: 'bytes=10-19' } }),
  );
});
