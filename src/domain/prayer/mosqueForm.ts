import { parseClockTime, toMinuteOfDay } from '../time/clockTime';
import { addDays, type IsoDate } from '../time/isoDate';
import { getUpcomingRamadan, type HijriCalendar } from '../hijri/hijriDate';

/** Wide enough for a first sermon before noon in winter, and a last one in summer. */
const FRIDAY_MINUTE_RANGE = { min: 11 * 60, max: 16 * 60 + 30 };

/** Far enough apart to reach the other seasons, where a wrong rule shows. */
const CHECK_DAY_OFFSETS = [31, 92, 153];

/** Returns `HH:mm`, or null if `input` is not a time around midday. */
export function parseFridayTime(input: string): string | null {
  const time = parseClockTime(input);
  const minute = time === null ? NaN : toMinuteOfDay(time);
  return minute >= FRIDAY_MINUTE_RANGE.min && minute <= FRIDAY_MINUTE_RANGE.max
    ? time
    : null;
}

/** Returns three dates to compare with the mosque's calendar, in order: mid-month days, and the next 1 Ramadan. */
export function listCheckDates(
  today: IsoDate,
  calendar: HijriCalendar,
): IsoDate[] {
  const ramadan = getUpcomingRamadan(today, calendar);
  const fifteenths = CHECK_DAY_OFFSETS.map(
    (dayCount) => `${addDays(today, dayCount).slice(0, 8)}15`,
  );
  const dates =
    ramadan.startDate > today
      ? [ramadan.startDate, ...fifteenths.slice(1)]
      : fifteenths;
  return [...new Set(dates)].sort();
}
