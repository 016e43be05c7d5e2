import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ListGroupItem, screenStyles } from '../../components/ui';
import type { PrayerParameters } from '../../domain/prayer/calculatePrayerTimes';
import {
  listPrayerDays,
  TIMETABLE_DAY_COUNT,
} from '../../domain/prayer/prayerSchedule';
import type { IsoDate } from '../../domain/time/isoDate';
import { colors, spacing } from '../../theme';
import { PrayerNotes } from './PrayerNotes';
import { TimetableHeader, TimetableRow } from './TimetableRow';

interface TimetableViewProps {
  parameters: PrayerParameters;
  startDate: IsoDate;
}

export function TimetableView({
  parameters,
  startDate,
}: TimetableViewProps): ReactElement {
  const days = useMemo(
    () => listPrayerDays(parameters, startDate, TIMETABLE_DAY_COUNT),
    [parameters, startDate],
  );
  return (
    <ScrollView
      stickyHeaderIndices={[0]}
      contentContainerStyle={styles.content}
    >
      <View style={styles.header}>
        <ListGroupItem isFirst isLast={false}>
          <TimetableHeader />
        </ListGroupItem>
      </View>
      <ListGroupItem isFirst={false} isLast>
        <View style={styles.rows}>
          {days.map((day) => (
            <TimetableRow
              key={day.date}
              day={day}
              parameters={parameters}
              isToday={day.date === startDate}
            />
          ))}
        </View>
      </ListGroupItem>
      <View style={[screenStyles.stack, styles.notes]}>
        <PrayerNotes parameters={parameters} days={days} />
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
