import { parseDate } from '@internationalized/date';

/** A Gregorian calendar day, `YYYY-MM-DD`, with no time zone. */
export type IsoDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return parseDate(date).add({ days: dayCount }).toString();
}

/** Negative when `end` precedes `start`. */
export function countDaysBetween(start: IsoDate, end: IsoDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

export function listDates(start: IsoDate, dayCount: number): IsoDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(start, index));
}

/** Returns noon of `date` in the device's zone, for libraries that read a `Date`'s local fields. */
export function toLocalNoon(date: IsoDate): Date {
  const { year, month, day } = parseDate(date);
  return new Date(year, month - 1, day, 12);
}
