import { endOfMonth, parseDate, startOfMonth } from '@internationalized/date';
import { listDates, toLocalNoon, type IsoDate } from '../time/isoDate';

const WEEK_LENGTH = 7;

export function getMonthStart(date: IsoDate): IsoDate {
  return startOfMonth(parseDate(date)).toString();
}

export function getMonthEnd(date: IsoDate): IsoDate {
  return endOfMonth(parseDate(date)).toString();
}

export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return parseDate(date).add({ months: monthCount }).toString();
}

/** Returns the month's weeks, Monday first, with null for the days of the adjacent months. */
export function listMonthWeeks(monthStart: IsoDate): (IsoDate | null)[][] {
  const dates = listDates(monthStart, endOfMonth(parseDate(monthStart)).day);
  // `getDay` counts from Sunday.
  const leadingCellCount = (toLocalNoon(monthStart).getDay() + 6) % WEEK_LENGTH;
  const weekCount = Math.ceil((leadingCellCount + dates.length) / WEEK_LENGTH);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: WEEK_LENGTH },
      (_day, dayIndex) =>
        dates[weekIndex * WEEK_LENGTH + dayIndex - leadingCellCount] ?? null,
    ),
  );
}
