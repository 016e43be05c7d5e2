import type { ReactElement } from 'react';
import { QueryView } from '../../components/QueryView';
import {
  EmptyState,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../components/ui';
import { useCalendarEvents } from '../../hooks/useCalendarEvents';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { EventDetail } from './EventDetail';

export function CalendarEventScreen({
  navigation,
  route: { params },
}: ScreenProps<'CalendarEvent'>): ReactElement {
  const query = useCalendarEvents();
  return (
    <Screen>
      <ScreenHeader title={t('calendar.event.title')} />
      <ScreenBody>
        <QueryView query={query}>
          {(events) => {
            const event = events.find(({ id }) => id === params.id);
            return event ? (
              <EventDetail event={event} hijriYear={params.hijriYear} />
            ) : (
              <EmptyState
                icon="calendar-remove-outline"
                title={t('calendar.event.unavailable')}
                action={{
                  label: t('calendar.event.openCalendar'),
                  onPress: () => navigation.popTo('Calendar'),
                }}
              />
            );
          }}
        </QueryView>
      </ScreenBody>
    </Screen>
  );
}
