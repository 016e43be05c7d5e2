import { expect, it } from 'vitest';
import { correctTranslation } from './errata.js';
import { listAllVerses, listSurahs, listVerses } from './quranText.js';

function getFrench(surah: number, number: number): string | undefined {
  return listVerses(surah)[number - 1]?.textFr;
}

it.each([
  [46, 5, 'celui qui ne saura'],
  [36, 23, 'ne me servira'],
  [9, 71, 'la Salât'],
  [5, 48, 'bonnes œuvres'],
  [2, 270, 'que vous avez faites, ou le vœu'],
  [20, 40, 'Et voilà'],
  [37, 61, 'œuvrer ceux qui œuvrent'],
  [3, 3, 'l’Évangile'],
  [21, 28, 'ce qui est derrière eux'],
  [63, 4, 'Prends-y garde'],
])('corrects %i:%i', (surah, number, expectedText) => {
  expect(getFrench(surah, number)).toContain(expectedText);
});

it.each([
  [55, 13, 'nierez-vous\u00a0?'],
  [1, 7, 'égarés.'],
  [113, 1, 'naissante,'],
  [2, 11, 'réformateurs\u00a0!\u00a0»'],
  [2, 156, 'retournerons\u00a0».'],
  [37, 58, 'mourrons'],
])('restores the ending of %i:%i', (surah, number, expectedEnding) => {
  expect(getFrench(surah, number)?.slice(-expectedEnding.length)).toBe(
    expectedEnding,
  );
});

it('leaves no question mark or backtick inside a word', () => {
  const corruptVerses = listAllVerses().filter(({ textFr }) =>
    /\?\p{L}|`/u.test(textFr),
  );

  expect(corruptVerses).toEqual([]);
});

it('rejects a text that an erratum does not match', () => {
  expect(() =>
    correctTranslation({ surah: 46, number: 5, textFr: 'Autre texte' }),
  ).toThrow('is not in verse 46:5');
});

it('gives each surah its own French name', () => {
  expect(new Set(listSurahs().map(({ nameFr }) => nameFr)).size).toBe(114);
});

it.each([
  [2, 'Al-Baqara'],
  [21, 'Al-Anbiya'],
  [42, 'Ash-Shura'],
  [48, 'Al-Fath'],
  [93, 'Ad-Duha'],
])('names surah %i %s', (number, expectedName) => {
  expect(listSurahs()[number - 1]?.transliteration).toBe(expectedName);
});
