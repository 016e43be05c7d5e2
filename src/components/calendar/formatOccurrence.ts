import type { EventOccurrence } from '../../domain/calendar/eventOccurrences';
import { toHijriDate, type HijriCalendar } from '../../domain/hijri/hijriDate';
import { countDaysBetween, type IsoDate } from '../../domain/time/isoDate';
import { t } from '../../i18n';
import {
  formatDay,
  formatHijriDate,
  WEEKDAY_PATTERN,
} from '../../i18n/formatDay';

/** "dans 29 jours", "demain" or "en cours". */
export function formatTiming(
  { startDate, endDate }: EventOccurrence,
  today: IsoDate,
): string {
  if (startDate > today) {
    const count = countDaysBetween(today, startDate);
    return count === 1
      ? t('calendar.timing.tomorrow')
      : t('calendar.timing.future', { count });
  }
  if (endDate < today) {
    const count = countDaysBetween(endDate, today);
    return count === 1
      ? t('calendar.timing.yesterday')
      : t('calendar.timing.past', { count });
  }
  return t(
    startDate === today ? 'calendar.timing.today' : 'calendar.timing.ongoing',
  );
}

/** "Prévu le mercredi 10 mars 2027" or "Confirmé : du lundi 8 février au mardi 9 mars 2027". */
export function formatGregorianDates({
  startDate,
  endDate,
  isStartConfirmed,
  isEndConfirmed,
}: EventOccurrence): string {
  const start = formatDay(startDate, WEEKDAY_PATTERN);
  const end = formatDay(endDate, 'EEEE do MMMM yyyy');
  if (startDate === endDate) {
    return isStartConfirmed
      ? t('calendar.event.confirmedOn', { date: end })
      : t('calendar.event.expectedOn', { date: end });
  }
  if (!isStartConfirmed)
    return t('calendar.event.expectedBetween', { start, end });
  return isEndConfirmed
    ? t('calendar.event.confirmedBetween', { start, end })
    : t('calendar.event.confirmedStart', { start, end });
}

/** "1 Chawwal 1448" or "Du 21 au 30 Ramadan 1448". */
export function formatHijriDates(
  { hijriDay, startDate, endDate }: EventOccurrence,
  calendar: HijriCalendar,
): string {
  const end = formatHijriDate(toHijriDate(endDate, calendar));
  return startDate === endDate
    ? end
    : t('calendar.event.hijriRange', { startDay: hijriDay, end });
}
