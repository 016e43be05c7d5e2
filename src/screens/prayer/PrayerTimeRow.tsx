import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ArabicText, Icon } from '../../components/ui';
import type { PrayerName } from '../../domain/prayer/prayer';
import {
  isAfterMidnight,
  type PrayerDay,
} from '../../domain/prayer/prayerSchedule';
import { formatTimeInTimeZone } from '../../domain/time/timeZone';
import { t } from '../../i18n';
import { getPrayerTimeTexts } from '../../i18n/formatPrayer';
import { colors, radii, spacing } from '../../theme';
import { PRAYER_ICONS } from './prayerIcons';
import { ReminderBell } from './reminders/ReminderBell';

const POSITION_COLORS = {
  past: 'textSecondary',
  next: 'primary',
  later: 'text',
} as const;

export type RowPosition = keyof typeof POSITION_COLORS;

interface PrayerTimeRowProps {
  prayer: PrayerName;
  day: PrayerDay;
  timeZone: string;
  position: RowPosition;
}

export function PrayerTimeRow({
  prayer,
  day,
  timeZone,
  position,
}: PrayerTimeRowProps): ReactElement {
  const name = t(`prayer.names.${prayer}`);
  const prayerTime = day.times[prayer];
  const { text, description } = getPrayerTimeTexts(prayerTime, timeZone);
  const color = POSITION_COLORS[position];

  function getRemark(): string | null {
    if (!prayerTime) return t('prayer.unavailable');
    if (prayer === 'dhuhr' && day.fridayPrayer) {
      return t('prayer.fridayRemark', {
        time: formatTimeInTimeZone(day.fridayPrayer, timeZone),
      });
    }
    if (prayerTime.isEstimated) return t('prayer.estimated');
    return isAfterMidnight({ ...prayerTime, date: day.date }, timeZone)
      ? t('prayer.afterMidnight')
      : null;
  }

  const remark = getRemark();
  return (
    <View style={[styles.row, position === 'next' && styles.nextRow]}>
      <View
        accessible
        role="group"
        aria-label={`${name}, ${description}`}
        accessibilityHint={remark ?? undefined}
        style={styles.content}
      >
        <Icon name={PRAYER_ICONS[prayer]} color={colors[color]} />
        <View style={styles.names}>
          <AppText variant="label" color={color}>
            {name}
          </AppText>
          {remark && (
            <AppText
              variant="caption"
              color="goldText"
              maxFontSizeMultiplier={1.3}
            >
              {remark}
            </AppText>
          )}
        </View>
        <ArabicText size={18} color={color} allowFontScaling={false}>
          {t(`prayer.arabicNames.${prayer}`)}
        </ArabicText>
        <AppText
          variant="reading"
          weight="semiBold"
          color={color}
          align="right"
          maxFontSizeMultiplier={1.5}
          style={styles.time}
        >
          {text}
        </AppText>
      </View>
      <ReminderBell prayer={prayer} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.cover,
    overflow: 'hidden',
  },
  nextRow: { backgroundColor: colors.primaryTint },
  content: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 10,
  },
  names: { flex: 1, paddingLeft: spacing.xs, paddingVertical: spacing.xs },
  time: { minWidth: 54 },
});
