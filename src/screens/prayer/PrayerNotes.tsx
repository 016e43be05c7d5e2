import type { ReactElement } from 'react';
import { AppText, Notice } from '../../components/ui';
import type { PrayerParameters } from '../../domain/prayer/calculatePrayerTimes';
import type { PrayerDay } from '../../domain/prayer/prayerSchedule';
import { isOnDeviceTime } from '../../domain/time/timeZone';
import { t } from '../../i18n';
import { formatCalculationSummary } from '../../i18n/formatPrayer';
import { listPrayerNotes } from '../../i18n/formatTimetable';

interface PrayerNotesProps {
  parameters: PrayerParameters;
  days: PrayerDay[];
  isInRamadan: boolean;
}

/** The method in use, and the explanation of the marks in `days`. */
export function PrayerNotes({
  parameters,
  days,
  isInRamadan,
}: PrayerNotesProps): ReactElement {
  return (
    <>
      <AppText variant="caption" color="textSecondary" align="center">
        {formatCalculationSummary(parameters, isInRamadan)}
      </AppText>
      {listPrayerNotes(days, parameters).map((note) => (
        <Notice
          key={note}
          tone="warning"
          icon="information-outline"
          message={note}
        />
      ))}
      {!isOnDeviceTime(parameters.timeZone) && (
        <Notice icon="earth" message={t('prayer.notes.timeZone')} />
      )}
    </>
  );
}
