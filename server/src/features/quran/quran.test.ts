import { beforeAll, describe, expect, it } from 'vitest';
import { createTranslationLines } from '../../../test/quran.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { invocationsFeature } from '../invocations/feature.js';
import { loadQuran } from './feature.js';
import { parseTranslation } from './parseTranslation.js';
import { createPassageReader } from './queries.js';
import { listVerses } from './quranText.js';
import { replaceTranslation } from './replaceTranslation.js';
import { surahs, verses } from './tables.js';

const server = setUpTestServer({ keepsData: true });

async function getSurah(number) {
  return (await server.request.get(`/quran/surahs/${number}`).expect(200)).body;
}

async function getSummaries() {
  return (await server.request.get('/quran/surahs').expect(200)).body.items;
}

beforeAll(() => loadQuran(server));

describe('the bundled text', () => {
  it('lists 114 surahs that hold 6,236 verses', async () => {
    const summaries = await getSummaries();

    expect(summaries).toHaveLength(114);
    expect(summaries.reduce((sum, item) => sum + item.verseCount, 0)).toBe(
      6236,
    );
  });

  it('serves the verses of a surah unchanged and in order', async () => {
    const { verses } = await getSurah(2);

    expect(verses).toEqual(
      listVerses(2).map(({ number, textAr, textFr }) => ({
        number,
        textAr,
        textFr,
        transliteration: expect.stringMatching(/\w/),
        audioUrl: null,
      })),
    );
  });

  it('gives the basmala as a header, apart from the first verse', async () => {
    const { basmala, verses } = await getSurah(2);

    expect(basmala).toBe(listVerses(1)[0].textAr);
    expect(verses[0].textAr).not.toContain(basmala);
  });

  it.each([1, 9])('gives surah %i no basmala header', async (number) => {
    expect((await getSurah(number)).basmala).toBeNull();
  });

  it('is corrected by the next content load', async () => {
    await server.db
      .update(verses)
      .set({ textFr: 'Ancien', transliteration: '' });
    await server.db.update(surahs).set({ transliteration: 'Ancien' });

    await loadQuran(server);

    server.clearCache();
    const surah = await getSurah(112);
    expect(surah.transliteration).toBe('Al-Ikhlas');
    expect(surah.verses[0]).toMatchObject({
      textFr: listVerses(112)[0].textFr,
      transliteration: 'Qul huwa llāhu aḥad',
    });
  });

  it.each(['0', '115', '1.5', 'deux'])('has no surah %s', async (number) => {
    await server.request.get(`/quran/surahs/${number}`).expect(404);
  });
});

describe('an imported translation', () => {
  let previousTextUrl;

  beforeAll(async () => {
    previousTextUrl = (await getSummaries())[1].textUrl;
    const translation = parseTranslation(createTranslationLines().join('\n'));
    await replaceTranslation(server.db, translation, 'Traducteur');
  });

  it('replaces the French and its credit', async () => {
    const { verses, translator } = await getSurah(2);

    expect(verses[254].textFr).toBe('Verset 255 traduit.');
    expect(translator).toBe('Traducteur');
  });

  it('gives the pack file a new URL', async () => {
    expect((await getSummaries())[1].textUrl).not.toBe(previousTextUrl);
  });

  it('is quoted with its own punctuation', async () => {
    const getPassage = await createPassageReader(server.db, ['112:1-2']);

    expect(getPassage('112:1-2').textFr).toBe(
      'Verset 1 traduit. Verset 2 traduit.',
    );
  });

  it('replaces the French of a Quranic invocation', async () => {
    await invocationsFeature.loadContent(server);

    const { text } = await server.request.get('/invocations');

    expect(text).toContain('Verset 255 traduit.');
  });

  it('survives another content load', async () => {
    await loadQuran(server);

    server.clearCache();
    expect((await getSurah(1)).verses[0].textFr).toBe('Verset 1 traduit.');
  });

  it('is rolled back when one verse has no row', async () => {
    const translation = new Map([
      ['1:1', 'Autre'],
      ['1:8', 'Autre'],
    ]);

    await expect(
      replaceTranslation(server.db, translation, null),
    ).rejects.toThrow('1 of 2 verses');

    expect((await getSurah(1)).verses[0].textFr).toBe('Verset 1 traduit.');
  });
});
