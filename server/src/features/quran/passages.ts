import {
  getVerseId,
  listVerses,
  type Translation,
  type Verse,
} from './quranText.js';

export interface QuranPassage {
  textAr: string;
  textFr: string;
  /** For example `Coran 2:255` or `Coran 112:1-4`. */
  source: string;
}

const REFERENCE_PATTERN = /^(\d{1,3}):(\d{1,3})(?:-(\d{1,3}))?$/;
const FINAL_PUNCTUATION = /[.,;:!?…](\s»)?$/;

export function findVerseRange(reference: string): Verse[] | undefined {
  const match = REFERENCE_PATTERN.exec(reference);
  if (!match) return undefined;
  const verses = listVerses(Number(match[1]));
  const firstNumber = Number(match[2]);
  const lastNumber = Number(match[3] ?? match[2]);
  const isInRange =
    firstNumber >= 1 &&
    firstNumber <= lastNumber &&
    lastNumber <= verses.length;
  return isInRange ? verses.slice(firstNumber - 1, lastNumber) : undefined;
}

/** A passage may start or stop inside a sentence or a quotation. */
function joinTranslations(texts: string[]): string {
  const joinedText = texts.join(' ').replace(/\s?[,;:]$/, '');
  const text = FINAL_PUNCTUATION.test(joinedText)
    ? joinedText
    : `${joinedText}.`;
  const openedText = /^[^«]*»/.test(text) ? `«\u00a0${text}` : text;
  return /«[^»]*$/.test(openedText)
    ? openedText.replace(/((?<!\.)\.)?$/, '\u00a0»$1')
    : openedText;
}

/** Looks up `surah:verse` or `surah:first-last`; returns undefined when no such verses exist. */
export function findPassage(
  reference: string,
  translation?: Translation,
): QuranPassage | undefined {
  const verses = findVerseRange(reference);
  return (
    verses && {
      textAr: verses.map(({ textAr }) => textAr).join(' ۝ '),
      textFr: joinTranslations(
        verses.map(
          (verse) => translation?.get(getVerseId(verse)) ?? verse.textFr,
        ),
      ),
      source: `Coran ${reference}`,
    }
  );
}

/** Like `findPassage`, for references that are fixed in the code. */
export function getPassage(
  reference: string,
  translation?: Translation,
): QuranPassage {
  const passage = findPassage(reference, translation);
  if (!passage) {
    throw new RangeError(
      `reference must name existing verses as surah:verse or surah:first-last, received "${reference}"`,
    );
  }
  return passage;
}
