import { parseDate, startOfMonth } from '@internationalized/date';
import {
  getMonthLength,
  getUpcomingRamadan,
  isMonthConfirmed,
  RAMADAN_MONTH,
  toGregorianDate,
  type HijriCalendar,
} from '../hijri/hijriDate';
import type { IsoDate } from '../time/isoDate';

export type TimetablePeriod = { startDate: IsoDate; dayCount: number } & (
  | { kind: 'upcoming' | 'month' }
  | { kind: 'ramadan'; hijriYear: number; isConfirmed: boolean }
);

const UPCOMING_DAY_COUNT = 30;

/** Index 0 is the 30 days from `today`. It lies between the current month, −1, and the next one, 1. */
export function getMonthPeriod(today: IsoDate, index: number): TimetablePeriod {
  if (index === 0)
    return { kind: 'upcoming', startDate: today, dayCount: UPCOMING_DAY_COUNT };
  const start = startOfMonth(parseDate(today)).add({
    months: index < 0 ? index + 1 : index,
  });
  return {
    kind: 'month',
    startDate: start.toString(),
    dayCount: start.calendar.getDaysInMonth(start),
  };
}

/** Index 0 is the Ramadan that holds `today`, or else the next one. */
export function getRamadanPeriod(
  today: IsoDate,
  index: number,
  calendar: HijriCalendar,
): TimetablePeriod {
  const month = {
    year: getUpcomingRamadan(today, calendar).year + index,
    month: RAMADAN_MONTH,
  };
  return {
    kind: 'ramadan',
    hijriYear: month.year,
    isConfirmed: isMonthConfirmed(month, calendar),
    startDate: toGregorianDate({ ...month, day: 1 }, calendar),
    dayCount: getMonthLength(month, calendar),
  };
}
