import { expect, it } from 'vitest';
import { findPassage, getPassage } from './passages.js';
import { listVerses } from './quranText.js';

it('returns one verse with its source', () => {
  expect(getPassage('1:2')).toEqual({
    textAr: listVerses(1)[1]?.textAr,
    textFr: 'Louange à Allah, Seigneur de l’univers.',
    source: 'Coran 1:2',
  });
});

it('continues a sentence that spans two verses', () => {
  expect(getPassage('94:7-8').textFr).toBe(
    'Quand tu te libères, donc, lève-toi, et à ton Seigneur aspire.',
  );
});

it('closes a quotation that goes on after the passage', () => {
  expect(getPassage('112:1').textFr).toMatch(/Unique\u00a0»\.$/);
});

it('opens a quotation that started before the passage', () => {
  expect(getPassage('112:4').textFr).toMatch(/^«\u00a0Et nul/);
});

it.each(['0:1', '115:1', '1:0', '1:8', '1:5-3', '1:6-8', '2', 'text'])(
  'finds no passage for %s',
  (reference) => {
    expect(findPassage(reference)).toBeUndefined();
  },
);

it('names the reference that it rejects', () => {
  expect(() => getPassage('1:8')).toThrow('received "1:8"');
});
