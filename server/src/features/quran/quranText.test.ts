import { describe, expect, it } from 'vitest';
import { listSurahs, listVerses } from './quranText.js';

describe('quranText', () => {
  it('lists 114 surahs that hold 6,236 verses', () => {
    const surahs = listSurahs();

    expect(surahs).toHaveLength(114);
    expect(surahs.flatMap(({ number }) => listVerses(number))).toHaveLength(
      6236,
    );
  });

  it('gives each surah as many verses as it declares', () => {
    for (const { number, verseCount } of listSurahs()) {
      expect(listVerses(number)).toHaveLength(verseCount);
    }
  });
});
