import { useState, type ReactElement } from 'react';
import { OccurrenceRow } from '../../components/calendar/OccurrenceRow';
import { OffsetConflictNotice } from '../../components/calendar/OffsetConflictNotice';
import { QueryView } from '../../components/QueryView';
import {
  Button,
  EmptyState,
  IconButton,
  ListGroup,
  ListSkeleton,
  Notice,
  Screen,
  ScreenBody,
  ScreenHeader,
  SectionHeader,
  Sheet,
} from '../../components/ui';
import { listUpcomingOccurrences } from '../../domain/calendar/eventOccurrences';
import { getMonthStart } from '../../domain/calendar/monthGrid';
import type { IsoDate } from '../../domain/time/isoDate';
import { useCalendarEvents } from '../../hooks/useCalendarEvents';
import { useHijriCalendar } from '../../hooks/useHijriCalendar';
import { useToday } from '../../hooks/usePrayerTimes';
import { t } from '../../i18n';
import { HijriOffsetSetting } from './HijriOffsetSetting';
import { MonthCard } from './MonthCard';
import { SelectedDay } from './SelectedDay';

export function CalendarScreen(): ReactElement {
  const query = useCalendarEvents();
  const today = useToday();
  const calendar = useHijriCalendar();
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const [selectedDate, setSelectedDate] = useState<IsoDate | null>(null);
  const [isOffsetVisible, setIsOffsetVisible] = useState(false);

  function showMonth(date: IsoDate): void {
    setMonthStart(getMonthStart(date));
    setSelectedDate(null);
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('calendar.title')}
        action={
          <IconButton
            icon="tune-variant"
            label={t('calendar.offset.open')}
            onPress={() => setIsOffsetVisible(true)}
          />
        }
      />
      <ScreenBody>
        <OffsetConflictNotice />
        <MonthCard
          monthStart={monthStart}
          today={today}
          selectedDate={selectedDate ?? today}
          events={query.data ?? []}
          calendar={calendar}
          onMonthChange={showMonth}
          onSelectDate={setSelectedDate}
        />
        {monthStart !== getMonthStart(today) && (
          <Button
            variant="text"
            icon="calendar-today"
            label={t('calendar.backToToday')}
            onPress={() => showMonth(today)}
          />
        )}
        {selectedDate && (
          <SelectedDay
            date={selectedDate}
            today={today}
            events={query.data}
            calendar={calendar}
          />
        )}
        <SectionHeader title={t('calendar.upcoming')} />
        <Notice icon="weather-night" message={t('calendar.forecast')} />
        <QueryView
          query={query}
          isCompact
          skeleton={<ListSkeleton rowCount={3} coverSize={48} />}
        >
          {(events) =>
            events.length === 0 ? (
              <EmptyState
                isCompact
                icon="calendar-blank-outline"
                title={t('calendar.empty.title')}
                message={t('calendar.empty.message')}
              />
            ) : (
              <ListGroup>
                {listUpcomingOccurrences(events, today, calendar).map(
                  (occurrence) => (
                    <OccurrenceRow
                      key={occurrence.event.id}
                      occurrence={occurrence}
                      today={today}
                    />
                  ),
                )}
              </ListGroup>
            )
          }
        </QueryView>
      </ScreenBody>
      <Sheet
        title={t('calendar.offset.title')}
        isVisible={isOffsetVisible}
        onClose={() => setIsOffsetVisible(false)}
      >
        <HijriOffsetSetting />
        <Button
          label={t('calendar.offset.done')}
          onPress={() => setIsOffsetVisible(false)}
        />
      </Sheet>
    </Screen>
  );
}
