import { mkdir, mkdtemp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { isNotNull } from 'drizzle-orm';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { getFixturePath } from '../../../test/recordings.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { divineNamesFeature } from '../divineNames/feature.js';
import { loadQuran } from '../quran/feature.js';
import { verses } from '../quran/tables.js';
import { AUDIO_COLLECTIONS } from './collections.js';
import { formatReport } from './formatReport.js';
import { importAudio } from './importAudio.js';

const server = setUpTestServer({ keepsData: true });
const MP3 = await readFile(getFixturePath('audio.mp3'));
const M4A = await readFile(getFixturePath('audio.m4a'));

async function importFiles(files, collection = 'quran', onProgress = () => {}) {
  const directory = await mkdtemp(
    path.join(server.config.mediaDirectory, 'source-'),
  );
  for (const [name, content] of Object.entries(files)) {
    const filePath = path.join(directory, name);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
  return importAudio(
    server,
    AUDIO_COLLECTIONS[collection],
    directory,
    onProgress,
  );
}

async function getAudioUrl(surah, number) {
  server.clearCache();
  const { body } = await server.request.get(`/quran/surahs/${surah}`);
  return body.verses[number - 1].audioUrl;
}

beforeAll(async () => {
  await loadQuran(server);
  await divineNamesFeature.loadContent(server);
});

beforeEach(async () => {
  await server.db
    .update(verses)
    .set({ audioId: null })
    .where(isNotNull(verses.audioId));
});

it.each([
  ['002255.mp3', 2, 255],
  ['002/002255.MP3', 2, 255],
  ['002/255.mp3', 2, 255],
  ['262.mp3', 2, 255],
  ['0262.mp3', 2, 255],
  ['6236.mp3', 114, 6],
])('attaches %s to %i:%i', async (name, surah, number) => {
  await importFiles({ [name]: MP3 });

  const response = await server.request.get(await getAudioUrl(surah, number));
  expect(response.body).toEqual(MP3);
});

it('gives a surah the recording of 1:1 as its basmala, also in its pack', async () => {
  await importFiles({ '001001.mp3': MP3, '002001.mp3': MP3 });
  const audioUrl = await getAudioUrl(1, 1);

  const surah = await server.request.get('/quran/surahs/2');
  const pack = await server.request.get('/packs/quran_audio_surah_2');

  expect(surah.body.basmalaAudioUrl).toBe(audioUrl);
  expect(pack.body.audioFiles).toMatchObject([{ url: audioUrl }, {}]);
});

it('skips basmala, hidden and non-audio files without a warning', async () => {
  const report = await importFiles({
    '002000.mp3': MP3,
    '002001.mp3': MP3,
    '._002001.mp3': 'metadata',
    'licence.txt': 'text',
  });

  expect(report).toMatchObject({
    importedCount: 1,
    unreadablePaths: [],
    unrecognizedPaths: [],
  });
});

it('reports missing, unreadable and unrecognized files, and imports the rest', async () => {
  const report = await importFiles({
    '001002.mp3': MP3,
    '001003.mp3': '<html>404</html>',
    '001004.mp3': '',
    '001008.mp3': MP3,
  });

  expect(formatReport(report).split('\n')).toEqual([
    'Imported 1, unchanged 0, missing 6233, unreadable 2.',
    expect.stringMatching(/^No file for: 1:1, 1:5-7, 2:1-286, 3:1-200/),
    'Not readable audio: 001003.mp3',
    'Not readable audio: 001004.mp3',
    'Unrecognized name: 001008.mp3',
  ]);
});

it('reports its progress up to the last file', async () => {
  const files = Array.from({ length: 30 }, (_, index) => [
    `${200 + index}.mp3`,
    MP3,
  ]);
  const progress = [];

  await importFiles(Object.fromEntries(files), 'quran', (...counts) =>
    progress.push(counts),
  );

  expect(progress).toEqual([
    [24, 30],
    [30, 30],
  ]);
});

it('keeps the URL of an unchanged file on a second run', async () => {
  await importFiles({ '001001.mp3': MP3 });
  const previousUrl = await getAudioUrl(1, 1);

  const report = await importFiles({ '001001.mp3': MP3 });

  expect(report).toMatchObject({ importedCount: 0, unchangedCount: 1 });
  expect(await getAudioUrl(1, 1)).toBe(previousUrl);
});

it('deletes the recording that it replaces', async () => {
  await importFiles({ '001001.mp3': MP3 });
  const previousUrl = await getAudioUrl(1, 1);

  await importFiles({ '001001.m4a': M4A });
  await server.runJobs();

  await server.request.get(previousUrl).expect(404);
  await server.request.get(await getAudioUrl(1, 1)).expect(200);
});

it('keeps a recording whose replacement is unreadable', async () => {
  await importFiles({ '001001.mp3': MP3 });
  const previousUrl = await getAudioUrl(1, 1);

  await importFiles({ '001001.mp3': 'text' });

  expect(await getAudioUrl(1, 1)).toBe(previousUrl);
});

it.each([
  [{ '001.mp3': MP3, '114.mp3': MP3 }, 'may be whole surahs'],
  [{ '002255.mp3': MP3, '262.mp3': MP3 }, 'are both the audio of 2:255'],
  [{ 'recitation.mp3': MP3 }, 'has an expected name'],
])('refuses an ambiguous directory (%#)', async (files, expectedMessage) => {
  await expect(importFiles(files)).rejects.toThrow(expectedMessage);
});

it('attaches the names by the number that starts the file name', async () => {
  await importFiles({ '01 - Premier.mp3': MP3, '99.mp3': MP3 }, 'names');

  const { body } = await server.request.get('/divine-names');
  expect(
    body.items.filter((name) => name.audioUrl).map((name) => name.number),
  ).toEqual([1, 99]);
});
