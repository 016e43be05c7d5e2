import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PrayerTime } from '../../domain/prayer/prayer';
import type {
  DayPeriod,
  PrayerStatus,
} from '../../domain/prayer/prayerSchedule';
import { formatTimeInTimeZone } from '../../domain/time/timeZone';
import { useClockValue } from '../../hooks/useClockValue';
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

interface CountdownCardProps {
  status: PrayerStatus;
  timeZone: string;
  period: DayPeriod;
  label: string;
  name: string;
  arabicName: string;
  target: PrayerTime;
  /** Shown unless the sunrise or the Friday prayer is pending. */
  note?: string;
  children: ReactNode;
}

/** Names the sunrise while it is the next limit, and the Friday prayer until it starts. */
function useDayNotes(
  { pendingSunrise, today: { fridayPrayer } }: PrayerStatus,
  timeZone: string,
): string[] {
  const isFridayPrayerPending = useClockValue(
    (now) => fridayPrayer !== null && fridayPrayer > now,
  );
  const notes: string[] = [];
  if (pendingSunrise) {
    const time = formatPrayerTime(pendingSunrise, timeZone);
    notes.push(t('prayer.card.sunrise', { time }));
  }
  if (fridayPrayer && isFridayPrayerPending) {
    const time = formatTimeInTimeZone(fridayPrayer, timeZone);
    notes.push(t('prayer.fridayAt', { time }));
  }
  return notes;
}

/** A time and its countdown, in the colours of `period`. */
export function CountdownCard({
  status,
  timeZone,
  period,
  label,
  name,
  arabicName,
  target,
  note,
  children,
}: CountdownCardProps): ReactElement {
  const { width } = useWindowDimensions();
  const noteText = useDayNotes(status, timeZone).join('\n') || note;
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
          {arabicName}
        </ArabicText>
        <AppText
          variant="secondary"
          color="onDarkSecondary"
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </AppText>
        <AppText
          variant="largeTitle"
          color="onDark"
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {name}{' '}
          <AppText
            variant="largeTitle"
            color="onDark"
            weight="regular"
            maxFontSizeMultiplier={1.3}
          >
            {formatPrayerTime(target, timeZone)}
          </AppText>
        </AppText>
        <PrayerCountdown time={target.time} />
        {noteText && (
          <AppText variant="secondary" color="onDarkSecondary">
            {noteText}
          </AppText>
        )}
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
});
