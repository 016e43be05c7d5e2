import { eq } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import { createRecording } from '../../../test/recordings.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { divineNamesFeature } from '../divineNames/feature.js';
import { divineNames } from '../divineNames/tables.js';
import { glossaryFeature } from '../glossary/feature.js';
import { invocationsFeature } from '../invocations/feature.js';
import { invocations } from '../invocations/tables.js';
import { loadQuran } from '../quran/feature.js';
import { verses } from '../quran/tables.js';

const server = setUpTestServer({ keepsData: true });

async function getPack(id) {
  server.clearCache();
  return (await server.request.get(`/packs/${id}`).expect(200)).body;
}

async function attachNewRecording(table, condition?) {
  const { id } = await createRecording(server);
  await server.db.update(table).set({ audioId: id }).where(condition);
}

beforeAll(async () => {
  await loadQuran(server);
  await invocationsFeature.loadContent(server);
  await divineNamesFeature.loadContent(server);
  await glossaryFeature.loadContent(server);
  await attachNewRecording(verses, eq(verses.surah, 1));
  await attachNewRecording(invocations);
  await attachNewRecording(divineNames);
});

it.each([
  ['quran_text', 114, 0],
  ['quran_audio_surah_1', 1, 1],
  ['quran_audio_surah_114', 1, 0],
  ['invocations', 1, 1],
  ['names', 1, 1],
  ['glossary', 1, 0],
])(
  '%s lists %i text and %i audio files, each served with its declared size and type',
  async (id, textFileCount, audioFileCount) => {
    const { textFiles, audioFiles, sizeBytes } = await getPack(id);

    let receivedBytes = 0;
    for (const file of [...textFiles, ...audioFiles]) {
      const response = await fetch(server.url + file.url);
      const { byteLength } = await response.arrayBuffer();
      expect(response.headers.get('content-type')).toContain(file.mimeType);
      expect(byteLength).toBe(file.sizeBytes);
      receivedBytes += byteLength;
    }
    expect(textFiles).toHaveLength(textFileCount);
    expect(audioFiles).toHaveLength(audioFileCount);
    expect(sizeBytes).toBe(receivedBytes);
  },
);

it.each(['quran', 'quran_audio_surah_0', 'quran_audio_surah_115'])(
  'has no pack %s',
  async (id) => {
    await server.request.get(`/packs/${id}`).expect(404);
  },
);

it('keeps the audio version when only the text changes', async () => {
  const previous = await getPack('names');

  await server.db.update(divineNames).set({ explanation: 'Texte corrigé.' });

  const pack = await getPack('names');
  expect(pack.version).not.toBe(previous.version);
  expect(pack.audioVersion).toBe(previous.audioVersion);
});

it('changes the audio version when a recording is replaced', async () => {
  const previous = await getPack('names');

  await attachNewRecording(divineNames);

  expect((await getPack('names')).audioVersion).not.toBe(previous.audioVersion);
});

it('changes only the file of the surah whose text changed', async () => {
  const previous = await getPack('quran_text');

  await server.db
    .update(verses)
    .set({ textFr: 'Texte corrigé.' })
    .where(eq(verses.surah, 114));

  const pack = await getPack('quran_text');
  expect(pack.version).not.toBe(previous.version);
  expect(pack.textFiles.slice(0, 113)).toEqual(
    previous.textFiles.slice(0, 113),
  );
});
