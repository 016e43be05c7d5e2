import type { ReactElement } from 'react';
import { ListGroup, ListRow, SectionHeader } from '../../components/ui';
import {
  filterOccurrencesOn,
  listUpcomingOccurrences,
  type CalendarEvent,
} from '../../domain/calendar/eventOccurrences';
import { toHijriDate, type HijriCalendar } from '../../domain/hijri/hijriDate';
import type { IsoDate } from '../../domain/time/isoDate';
import { t } from '../../i18n';
import { formatDayHeading, formatHijriDate } from '../../i18n/formatDay';
import { OccurrenceRow } from './OccurrenceRow';

interface SelectedDayProps {
  date: IsoDate;
  today: IsoDate;
  /** Undefined while the events are unknown. */
  events: CalendarEvent[] | undefined;
  calendar: HijriCalendar;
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
  return (
    <>
      <SectionHeader title={formatDayHeading(date, 'EEEE do MMMM')} />
      <ListGroup>
        <ListRow
          icon="moon-waning-crescent"
          title={formatHijriDate(toHijriDate(date, calendar))}
          subtitle={
            events && occurrences.length === 0
              ? t('calendar.noEventOnDay')
              : undefined
          }
        />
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
