import type { Place } from '../../domain/location/place';
import type { PrayerParameters } from '../../domain/prayer/calculatePrayerTimes';
import { PRAYER_NAMES } from '../../domain/prayer/prayer';
import {
  listPrayerDays,
  TIMETABLE_DAY_COUNT,
} from '../../domain/prayer/prayerSchedule';
import type { IsoDate } from '../../domain/time/isoDate';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/formatDay';
import {
  formatCalculationSummary,
  formatPlaceLabel,
  formatPrayerTime,
  formatShortPrayerName,
} from '../../i18n/formatPrayer';
import { listPrayerNotes } from './listPrayerNotes';

/** The 30 days as plain text, which every messaging app can show. It holds no coordinates. */
export function createTimetableMessage(
  place: Place,
  parameters: PrayerParameters,
  startDate: IsoDate,
): { title: string; message: string } {
  const title = t('prayer.timetable.shareTitle', {
    place: formatPlaceLabel(place),
  });
  const days = listPrayerDays(parameters, startDate, TIMETABLE_DAY_COUNT);
  const dayLines = days.map(({ date, times }) =>
    [
      formatDay(date, 'EEE dd/MM'),
      ...PRAYER_NAMES.map((prayer) =>
        formatPrayerTime(times[prayer], parameters.timeZone),
      ),
    ].join('  '),
  );
  const lines = [
    title,
    formatCalculationSummary(parameters, false),
    '',
    PRAYER_NAMES.map(formatShortPrayerName).join(' · '),
    ...dayLines,
    '',
    ...listPrayerNotes(days, parameters),
    t('prayer.timetable.shareFooter'),
  ];
  return { title, message: lines.join('\n') };
}
