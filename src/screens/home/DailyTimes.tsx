import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui';
import { DAILY_PRAYERS } from '../../domain/prayer/prayer';
import type { PrayerStatus } from '../../domain/prayer/prayerSchedule';
import { t } from '../../i18n';
import { formatPrayerTime } from '../../i18n/formatPrayer';
import { colors, radii, spacing } from '../../theme';

interface DailyTimesProps {
  status: PrayerStatus;
  timeZone: string;
}

export function DailyTimes({
  status,
  timeZone,
}: DailyTimesProps): ReactElement {
  const { times } = status.today;
  return (
    <>
      <View style={styles.times}>
        {DAILY_PRAYERS.map((prayer) => {
          const isNext =
            prayer === status.nextPrayer.prayer &&
            status.nextPrayerRelativeDay === 'today';
          return (
            <View key={prayer} style={[styles.time, isNext && styles.nextTime]}>
              <AppText
                variant="caption"
                color={isNext ? 'primary' : 'onDarkSecondary'}
                maxFontSizeMultiplier={1.1}
              >
                {t(`prayer.names.${prayer}`)}
              </AppText>
              <AppText
                weight="semiBold"
                color={isNext ? 'primary' : 'onDark'}
                maxFontSizeMultiplier={1.1}
              >
                {formatPrayerTime(times[prayer], timeZone)}
              </AppText>
            </View>
          );
        })}
      </View>
      {DAILY_PRAYERS.some((prayer) => times[prayer]?.isEstimated) && (
        <AppText
          variant="caption"
          color="onDarkSecondary"
          align="center"
          style={styles.note}
        >
          {t('prayer.card.estimateNote')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
  },
  time: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  nextTime: { backgroundColor: colors.surface },
  note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
