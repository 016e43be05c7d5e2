import { toAsciiDigits } from '../text/toAsciiDigits';

/** "6:48", "6h48", "6.48", "6 h 48", "648" or "0648"; then "13h" for a whole hour. */
const CLOCK_TIME_PATTERN = /^(\d{1,2})\s*(?:[h:.,;\s]?\s*(\d{2})|h)$/;

/** Returns a typed time as `HH:mm`, or null if it is not a time of day. */
export function parseClockTime(input: string): string | null {
  const text = toAsciiDigits(input).trim().toLowerCase();
  const [, hour, minute = '00'] = CLOCK_TIME_PATTERN.exec(text) ?? [];
  if (hour === undefined || Number(hour) > 23 || Number(minute) > 59) {
    return null;
  }
  return `${hour.padStart(2, '0')}:${minute}`;
}

/** True when no further digit can belong to `input`: "648" is complete, and "125" may become "1259". */
export function isClockTimeComplete(input: string): boolean {
  return (
    /\d\d$/.test(input) &&
    parseClockTime(input) !== null &&
    parseClockTime(`${input}0`) === null
  );
}

/** `time` is `HH:mm`. */
export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}
