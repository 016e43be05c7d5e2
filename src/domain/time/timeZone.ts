import type { IsoDate } from './isoDate';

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

function getZonedFields(
  instant: Date,
  timeZone: string,
): { date: IsoDate; time: string } {
  const [month, day, year, hour, minute] = getFormatter(timeZone)
    .format(instant)
    .split(/\D+/);
  // With `hour12: false`, some engines write the first hour of the day as 24.
  return {
    date: `${year}-${month}-${day}`,
    time: `${hour === '24' ? '00' : hour}:${minute}`,
  };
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
    formatTimeInTimeZone(now, timeZone) ===
    formatTimeInTimeZone(now, getDeviceTimeZone())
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
