import type { HijriDate } from '../domain/hijri/hijriDate';
import { toLocalNoon, type IsoDate } from '../domain/time/isoDate';
import { formatDate } from './formatDate';
import { t } from './index';

/** Read once: each call with `returnObjects` translates every name, and a calendar formats each day. */
const HIJRI_MONTHS = t('calendar.hijriMonths', { returnObjects: true });

export function formatHijriMonth(
  month: number,
  width: 'long' | 'short' = 'long',
): string {
  return HIJRI_MONTHS[width][month - 1] ?? '';
}

/** "1 Chaabane 1448". */
export function formatHijriDate({ year, month, day }: HijriDate): string {
  return `${day} ${formatHijriMonth(month)} ${year}`;
}

/** "lundi 8 février". */
export const WEEKDAY_PATTERN = 'EEEE do MMMM';

/** Formats a calendar day with a date-fns `pattern`, whatever the device's zone. */
export function formatDay(date: IsoDate, pattern: string): string {
  return formatDate(toLocalNoon(date), pattern);
}

/** "Dimanche 10 janvier 2027": `formatDay` for the start of a line. */
export function formatDayHeading(
  date: IsoDate,
  pattern = 'EEEE do MMMM yyyy',
): string {
  const text = formatDay(date, pattern);
  return text.charAt(0).toUpperCase() + text.slice(1);
}
