import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, ProgressBar } from '../../components/ui';
import { getFastProgress, type FastStatus } from '../../domain/home/fastStatus';
import { useClockValue } from '../../hooks/useClockValue';
import { t } from '../../i18n';
import { formatPrayerTime } from '../../i18n/formatPrayer';
import { spacing } from '../../theme';

interface FastProgressProps {
  fast: FastStatus;
  timeZone: string;
}

export function FastProgress({
  fast,
  timeZone,
}: FastProgressProps): ReactElement {
  const ratio = useClockValue(
    (now) => Math.floor(getFastProgress(fast, now) * 100) / 100,
  );
  const { phase, start, end, dayNumber, dayCount } = fast;
  return (
    <View style={styles.progress}>
      <ProgressBar
        label={t('home.fast.progress')}
        ratio={ratio}
        color="gold"
        trackColor="onDarkOverlay"
      />
      <View style={styles.captions}>
        <AppText variant="caption" color="onDarkSecondary">
          {t(`home.fast.captions.${phase}`, {
            time: formatPrayerTime(phase === 'fasting' ? start : end, timeZone),
          })}
        </AppText>
        <AppText variant="caption" color="onDarkSecondary">
          {t('home.fast.day', { dayNumber, dayCount })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    gap: 6,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
