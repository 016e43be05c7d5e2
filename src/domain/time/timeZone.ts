import { toMinuteOfDay } from './clockTime';
import type { IsoDate } from './isoDate';

interface ZonedFields {
  date: IsoDate;
  time: string;
}

/** Morocco returned to UTC for good. A system whose zone data predates tzdb 2026c still adds an hour. */
const MOROCCAN_TIME_ZONES = ['Africa/Casablanca', 'Africa/El_Aaiun'];
const MOROCCAN_UTC_START = new Date('2026-09-20T01:00Z');

// `formatToParts` is unreliable on iOS, so every zone conversion parses the output of `format`.
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/**
 * Reads "01/10/2027, 19:42". Despite `hour12: false`, an iPhone that is set to 12-hour time can
 * write "07:42 PM", and some engines write the first hour of the day as 24.
 */
export function parseFormattedDate(text: string): ZonedFields {
  const [month, day, year, hourText, minute] = text.split(/\D+/);
  const dayPeriod = /([ap])\.?m/i.exec(text)?.[1]?.toLowerCase();
  const hour = dayPeriod
    ? (Number(hourText) % 12) + (dayPeriod === 'p' ? 12 : 0)
    : Number(hourText) % 24;
  return {
    date: `${year}-${month}-${day}`,
    time: `${String(hour).padStart(2, '0')}:${minute}`,
  };
}

function getZonedFields(instant: Date, timeZone: string): ZonedFields {
  const isUtc =
    MOROCCAN_TIME_ZONES.includes(timeZone) && instant >= MOROCCAN_UTC_START;
  const formatter = getFormatter(isUtc ? 'UTC' : timeZone);
  return parseFormattedDate(formatter.format(instant));
}

export function getDateInTimeZone(instant: Date, timeZone: string): IsoDate {
  return getZonedFields(instant, timeZone).date;
}

/** Returns the 24-hour wall-clock time, `HH:mm`. */
export function formatTimeInTimeZone(instant: Date, timeZone: string): string {
  return getZonedFields(instant, timeZone).time;
}

export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Tells whether the clocks of `timeZone` currently show the same time as the device. */
export function isOnDeviceTime(timeZone: string): boolean {
  const now = new Date();
  return (
    toMinuteOfDay(formatTimeInTimeZone(now, timeZone)) ===
    now.getHours() * 60 + now.getMinutes()
  );
}

/** An old system can lack a recently created or renamed zone. */
export function isSupportedTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}
