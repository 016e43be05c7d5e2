import { beforeEach, expect, it } from 'vitest';
import {
  createEditorClient,
  createMediaRow,
} from '../../../test/editorClient.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { getContentId } from '../content/ledger.js';
import { arabicFeature } from './feature.js';
import type { ArabicContent } from './schemas.js';

const server = setUpTestServer();

beforeEach(() => arabicFeature.loadContent?.(server));

async function getContent(): Promise<ArabicContent> {
  return (await server.request.get('/arabic').expect(200)).body;
}

it('lists the 28 letters in alphabetical order', async () => {
  const { letters } = await getContent();

  expect(letters.map(({ textAr }) => textAr).join('')).toBe(
    'ابتثجحخدذرزسشصضطظعغفقكلمنهوي',
  );
});

it('loads 8 lists of 15 words or more', async () => {
  const { lists } = await getContent();

  expect(lists.filter(({ words }) => words.length >= 15)).toHaveLength(8);
});

it('serves the audio of a letter', async () => {
  const editor = await createEditorClient(server);
  const audio = await createMediaRow(server, 'audio');

  await editor.update(
    `/staff/arabic-letters/${getContentId('arabicLetter', 'alif')}`,
    { audioId: audio.id },
  );

  const { letters } = await getContent();
  expect(letters[0]?.audioUrl).toBe(`/media/${audio.id}/file`);
});

it('appends a new word, with its audio, to its list', async () => {
  const editor = await createEditorClient(server);
  const audio = await createMediaRow(server, 'audio');

  await editor.create('/staff/vocabulary-words', {
    listId: getContentId('vocabularyList', 'greetings'),
    textAr: 'سَلَام',
    transliteration: 'salām',
    meaningFr: 'Paix',
    audioId: audio.id,
  });

  expect((await getContent()).lists[0]?.words.at(-1)).toMatchObject({
    kind: 'word',
    meaningFr: 'Paix',
    audioUrl: `/media/${audio.id}/file`,
  });
});
