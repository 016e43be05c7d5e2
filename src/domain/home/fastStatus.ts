import {
  getMonthLength,
  RAMADAN_MONTH,
  toHijriDate,
  type HijriCalendar,
} from '../hijri/hijriDate';
import type { PrayerTime } from '../prayer/prayer';
import type { PrayerStatus } from '../prayer/prayerSchedule';

export interface FastStatus {
  /** `suhur` runs from Isha to Fajr, and `completed` from Maghrib to Isha. */
  phase: 'suhur' | 'fasting' | 'completed';
  start: PrayerTime;
  end: PrayerTime;
  dayNumber: number;
  dayCount: number;
}

/** The fast of the next prayer's day. Null outside Ramadan, and when that day has no Fajr or no Maghrib. */
export function getFastStatus(
  { nextPrayer, nextPrayerDay }: PrayerStatus,
  calendar: HijriCalendar,
): FastStatus | null {
  const hijriDate = toHijriDate(nextPrayerDay.date, calendar);
  const { fajr, maghrib } = nextPrayerDay.times;
  if (hijriDate.month !== RAMADAN_MONTH || !fajr || !maghrib) return null;

  function getPhase(): FastStatus['phase'] {
    if (nextPrayer.prayer === 'fajr') return 'suhur';
    return nextPrayer.prayer === 'isha' ? 'completed' : 'fasting';
  }

  return {
    phase: getPhase(),
    start: fajr,
    end: maghrib,
    dayNumber: hijriDate.day,
    dayCount: getMonthLength(hijriDate, calendar),
  };
}

/** From 0 at Fajr to 1 at Maghrib. */
export function getFastProgress({ start, end }: FastStatus, now: Date): number {
  const elapsedMs = now.getTime() - start.time.getTime();
  const durationMs = end.time.getTime() - start.time.getTime();
  return Math.min(1, Math.max(0, elapsedMs / durationMs));
}
