import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PrayerParameters } from '../../domain/prayer/calculatePrayerTimes';
import type { PrayerStatus } from '../../domain/prayer/prayerSchedule';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { CountdownCard } from './CountdownCard';
import { SunArc } from './SunArc';

interface PrayerCardProps {
  parameters: PrayerParameters;
  status: PrayerStatus;
  arcHeight?: number;
  /** Shown under the sun's arc. */
  children?: ReactNode;
}

/** The next prayer and its countdown, above the sun's arc. */
export function PrayerCard({
  parameters,
  status,
  arcHeight = 106,
  children,
}: PrayerCardProps): ReactElement {
  const { nextPrayer, nextPrayerDay, period, lastPassedTime } = status;
  return (
    <CountdownCard
      status={status}
      timeZone={parameters.timeZone}
      period={period}
      label={t(`prayer.card.next.${status.nextPrayerRelativeDay}`)}
      name={t(`prayer.names.${nextPrayer.prayer}`)}
      arabicName={t(`prayer.arabicNames.${nextPrayer.prayer}`)}
      target={nextPrayer}
    >
      <View style={styles.arc}>
        <SunArc
          day={nextPrayerDay}
          coordinates={parameters}
          lastPassedTime={lastPassedTime}
          height={arcHeight}
        />
      </View>
      {children}
    </CountdownCard>
  );
}

const styles = StyleSheet.create({
  arc: { paddingHorizontal: spacing.sm },
});
