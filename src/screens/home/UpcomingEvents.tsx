import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { OccurrenceRow } from '../../components/calendar/OccurrenceRow';
import { ListGroup, SectionHeader } from '../../components/ui';
import { listUpcomingOccurrences } from '../../domain/calendar/eventOccurrences';
import { useCalendarEvents } from '../../hooks/useCalendarEvents';
import { useHijriCalendar } from '../../hooks/useHijriCalendar';
import { useToday } from '../../hooks/usePrayerTimes';
import { t } from '../../i18n';

const EVENT_COUNT = 3;

export function UpcomingEvents(): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const occurrences = listUpcomingOccurrences(
    useCalendarEvents().data ?? [],
    today,
    useHijriCalendar(),
  );
  if (occurrences.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('calendar.upcoming')}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('Calendar'),
        }}
      />
      <ListGroup>
        {occurrences.slice(0, EVENT_COUNT).map((occurrence) => (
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
