import { toAsciiDigits } from '../text/toAsciiDigits';

export const SURAH_COUNT = 114;

export interface VersePosition {
  surah: number;
  verse: number;
}

/** The id of a verse's bookmark and track, such as `2:255`. */
export function formatVerseId({ surah, verse }: VersePosition): string {
  return `${surah}:${verse}`;
}

export function parseVerseId(id: string): VersePosition | null {
  const match = /^(\d{1,3}):(\d{1,3})$/.exec(id);
  return match && { surah: Number(match[1]), verse: Number(match[2]) };
}

/** Parses typed text or a link parameter. Returns null unless it is an integer from 1 to `max`. */
export function parseOrdinal(text: string, max: number): number | null {
  const digits = toAsciiDigits(text).trim();
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= 1 && value <= max ? value : null;
}

export function isSameVerse(
  first: VersePosition | null,
  second: VersePosition,
): boolean {
  return first?.surah === second.surah && first.verse === second.verse;
}
