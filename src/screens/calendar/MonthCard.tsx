import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconButton } from '../../components/ui';
import {
  filterOccurrencesOn,
  listUpcomingOccurrences,
  type CalendarEvent,
} from '../../domain/calendar/eventOccurrences';
import {
  addMonths,
  getMonthEnd,
  listMonthWeeks,
} from '../../domain/calendar/monthGrid';
import { findSoughtMonth } from '../../domain/hijri/announcedMonths';
import { toHijriDate, type HijriCalendar } from '../../domain/hijri/hijriDate';
import type { IsoDate } from '../../domain/time/isoDate';
import { t } from '../../i18n';
import { formatDayHeading, formatHijriMonth } from '../../i18n/formatDay';
import { spacing } from '../../theme';
import { DAY_GAP, DayCell, EmptyDayCell } from './DayCell';

interface MonthCardProps {
  monthStart: IsoDate;
  today: IsoDate;
  selectedDate: IsoDate | null;
  events: CalendarEvent[];
  calendar: HijriCalendar;
  onMonthChange: (monthStart: IsoDate) => void;
  onSelectDate: (date: IsoDate) => void;
}

/** "Chaabane – Ramadan 1448": the Hijri months at both ends of a Gregorian month. */
function formatHijriSpan(monthStart: IsoDate, calendar: HijriCalendar): string {
  const start = toHijriDate(monthStart, calendar);
  const end = toHijriDate(getMonthEnd(monthStart), calendar);
  const endText = `${formatHijriMonth(end.month)} ${end.year}`;
  if (start.month === end.month) return endText;
  const startYear = start.year === end.year ? '' : ` ${start.year}`;
  return `${formatHijriMonth(start.month)}${startYear} – ${endText}`;
}

export function MonthCard({
  monthStart,
  today,
  selectedDate,
  events,
  calendar,
  onMonthChange,
  onSelectDate,
}: MonthCardProps): ReactElement {
  const occurrences = listUpcomingOccurrences(events, monthStart, calendar);
  const title = formatDayHeading(monthStart, 'LLLL yyyy');
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon="chevron-left"
          isRepeatable
          variant="plain"
          color="text"
          label={t('calendar.previousMonth')}
          onPress={() => onMonthChange(addMonths(monthStart, -1))}
        />
        <View aria-live="polite" style={styles.cell}>
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          <AppText variant="caption" color="goldText" align="center">
            {formatHijriSpan(monthStart, calendar)}
          </AppText>
        </View>
        <IconButton
          icon="chevron-right"
          isRepeatable
          variant="plain"
          color="text"
          label={t('calendar.nextMonth')}
          onPress={() => onMonthChange(addMonths(monthStart, 1))}
        />
      </View>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {t('calendar.weekdayInitials', { returnObjects: true }).map(
          (initial, index) => (
            <AppText
              key={index}
              variant="caption"
              color="textSecondary"
              align="center"
              style={styles.cell}
            >
              {initial}
            </AppText>
          ),
        )}
      </View>
      <View role="radiogroup" aria-label={title} style={styles.weeks}>
        {listMonthWeeks(monthStart).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, dayIndex) =>
              date ? (
                <DayCell
                  key={date}
                  date={date}
                  hijriDate={toHijriDate(date, calendar)}
                  occurrences={filterOccurrencesOn(occurrences, date)}
                  isNightOfDoubt={findSoughtMonth(date, calendar) !== null}
                  isToday={date === today}
                  isSelected={date === selectedDate}
                  onPress={() => onSelectDate(date)}
                />
              ) : (
                <EmptyDayCell key={dayIndex} />
              ),
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center' },
  weeks: { gap: DAY_GAP },
  week: { flexDirection: 'row', gap: DAY_GAP },
  weekdays: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  cell: { flex: 1 },
});
