import type { IsoDate } from '../time/isoDate';
import type { PrayerTime } from './prayer';
import type { PrayerDay } from './prayerSchedule';

/** The overnight change between the true angle and the one-seventh estimate. */
export interface TwilightJump {
  prayer: 'fajr' | 'isha';
  /** The first day under the new rule. */
  date: IsoDate;
  before: PrayerTime;
  after: PrayerTime;
}

/** `days` must be consecutive, and calculated with the `seventh_fallback` rule. */
export function findTwilightJumps(days: PrayerDay[]): TwilightJump[] {
  return days.flatMap(({ date, times }, index) =>
    (['fajr', 'isha'] as const).flatMap((prayer) => {
      const before = days[index - 1]?.times[prayer];
      const after = times[prayer];
      return before && after && before.isEstimated !== after.isEstimated
        ? { prayer, date, before, after }
        : [];
    }),
  );
}
