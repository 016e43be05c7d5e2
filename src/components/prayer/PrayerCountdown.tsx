import type { ReactElement } from 'react';
import { countMinutesUntil } from '../../domain/prayer/prayerSchedule';
import { useClockValue } from '../../hooks/useClockValue';
import { t } from '../../i18n';
import { AppText } from '../ui';

/** Subscribes to the clock itself, so that a tick renders nothing else. */
export function PrayerCountdown({ time }: { time: Date }): ReactElement {
  const minuteCount = useClockValue((now) => countMinutesUntil(time, now));
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;

  function formatRemainingTime(): string {
    if (hours === 0) return t('common.time.minutes', { minutes });
    if (minutes === 0) return t('common.time.hours', { hours });
    return t('prayer.card.hoursAndMinutes', { hours, minutes });
  }

  return (
    <AppText role="timer" variant="label" color="goldOnDark">
      {t('prayer.card.countdown', { duration: formatRemainingTime() })}
    </AppText>
  );
}
