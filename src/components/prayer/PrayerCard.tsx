import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PrayerParameters } from '../../domain/prayer/calculatePrayerTimes';
import type { PrayerStatus } from '../../domain/prayer/prayerSchedule';
import { t } from '../../i18n';
import { formatPrayerTime } from '../../i18n/formatPrayer';
import {
  heroGradients,
  NARROW_SCREEN_WIDTH,
  radii,
  spacing,
} from '../../theme';
import { AppText, ArabicText, PatternBackground } from '../ui';
import { PrayerCountdown } from './PrayerCountdown';
import { SunArc } from './SunArc';

interface PrayerCardProps {
  parameters: PrayerParameters;
  status: PrayerStatus;
  /** Shown under the sun's arc. */
  children?: ReactNode;
}

/** The next prayer and its countdown, in the colours of the time of day. */
export function PrayerCard({
  parameters,
  status,
  children,
}: PrayerCardProps): ReactElement {
  const { width } = useWindowDimensions();
  const { nextPrayer, nextPrayerDay, pendingSunrise, period, lastPassedTime } =
    status;
  return (
    <View style={styles.card}>
      <PatternBackground gradient={heroGradients[period]} />
      <View style={styles.header}>
        <ArabicText
          aria-hidden
          size={width < NARROW_SCREEN_WIDTH ? 24 : 32}
          color="goldOnDark"
          allowFontScaling={false}
          style={styles.arabicName}
        >
          {t(`prayer.arabicNames.${nextPrayer.prayer}`)}
        </ArabicText>
        <AppText
          variant="secondary"
          color="onDarkSecondary"
          maxFontSizeMultiplier={1.2}
        >
          {t(`prayer.card.next.${status.nextPrayerRelativeDay}`)}
        </AppText>
        <AppText
          variant="largeTitle"
          color="onDark"
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {t(`prayer.names.${nextPrayer.prayer}`)}{' '}
          <AppText
            variant="largeTitle"
            color="onDark"
            weight="regular"
            maxFontSizeMultiplier={1.3}
          >
            {formatPrayerTime(nextPrayer, parameters.timeZone)}
          </AppText>
        </AppText>
        <PrayerCountdown time={nextPrayer.time} />
        {pendingSunrise && (
          <AppText variant="secondary" color="onDarkSecondary">
            {t('prayer.card.sunrise', {
              time: formatPrayerTime(pendingSunrise, parameters.timeZone),
            })}
          </AppText>
        )}
      </View>
      <View style={styles.arc}>
        <SunArc
          day={nextPrayerDay}
          coordinates={parameters}
          lastPassedTime={lastPassedTime}
          height={106}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero, overflow: 'hidden' },
  header: { paddingTop: spacing.lg, paddingHorizontal: spacing.lg },
  arabicName: { position: 'absolute', top: spacing.xs, right: spacing.lg },
  title: { marginRight: 56 },
  arc: { marginTop: -spacing.sm, paddingHorizontal: spacing.sm },
});
