import { isExists } from 'date-fns/isExists';
import { toAsciiDigits } from '../text/toAsciiDigits';
import type { IsoDate } from './isoDate';

const SEPARATED_DATE = /^(\d{1,2})[\s./-]+(\d{1,2})[\s./-]+(\d{4})$/;
/** A phone's number pad has no separator. */
const COMPACT_DATE = /^(\d{2})(\d{2})(\d{4})$/;

/** Reads day, month and year, in that order. Returns null unless that day exists. */
export function parseTypedDate(text: string): IsoDate | null {
  const trimmedText = toAsciiDigits(text).trim();
  const match =
    SEPARATED_DATE.exec(trimmedText) ?? COMPACT_DATE.exec(trimmedText);
  if (!match) return null;
  const [, day = '', month = '', year = ''] = match;
  if (!isExists(Number(year), Number(month) - 1, Number(day))) return null;
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

export function formatTypedDate(date: IsoDate | null): string {
  return date ? date.split('-').reverse().join('/') : '';
}
