import type { EventOccurrence } from '../../domain/calendar/eventOccurrences';
import { toHijriDate, type HijriCalendar } from '../../domain/hijri/hijriDate';
import { countDaysBetween, type IsoDate } from '../../domain/time/isoDate';
import { t } from '../../i18n';
import { formatDay, formatHijriDate } from '../../i18n/formatDay';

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

/** "Prévu le mercredi 10 mars 2027" or "Prévu du lundi 8 février au mardi 9 mars 2027". */
export function formatExpectedDates({
  startDate,
  endDate,
}: EventOccurrence): string {
  const end = formatDay(endDate, 'EEEE do MMMM yyyy');
  return startDate === endDate
    ? t('calendar.event.expectedOn', { date: end })
    : t('calendar.event.expectedBetween', {
        start: formatDay(startDate, 'EEEE do MMMM'),
        end,
      });
}

/** "1 Chawwal 1448" or "Du 21 au 30 Ramadan 1448". */
export function formatHijriDates(
  { event, startDate, endDate }: EventOccurrence,
  calendar: HijriCalendar,
): string {
  const end = formatHijriDate(toHijriDate(endDate, calendar));
  return startDate === endDate
    ? end
    : t('calendar.event.hijriRange', { startDay: event.hijriDay, end });
}
