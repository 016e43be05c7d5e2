import type { PrayerParameters } from '../../domain/prayer/calculatePrayerTimes';
import { DEFAULT_HIGH_LATITUDE_RULE } from '../../domain/prayer/highLatitudeRule';
import {
  isAfterMidnight,
  listOccurrences,
  type PrayerDay,
} from '../../domain/prayer/prayerSchedule';
import { t } from '../../i18n';

/** Returns the explanation of each mark that appears in `days`. */
export function listPrayerNotes(
  days: PrayerDay[],
  { timeZone, highLatitudeRule = DEFAULT_HIGH_LATITUDE_RULE }: PrayerParameters,
): string[] {
  const occurrences = listOccurrences(days);
  const notes = [];
  if (occurrences.some(({ isEstimated }) => isEstimated)) {
    notes.push(
      highLatitudeRule === 'seventh_fallback'
        ? t('prayer.notes.estimated')
        : t('prayer.notes.capped', {
            rule: t(`prayer.highLatitudeRules.${highLatitudeRule}.name`),
          }),
    );
  }
  if (days.some(({ times }) => Object.values(times).includes(null))) {
    notes.push(t('prayer.notes.unavailable'));
  }
  if (occurrences.some((occurrence) => isAfterMidnight(occurrence, timeZone))) {
    notes.push(t('prayer.notes.afterMidnight'));
  }
  return notes;
}
