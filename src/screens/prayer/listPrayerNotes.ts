import {
  isAfterMidnight,
  listOccurrences,
  type PrayerDay,
} from '../../domain/prayer/prayerSchedule';
import { t } from '../../i18n';

/** Returns the explanation of each mark that appears in `days`. */
export function listPrayerNotes(days: PrayerDay[], timeZone: string): string[] {
  const occurrences = listOccurrences(days);
  const notes = [];
  if (occurrences.some(({ isEstimated }) => isEstimated)) {
    notes.push(t('prayer.notes.estimated'));
  }
  if (days.some(({ times }) => Object.values(times).includes(null))) {
    notes.push(t('prayer.notes.unavailable'));
  }
  if (occurrences.some((occurrence) => isAfterMidnight(occurrence, timeZone))) {
    notes.push(t('prayer.notes.afterMidnight'));
  }
  return notes;
}
