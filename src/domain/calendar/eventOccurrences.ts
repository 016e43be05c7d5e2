import type { Schemas } from '../api/schemas';
import {
  toGregorianDate,
  toHijriDate,
  type HijriCalendar,
} from '../hijri/hijriDate';
import { countDaysBetween, type IsoDate } from '../time/isoDate';

/** An event that recurs each Hijri year. */
export type CalendarEvent = Schemas['CalendarEvent'];

/** An event in one Hijri year, with its forecast Gregorian dates. */
export interface EventOccurrence {
  event: CalendarEvent;
  hijriYear: number;
  startDate: IsoDate;
  /** Inclusive. The event stops on the 29th in a month of 29 days. */
  endDate: IsoDate;
}

export function getOccurrence(
  event: CalendarEvent,
  hijriYear: number,
  calendar: HijriCalendar,
): EventOccurrence {
  const getDate = (day: number): IsoDate =>
    toGregorianDate(
      { year: hijriYear, month: event.hijriMonth, day },
      calendar,
    );
  return {
    event,
    hijriYear,
    startDate: getDate(event.hijriDay),
    endDate: getDate(event.hijriDay + event.dayCount - 1),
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
