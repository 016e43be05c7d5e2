import {
  CalendarDate,
  GregorianCalendar,
  IslamicCivilCalendar,
  parseDate,
  toCalendar,
} from '@internationalized/date';
import type { Schemas } from '../api/schemas';
import { addDays, countDaysBetween, type IsoDate } from '../time/isoDate';

export type MonthAnnouncement = Schemas['MonthAnnouncement'];

export interface HijriMonth {
  year: number;
  /** 1 (Muharram) to 12 (Dhu al-Hijja). */
  month: number;
}

export interface HijriDate extends HijriMonth {
  day: number;
}

/** What moves dates away from the civil tabular calendar. */
export interface HijriCalendar {
  /** The user's offset, which advances the Hijri date. With one, even 0, announcements are ignored. */
  hijriOffsetDays?: number | null;
  /** The earliest first. */
  monthAnnouncements?: MonthAnnouncement[];
}

export const MUHARRAM_MONTH = 1;
export const RAMADAN_MONTH = 9;
export const SHAWWAL_MONTH = 10;
export const DHU_AL_HIJJA_MONTH = 12;
export const MAX_HIJRI_OFFSET_DAYS = 2;
export const MIN_MONTH_LENGTH = 29;

const MAX_MONTH_LENGTH = 30;
const HIJRI_CALENDAR = new IslamicCivilCalendar();
const GREGORIAN_CALENDAR = new GregorianCalendar();

function countMonthsBetween(start: HijriMonth, end: HijriMonth): number {
  return (end.year - start.year) * 12 + end.month - start.month;
}

export function addHijriMonths(
  { year, month }: HijriMonth,
  monthCount: number,
): HijriMonth {
  const monthIndex = year * 12 + month - 1 + monthCount;
  return { year: Math.floor(monthIndex / 12), month: (monthIndex % 12) + 1 };
}

function listAppliedAnnouncements({
  hijriOffsetDays,
  monthAnnouncements = [],
}: HijriCalendar): MonthAnnouncement[] {
  return typeof hijriOffsetDays === 'number' ? [] : monthAnnouncements;
}

/**
 * The tabular first day, moved by the fewest days that leave 29 or 30 days to every month between
 * `month` and each announcement. For an announced month, that leaves only the announced day.
 */
function getMonthStart(month: HijriMonth, calendar: HijriCalendar): IsoDate {
  const tabularStart = toCalendar(
    new CalendarDate(HIJRI_CALENDAR, month.year, month.month, 1),
    GREGORIAN_CALENDAR,
  ).toString();
  let shiftDays = -(calendar.hijriOffsetDays ?? 0);
  for (const announcement of listAppliedAnnouncements(calendar)) {
    const monthCount = countMonthsBetween(announcement, month);
    const distance = countDaysBetween(tabularStart, announcement.startDate);
    const limits = [MIN_MONTH_LENGTH, MAX_MONTH_LENGTH].map(
      (monthLength) => distance + monthCount * monthLength,
    );
    shiftDays = Math.min(
      Math.max(shiftDays, Math.min(...limits)),
      Math.max(...limits),
    );
  }
  return addDays(tabularStart, shiftDays);
}

export function getMonthLength(
  month: HijriMonth,
  calendar: HijriCalendar,
): number {
  return countDaysBetween(
    getMonthStart(month, calendar),
    getMonthStart(addHijriMonths(month, 1), calendar),
  );
}

export function toHijriDate(date: IsoDate, calendar: HijriCalendar): HijriDate {
  // Offsets and announcements move a month by a few days, so no later month can hold `date`.
  let month = addHijriMonths(toCalendar(parseDate(date), HIJRI_CALENDAR), 1);
  let start = getMonthStart(month, calendar);
  while (start > date) {
    month = addHijriMonths(month, -1);
    start = getMonthStart(month, calendar);
  }
  return { ...month, day: countDaysBetween(start, date) + 1 };
}

/** The inverse of `toHijriDate`. Day 30 of a 29-day month gives the month's last day. */
export function toGregorianDate(
  date: HijriDate,
  calendar: HijriCalendar,
): IsoDate {
  const day = Math.min(date.day, getMonthLength(date, calendar));
  return addDays(getMonthStart(date, calendar), day - 1);
}

/** True when the month's first day is an announced one, and not a forecast. */
export function isMonthConfirmed(
  month: HijriMonth,
  calendar: HijriCalendar,
): boolean {
  return listAppliedAnnouncements(calendar).some(
    (announcement) => countMonthsBetween(announcement, month) === 0,
  );
}

export function isRamadan(date: IsoDate, calendar: HijriCalendar): boolean {
  return toHijriDate(date, calendar).month === RAMADAN_MONTH;
}

/** The Ramadan that holds `date`, or else the next one. `endDate` is inclusive. */
export function getUpcomingRamadan(
  date: IsoDate,
  calendar: HijriCalendar,
): { year: number; startDate: IsoDate; endDate: IsoDate } {
  const current = toHijriDate(date, calendar);
  const year = current.month > RAMADAN_MONTH ? current.year + 1 : current.year;
  const month = { year, month: RAMADAN_MONTH };
  return {
    year,
    startDate: getMonthStart(month, calendar),
    endDate: toGregorianDate({ ...month, day: MAX_MONTH_LENGTH }, calendar),
  };
}
