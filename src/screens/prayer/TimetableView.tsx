import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ListGroupItem, Notice, screenStyles } from '../../components/ui';
import type { PrayerParameters } from '../../domain/prayer/calculatePrayerTimes';
import { listPrayerDays } from '../../domain/prayer/prayerSchedule';
import type { TimetablePeriod } from '../../domain/prayer/timetablePeriod';
import type { IsoDate } from '../../domain/time/isoDate';
import { t } from '../../i18n';
import { colors, spacing } from '../../theme';
import { PrayerNotes } from './PrayerNotes';
import { TimetableHeader, TimetableRow } from './TimetableRow';
import { TwilightJumpNotice } from './TwilightJumpNotice';

interface TimetableViewProps {
  parameters: PrayerParameters;
  period: TimetablePeriod;
  today: IsoDate;
}

export function TimetableView({
  parameters,
  period,
  today,
}: TimetableViewProps): ReactElement {
  const { startDate, dayCount } = period;
  const days = useMemo(
    () => listPrayerDays(parameters, startDate, dayCount),
    [parameters, startDate, dayCount],
  );
  const isRamadan = period.kind === 'ramadan';
  return (
    <ScrollView
      stickyHeaderIndices={[0]}
      contentContainerStyle={styles.content}
    >
      <View style={styles.header}>
        <ListGroupItem isFirst isLast={false}>
          <TimetableHeader isRamadan={isRamadan} />
        </ListGroupItem>
      </View>
      <ListGroupItem isFirst={false} isLast>
        <View style={styles.rows}>
          {days.map((day) => (
            <TimetableRow
              key={day.date}
              day={day}
              parameters={parameters}
              isToday={day.date === today}
              isFirst={day.date === startDate}
              isRamadan={isRamadan}
            />
          ))}
        </View>
      </ListGroupItem>
      <View style={[screenStyles.stack, styles.notes]}>
        <PrayerNotes
          parameters={parameters}
          days={days}
          isInRamadan={isRamadan}
        />
        {isRamadan && (
          <Notice
            icon="moon-waning-crescent"
            message={t(
              period.isConfirmed
                ? 'prayer.timetable.confirmed'
                : 'prayer.timetable.forecast',
            )}
          />
        )}
        <TwilightJumpNotice parameters={parameters} days={days} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { paddingTop: spacing.xs, backgroundColor: colors.background },
  rows: { padding: spacing.xs },
  notes: { paddingTop: spacing.md },
});
