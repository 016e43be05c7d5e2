import { isFriday } from 'date-fns/isFriday';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/ui';
import { toHijriDate } from '../../domain/hijri/hijriDate';
import type { PrayerParameters } from '../../domain/prayer/calculatePrayerTimes';
import { isFastLimit, PRAYER_NAMES } from '../../domain/prayer/prayer';
import type { PrayerDay } from '../../domain/prayer/prayerSchedule';
import { toLocalNoon } from '../../domain/time/isoDate';
import { t } from '../../i18n';
import {
  formatDay,
  formatDayHeading,
  formatHijriDate,
  formatHijriMonth,
} from '../../i18n/formatDay';
import {
  formatShortPrayerName,
  getPrayerTimeTexts,
} from '../../i18n/formatPrayer';
import { colors, radii, spacing } from '../../theme';

/** Seven columns must fit the width, so the text follows the window and not the system's text size. */
function useCellFontSize(): number {
  return Math.min(15, Math.floor(useWindowDimensions().width / 29));
}

export function TimetableHeader({
  isRamadan,
}: {
  isRamadan: boolean;
}): ReactElement {
  const fontSize = useCellFontSize() - 2;
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <View style={styles.dateCell} />
      {PRAYER_NAMES.map((prayer) => (
        <AppText
          key={prayer}
          variant="caption"
          color={isRamadan && isFastLimit(prayer) ? 'primary' : 'textSecondary'}
          allowFontScaling={false}
          style={[styles.timeCell, { fontSize }]}
        >
          {formatShortPrayerName(prayer)}
          {isRamadan &&
            isFastLimit(prayer) &&
            `\n${t(`prayer.timetable.shortFastLimits.${prayer}`)}`}
        </AppText>
      ))}
    </View>
  );
}

interface TimetableRowProps {
  day: PrayerDay;
  parameters: PrayerParameters;
  isToday: boolean;
  isFirst: boolean;
  /** Emphasizes the limits of the fast. */
  isRamadan: boolean;
}

export function TimetableRow({
  day: { date, times },
  parameters,
  isToday,
  isFirst,
  isRamadan,
}: TimetableRowProps): ReactElement {
  const fontSize = useCellFontSize();
  const { timeZone } = parameters;
  const hijriDate = toHijriDate(date, parameters);
  const localNoon = toLocalNoon(date);
  const color = isToday ? 'onDark' : 'text';
  const cells = PRAYER_NAMES.map((prayer) => ({
    prayer,
    ...getPrayerTimeTexts(times[prayer], timeZone),
  }));
  const label = [
    formatDayHeading(date),
    formatHijriDate(hijriDate),
    ...cells.map(
      ({ prayer, description }) =>
        `${t(`prayer.names.${prayer}`)} ${description}`,
    ),
  ].join(', ');
  return (
    <>
      {localNoon.getDate() === 1 && !isFirst && (
        <AppText
          variant="secondary"
          weight="semiBold"
          color="goldText"
          align="center"
          style={styles.month}
        >
          {formatDayHeading(date, 'LLLL yyyy')}
        </AppText>
      )}
      <View
        accessible
        role="group"
        aria-label={label}
        style={[
          styles.row,
          isFriday(localNoon) && styles.friday,
          isToday && styles.today,
        ]}
      >
        <View style={styles.dateCell}>
          <AppText
            variant="caption"
            weight="semiBold"
            color={color}
            allowFontScaling={false}
            numberOfLines={1}
            style={{ fontSize: fontSize - 1 }}
          >
            {formatDay(date, 'EEE d')}
          </AppText>
          <AppText
            variant="caption"
            color={isToday ? 'onDark' : 'textSecondary'}
            allowFontScaling={false}
            numberOfLines={1}
            style={{ fontSize: Math.max(9, fontSize - 3) }}
          >
            {hijriDate.day} {formatHijriMonth(hijriDate.month, 'short')}
          </AppText>
        </View>
        {cells.map(({ prayer, text }) => (
          <AppText
            key={prayer}
            weight={isRamadan && isFastLimit(prayer) ? 'semiBold' : 'regular'}
            color={
              isRamadan && isFastLimit(prayer) && !isToday ? 'primary' : color
            }
            allowFontScaling={false}
            style={[styles.timeCell, { fontSize }]}
          >
            {text}
          </AppText>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingLeft: 6,
    paddingRight: spacing.xs,
    borderRadius: radii.field,
  },
  header: { marginHorizontal: spacing.xs, paddingVertical: 10 },
  friday: { backgroundColor: colors.goldTint },
  today: { backgroundColor: colors.primary },
  month: { paddingVertical: spacing.sm },
  dateCell: { flex: 1.1 },
  // The negative margin lets an estimated time or "Maghrib" exceed its column without wrapping.
  timeCell: { flex: 1, marginHorizontal: -spacing.xs, textAlign: 'center' },
});
