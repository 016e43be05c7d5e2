import { addDays, countDaysBetween, type IsoDate } from '../time/isoDate';
import {
  addHijriMonths,
  isMonthConfirmed,
  MIN_MONTH_LENGTH,
  RAMADAN_MONTH,
  SHAWWAL_MONTH,
  toGregorianDate,
  toHijriDate,
  type HijriCalendar,
  type HijriMonth,
  type MonthAnnouncement,
} from './hijriDate';

/** Returns the month that is sought on the evening of `date`: Ramadan or Shawwal, on the 29th before it. */
export function findSoughtMonth(
  date: IsoDate,
  calendar: HijriCalendar,
): HijriMonth | null {
  const hijriDate = toHijriDate(date, calendar);
  const nextMonth = addHijriMonths(hijriDate, 1);
  return hijriDate.day === MIN_MONTH_LENGTH &&
    [RAMADAN_MONTH, SHAWWAL_MONTH].includes(nextMonth.month)
    ? nextMonth
    : null;
}

/** True on the night of doubt, until the month is announced. */
export function isAwaitingAnnouncement(
  date: IsoDate,
  calendar: HijriCalendar,
): boolean {
  const month = findSoughtMonth(date, calendar);
  return month !== null && !isMonthConfirmed(month, calendar);
}

export interface OffsetConflict {
  announcement: MonthAnnouncement;
  /** The month's first day with the user's offset. */
  ownStartDate: IsoDate;
}

/** Compares the user's offset with the latest announcement whose month has not ended. */
export function findOffsetConflict(
  today: IsoDate,
  calendar: HijriCalendar,
): OffsetConflict | null {
  const announcement = calendar.monthAnnouncements
    ?.filter(({ startDate }) => today <= addDays(startDate, MIN_MONTH_LENGTH))
    .at(-1);
  if (!announcement) return null;
  const ownStartDate = toGregorianDate({ ...announcement, day: 1 }, calendar);
  return ownStartDate === announcement.startDate
    ? null
    : { announcement, ownStartDate };
}

/** The offset that gives `date` the same Hijri date as `calendar` does. */
export function getEquivalentOffset(
  date: IsoDate,
  calendar: HijriCalendar,
): number {
  if (typeof calendar.hijriOffsetDays === 'number') {
    return calendar.hijriOffsetDays;
  }
  const firstDay = { ...toHijriDate(date, calendar), day: 1 };
  return countDaysBetween(
    toGregorianDate(firstDay, calendar),
    toGregorianDate(firstDay, {}),
  );
}
