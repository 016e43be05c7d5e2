import {
  CalendarDate,
  GregorianCalendar,
  IslamicCivilCalendar,
  parseDate,
  toCalendar,
} from '@internationalized/date';
import type { IsoDate } from '../time/isoDate';

export interface HijriDate {
  year: number;
  /** 1 (Muharram) to 12 (Dhu al-Hijja). */
  month: number;
  day: number;
}

export const RAMADAN_MONTH = 9;
export const MAX_HIJRI_OFFSET_DAYS = 2;

const HIJRI_CALENDAR = new IslamicCivilCalendar();
const GREGORIAN_CALENDAR = new GregorianCalendar();

/** Converts with the civil tabular calendar. A positive `offsetDays` advances the Hijri date. */
export function toHijriDate(date: IsoDate, offsetDays: number): HijriDate {
  const { year, month, day } = toCalendar(
    parseDate(date).add({ days: offsetDays }),
    HIJRI_CALENDAR,
  );
  return { year, month, day };
}

/** The inverse of `toHijriDate`. Day 30 of a 29-day month gives the month's last day. */
export function toGregorianDate(
  { year, month, day }: HijriDate,
  offsetDays: number,
): IsoDate {
  return toCalendar(
    new CalendarDate(HIJRI_CALENDAR, year, month, day),
    GREGORIAN_CALENDAR,
  )
    .subtract({ days: offsetDays })
    .toString();
}
