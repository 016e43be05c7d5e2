import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { fr } from 'date-fns/locale/fr';
import { t } from './index';

/** Formats `date` in French, in the device's time zone, with a date-fns `pattern`. */
export function formatDate(date: Date, pattern = 'do MMMM yyyy'): string {
  return format(date, pattern, { locale: fr });
}

function formatShortDate(date: Date, now: Date): string {
  const isSameYear = date.getFullYear() === now.getFullYear();
  return formatDate(date, isSameYear ? 'd MMM' : 'd MMM yyyy');
}

/** "Il y a 2 h", "Hier" or "8 janv.". */
export function formatRelativeDate(date: Date, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, date);
  const dayCount = differenceInCalendarDays(now, date);
  // The device's clock is late by more than a drift.
  if (minuteCount <= -60) return formatShortDate(date, now);
  if (minuteCount < 1) return t('common.time.justNow');
  if (minuteCount < 60) {
    return t('common.time.minutesAgo', { count: minuteCount });
  }
  if (dayCount === 0) {
    return t('common.time.hoursAgo', { count: Math.floor(minuteCount / 60) });
  }
  if (dayCount === 1) return t('common.time.yesterday');
  return formatShortDate(date, now);
}

/** "à 14:05" for today, otherwise "le 8 janv.". */
export function formatUpdateTime(date: Date, now = new Date()): string {
  return differenceInCalendarDays(now, date) === 0
    ? t('common.time.atTime', { time: formatDate(date, 'HH:mm') })
    : t('common.time.onDate', { date: formatShortDate(date, now) });
}
