import { CalendarDate } from '@internationalized/date';
import type { IsoDate } from './isoDate';

/** The calendar day of `instant` in the device's time zone. */
export function getDeviceDate(instant: Date): IsoDate {
  return new CalendarDate(
    instant.getFullYear(),
    instant.getMonth() + 1,
    instant.getDate(),
  ).toString();
}
