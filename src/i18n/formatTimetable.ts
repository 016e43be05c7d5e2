import type { PrayerParameters } from '../domain/prayer/calculatePrayerTimes';
import {
  isAfterMidnight,
  listOccurrences,
  type PrayerDay,
} from '../domain/prayer/prayerSchedule';
import type { TimetablePeriod } from '../domain/prayer/timetablePeriod';
import { addDays } from '../domain/time/isoDate';
import { formatDay, formatDayHeading } from './formatDay';
import { t } from './index';

/** "30 prochains jours", "Février 2027" or "Ramadan 1448". */
export function formatPeriodTitle(period: TimetablePeriod): string {
  switch (period.kind) {
    case 'upcoming':
      return t('prayer.timetable.upcoming');
    case 'month':
      return formatDayHeading(period.startDate, 'LLLL yyyy');
    case 'ramadan':
      return t('prayer.timetable.ramadan', { year: period.hijriYear });
  }
}

/** "Du 8 février au 9 mars 2027". */
export function formatPeriodRange({
  startDate,
  dayCount,
}: TimetablePeriod): string {
  return t('prayer.timetable.range', {
    start: formatDay(startDate, 'do MMMM'),
    end: formatDay(addDays(startDate, dayCount - 1), 'do MMMM yyyy'),
  });
}

/** Returns the explanation of each mark that appears in `days`. */
export function listPrayerNotes(
  days: PrayerDay[],
  { timeZone, highLatitudeRule = 'seventh_fallback' }: PrayerParameters,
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
