import { listAllVerses } from '../src/features/quran/quranText.js';

/** One `surah|verse|text` line per verse. Line 262 is 2:255. */
export function createTranslationLines(): string[] {
  return listAllVerses().map(
    ({ surah, number }) => `${surah}|${number}|Verset ${number} traduit.`,
  );
}
