import { createMemoryFileSystem } from '../../../dev/memory/createMemoryFileSystem';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { IMAGE_CACHE_MAX_BYTES } from './createImageCache';

const PATH = '/media/1/large.webp';
const OTHER_PATH = '/media/2/large.webp';
const IMAGE = { contentType: 'image/webp', sizeBytes: 1000 };

let fileSystem;

function launchApp() {
  return createTestServices({ adapters: { fileSystem } }).services.imageCache;
}

function listImagePaths() {
  return [...fileSystem.files.keys()].filter((path) => path.includes('images'));
}

beforeEach(() => {
  jest.useFakeTimers();
  fileSystem = createMemoryFileSystem();
  fileSystem.serve(PATH, IMAGE);
});

it('serves an image from its file after a restart', async () => {
  const uri = await launchApp().loadUri(PATH);

  expect(await launchApp().loadUri(PATH)).toBe(uri);
  expect(fileSystem.requestedUrls).toHaveLength(1);
});

it('follows the documents directory when it moves', async () => {
  await launchApp().loadUri(PATH);
  fileSystem.documentsDirectory = '/moved';

  expect(await launchApp().loadUri(PATH)).toMatch(/^file:\/\/\/moved\//);
});

it.each([
  ['a 404', { statusCode: 404 }],
  ['a captive portal’s page', { contentType: 'text/html', text: '<html>' }],
  ['an interrupted transfer', { ...IMAGE, outcome: 'disconnect' }],
])('keeps no file after %s', async (_, response) => {
  fileSystem.serve(PATH, response);

  await expect(launchApp().loadUri(PATH)).rejects.toThrow();

  expect(listImagePaths()).toEqual([]);
});

it('deletes the oldest images above the size limit at launch', async () => {
  fileSystem.serve(OTHER_PATH, { ...IMAGE, sizeBytes: IMAGE_CACHE_MAX_BYTES });
  const firstRun = launchApp();
  await firstRun.loadUri(PATH);
  jest.setSystemTime(Date.now() + 1000);
  await firstRun.loadUri(OTHER_PATH);

  await launchApp().loadUri(OTHER_PATH);

  expect(listImagePaths()).toEqual([expect.stringContaining('media-2')]);
});

it('downloads a removed image again', async () => {
  const imageCache = launchApp();
  await imageCache.loadUri(PATH);

  await imageCache.remove(PATH);
  await imageCache.loadUri(PATH);

  expect(fileSystem.requestedUrls).toHaveLength(2);
});
