import { expect, it } from 'vitest';
import { findVerseRange } from '../passages.js';
import { listAllVerses } from '../quranText.js';
import { transliterateVerse } from './transliterateVerse.js';

function getTransliteration(reference: string): string {
  return transliterateVerse(findVerseRange(reference)?.[0]?.textAr ?? '');
}

it.each([
  ['1:1', 'Bismi llāhi r-raḥmāni r-raḥīm'],
  ['1:2', 'Al-ḥamdu li-llāhi rabbi l-ʿālamīn'],
  ['1:5', 'Iyyāka naʿbudu wa iyyāka nastaʿīn'],
  ['19:1', 'Kāf hā yā ʿayn ṣād'],
  ['78:1', 'ʿAmma yatasāʾalūn'],
  ['112:2', 'Allāhu ṣ-ṣamad'],
])('spells %s', (reference, expectedText) => {
  expect(getTransliteration(reference)).toBe(expectedText);
});

it.each([
  ['assimilates a nun and a tanwin', '2:5', 'hudam mir rabbihim'],
  ['turns a nun into m before b', '2:27', 'mim baʿdi'],
  ['assimilates a consonant across words', '2:256', 'qat tabayyana'],
  ['lengthens the pronoun', '112:4', 'lahū kufuwan'],
  ['shortens a vowel before an alif wasla', '1:6', 'Ihdina ṣ-ṣirāṭa'],
  ['links a tanwin to an alif wasla', '53:50', 'ʿādani l-ūlā'],
  ['starts an imperative with u', '16:125', 'Udʿu ilā'],
  ['starts an imperative with i', '79:17', 'Idh-hab ilā'],
  ['lengthens a vowel before an initial hamza', '46:4', ', ītūnī'],
  ['stops on a ta marbuta', '3:8', 'raḥmah, innaka'],
  ['stops on a tanwin', '78:29', 'kitābā'],
  ['stops at one mark of a pair', '2:2', 'lā rayba fīh, hudal'],
  ['keeps a nun before a silence', '75:27', 'man… rāq'],
  ['skips a silent letter', '2:5', 'Ulāʾika'],
  ['reads a small letter', '21:88', 'nunji l-muʾminīn'],
  ['reads a vowelled small ya', '75:40', 'yuḥyiya l-mawtā'],
  ['reads the imala', '11:41', 'majrēhā'],
  [
    'keeps a radical w in its word',
    '113:3',
    'Wa min sharri ghāsiqin idhā waqab',
  ],
  ['hyphenates a preposition', '113:1', 'bi-rabbi l-falaq'],
  ['separates the vocative', '109:1', 'yā ayyuha l-kāfirūn'],
])('%s', (_, reference, expectedText) => {
  expect(getTransliteration(reference)).toContain(expectedText);
});

it('writes every verse with the letters of the scheme only', () => {
  const invalidTexts = listAllVerses()
    .map(({ textAr }) => transliterateVerse(textAr))
    .filter((text) => !/^[abdf-nq-uwyzāīūēḥṣḍṭẓʾʿ ,…-]+$/iu.test(text));

  expect(invalidTexts).toEqual([]);
});
