import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import { MarkdownText } from '../../components/markdown/MarkdownText';
import {
  AppText,
  Badge,
  Icon,
  ListGroup,
  ListRow,
  Notice,
  SectionHeader,
  Star,
} from '../../components/ui';
import {
  getOccurrence,
  type CalendarEvent,
} from '../../domain/calendar/eventOccurrences';
import { useHijriCalendar } from '../../hooks/useHijriCalendar';
import { useToday } from '../../hooks/usePrayerTimes';
import { t } from '../../i18n';
import { formatDayHeading } from '../../i18n/formatDay';
import { colors, heroGradients, spacing } from '../../theme';
import {
  formatGregorianDates,
  formatHijriDates,
  formatTiming,
} from '../../components/calendar/formatOccurrence';

const NEXT_YEAR_OFFSETS = [1, 2, 3];

interface EventDetailProps {
  event: CalendarEvent;
  hijriYear: number;
}

export function EventDetail({
  event,
  hijriYear,
}: EventDetailProps): ReactElement {
  const today = useToday();
  const calendar = useHijriCalendar();
  const occurrence = getOccurrence(event, hijriYear, calendar);
  return (
    <>
      <HeroCard gradient={heroGradients.night}>
        <Star size={72} fill={heroGradients.night[1]} stroke={colors.gold}>
          <Icon
            name="moon-waning-crescent"
            size={28}
            color={colors.goldOnDark}
          />
        </Star>
        <AppText role="heading" variant="title" color="onDark" align="center">
          {event.title}
        </AppText>
        <AppText variant="label" color="goldOnDark" align="center">
          {formatHijriDates(occurrence, calendar)}
        </AppText>
        <AppText
          variant="secondary"
          color="onDarkSecondary"
          align="center"
          style={styles.dates}
        >
          {formatGregorianDates(occurrence)}
        </AppText>
        <Badge tone="gold" label={formatTiming(occurrence, today)} />
      </HeroCard>
      <Notice
        icon="weather-night"
        message={
          occurrence.isStartConfirmed
            ? t('calendar.event.eveNote')
            : `${t('calendar.forecast')} ${t('calendar.event.eveNote')}`
        }
      />
      <MarkdownText text={event.description} />
      <SectionHeader title={t('calendar.event.nextYears')} />
      <ListGroup>
        {NEXT_YEAR_OFFSETS.map((yearOffset) => {
          const year = hijriYear + yearOffset;
          return (
            <ListRow
              key={year}
              title={formatDayHeading(
                getOccurrence(event, year, calendar).startDate,
              )}
              value={String(year)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  dates: { marginBottom: spacing.xs, marginHorizontal: -spacing.sm },
});
