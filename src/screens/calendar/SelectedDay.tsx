import type { ReactElement } from 'react';
import { ListGroup, ListRow, SectionHeader } from '../../components/ui';
import {
  filterOccurrencesOn,
  listUpcomingOccurrences,
  type CalendarEvent,
} from '../../domain/calendar/eventOccurrences';
import { findSoughtMonth } from '../../domain/hijri/announcedMonths';
import {
  isMonthConfirmed,
  toGregorianDate,
  toHijriDate,
  type HijriCalendar,
  type HijriMonth,
} from '../../domain/hijri/hijriDate';
import type { IsoDate } from '../../domain/time/isoDate';
import { t } from '../../i18n';
import {
  formatDay,
  formatDayHeading,
  formatHijriDate,
  formatHijriMonth,
  WEEKDAY_PATTERN,
} from '../../i18n/formatDay';
import { DateStatusBadge } from './DateStatusBadge';
import { OccurrenceRow } from '../../components/calendar/OccurrenceRow';

interface SelectedDayProps {
  date: IsoDate;
  today: IsoDate;
  /** Undefined while the events are unknown. */
  events: CalendarEvent[] | undefined;
  calendar: HijriCalendar;
}

function describeSoughtMonth(
  month: HijriMonth,
  calendar: HijriCalendar,
): string {
  const name = formatHijriMonth(month.month);
  const startDate = toGregorianDate({ ...month, day: 1 }, calendar);
  return isMonthConfirmed(month, calendar)
    ? t('calendar.nightOfDoubt.announced', {
        month: name,
        date: formatDay(startDate, WEEKDAY_PATTERN),
      })
    : t('calendar.nightOfDoubt.pending', { month: name });
}

export function SelectedDay({
  date,
  today,
  events,
  calendar,
}: SelectedDayProps): ReactElement {
  const occurrences = filterOccurrencesOn(
    listUpcomingOccurrences(events ?? [], date, calendar),
    date,
  );
  const hijriDate = toHijriDate(date, calendar);
  const soughtMonth = findSoughtMonth(date, calendar);
  return (
    <>
      <SectionHeader title={formatDayHeading(date, WEEKDAY_PATTERN)} />
      <ListGroup>
        <ListRow
          icon="moon-waning-crescent"
          title={formatHijriDate(hijriDate)}
          accessory={
            <DateStatusBadge
              isConfirmed={isMonthConfirmed(hijriDate, calendar)}
            />
          }
          subtitle={
            events && occurrences.length === 0 && !soughtMonth
              ? t('calendar.noEventOnDay')
              : undefined
          }
        />
        {soughtMonth && (
          <ListRow
            icon="telescope"
            title={t('calendar.nightOfDoubt.title')}
            subtitle={describeSoughtMonth(soughtMonth, calendar)}
          />
        )}
        {occurrences.map((occurrence) => (
          <OccurrenceRow
            key={occurrence.event.id}
            occurrence={occurrence}
            today={today}
          />
        ))}
      </ListGroup>
    </>
  );
}
