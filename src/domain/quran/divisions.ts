import FIRST_ORDINALS from './divisions.generated.json';
import type { VersePosition } from './verseId';

/** The pages are those of the Madinah print. */
export type Division = keyof typeof FIRST_ORDINALS;

/** Both ends are included. */
export interface VerseRange {
  surah: number;
  firstVerse: number;
  lastVerse: number;
}

const VERSE_COUNT = 6236;
export const PAGE_COUNT = FIRST_ORDINALS.page.length;

export function getDivisionCount(division: Division): number {
  return FIRST_ORDINALS[division].length;
}

/** An ordinal counts verses from 1 (1:1) to 6,236 (114:6). */
function getFirstOrdinal(division: Division, number: number): number {
  return FIRST_ORDINALS[division][number - 1] ?? VERSE_COUNT + 1;
}

function findByOrdinal(division: Division, ordinal: number): number {
  return FIRST_ORDINALS[division].filter((first) => first <= ordinal).length;
}

function toPosition(ordinal: number): VersePosition {
  const surah = findByOrdinal('surah', ordinal);
  return { surah, verse: ordinal - getFirstOrdinal('surah', surah) + 1 };
}

export function getVerseCount(surah: number): number {
  return getFirstOrdinal('surah', surah + 1) - getFirstOrdinal('surah', surah);
}

/** The first verse of a page, juz or hizb. `number` starts at 1. */
export function getDivisionStart(
  division: Division,
  number: number,
): VersePosition {
  return toPosition(getFirstOrdinal(division, number));
}

function getDivisionEnd(division: Division, number: number): VersePosition {
  return toPosition(getFirstOrdinal(division, number + 1) - 1);
}

/** The number of the page, juz or hizb that holds the verse. */
export function findDivision(
  division: Division,
  { surah, verse }: VersePosition,
): number {
  return findByOrdinal(division, getFirstOrdinal('surah', surah) + verse - 1);
}

/** One range for each surah on the page. */
export function listPageRanges(page: number): VerseRange[] {
  const start = getDivisionStart('page', page);
  const end = getDivisionEnd('page', page);
  return Array.from({ length: end.surah - start.surah + 1 }, (_, index) => {
    const surah = start.surah + index;
    return {
      surah,
      firstVerse: surah === start.surah ? start.verse : 1,
      lastVerse: surah === end.surah ? end.verse : getVerseCount(surah),
    };
  });
}

/** The share of a juz or hizb, from 0 to 1, that the first `readPageCount` pages cover. */
export function getReadRatio(
  division: Division,
  number: number,
  readPageCount: number,
): number {
  const first = getFirstOrdinal(division, number);
  const verseCount = getFirstOrdinal(division, number + 1) - first;
  const readVerseCount = getFirstOrdinal('page', readPageCount + 1) - first;
  return Math.min(1, Math.max(0, readVerseCount / verseCount));
}
