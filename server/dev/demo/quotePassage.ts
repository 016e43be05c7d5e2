import { getPassage } from '../../src/features/quran/passages.js';

/** Returns the Quran passage of `reference` as a Markdown quotation. */
export function quotePassage(reference: string): string {
  const { textAr, textFr, source } = getPassage(reference);
  return `> ${textAr}\n>\n> ${textFr}\n>\n> *${source}*`;
}
