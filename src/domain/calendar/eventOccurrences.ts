import type { Schemas } from '../api/schemas';
import {
  addHijriMonths,
  getMonthLength,
  isMonthConfirmed,
  MIN_MONTH_LENGTH,
  toGregorianDate,
  toHijriDate,
  type HijriCalendar,
} from '../hijri/hijriDate';
import { countDaysBetween, type IsoDate } from '../time/isoDate';

/** An event that recurs each Hijri year. */
export type CalendarEvent = Schemas['CalendarEvent'];

/** An event in one Hijri year, with its Gregorian dates. */
export interface EventOccurrence {
  event: CalendarEvent;
  hijriYear: number;
  /** The day of `startDate`: the 29th for an event on the 30th of a 29-day month. */
  hijriDay: number;
  startDate: IsoDate;
  /** Inclusive. The event stops on the 29th in a month of 29 days. */
  endDate: IsoDate;
  isStartConfirmed: boolean;
  isEndConfirmed: boolean;
}

export function getOccurrence(
  event: CalendarEvent,
  hijriYear: number,
  calendar: HijriCalendar,
): EventOccurrence {
  const month = { year: hijriYear, month: event.hijriMonth };
  const lastDay = event.hijriDay + event.dayCount - 1;

  // Whether a month has a 30th depends on the first day of the next one.
  function isDayConfirmed(day: number): boolean {
    const decisiveMonth =
      day > MIN_MONTH_LENGTH ? addHijriMonths(month, 1) : month;
    return isMonthConfirmed(decisiveMonth, calendar);
  }

  return {
    event,
    hijriYear,
    hijriDay: Math.min(event.hijriDay, getMonthLength(month, calendar)),
    startDate: toGregorianDate({ ...month, day: event.hijriDay }, calendar),
    endDate: toGregorianDate({ ...month, day: lastDay }, calendar),
    isStartConfirmed: isDayConfirmed(event.hijriDay),
    isEndConfirmed: isDayConfirmed(lastDay),
  };
}

/** Returns the current or next occurrence of each event as of `date`, the earliest first. */
export function listUpcomingOccurrences(
  events: CalendarEvent[],
  date: IsoDate,
  calendar: HijriCalendar,
): EventOccurrence[] {
  const { year } = toHijriDate(date, calendar);
  return events
    .map((event) => {
      const occurrence = getOccurrence(event, year, calendar);
      return occurrence.endDate >= date
        ? occurrence
        : getOccurrence(event, year + 1, calendar);
    })
    .sort((first, second) =>
      countDaysBetween(second.startDate, first.startDate),
    );
}

export function filterOccurrencesOn(
  occurrences: EventOccurrence[],
  date: IsoDate,
): EventOccurrence[] {
  return occurrences.filter(
    ({ startDate, endDate }) => startDate <= date && date <= endDate,
  );
}
