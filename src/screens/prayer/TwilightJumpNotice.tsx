import { useMemo, useState, type ReactElement } from 'react';
import { Notice } from '../../components/ui';
import type { PrayerParameters } from '../../domain/prayer/calculatePrayerTimes';
import { findTwilightJumps } from '../../domain/prayer/findTwilightJumps';
import { DEFAULT_HIGH_LATITUDE_RULE } from '../../domain/prayer/highLatitudeRule';
import {
  listPrayerDays,
  type PrayerDay,
} from '../../domain/prayer/prayerSchedule';
import { addDays, type IsoDate } from '../../domain/time/isoDate';
import { formatTimeInTimeZone } from '../../domain/time/timeZone';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/formatDay';
import { HighLatitudeRuleSheet } from './HighLatitudeRuleRow';

const NEARBY_DAY_COUNT = 3;

interface TwilightJumpNoticeProps {
  parameters: PrayerParameters;
  days: PrayerDay[];
}

/** Explains each overnight jump of Fajr or Isha within `days`, and offers the continuous rules. */
export function TwilightJumpNotice({
  parameters: { highLatitudeRule = DEFAULT_HIGH_LATITUDE_RULE, timeZone },
  days,
}: TwilightJumpNoticeProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const jumps =
    highLatitudeRule === 'seventh_fallback' ? findTwilightJumps(days) : [];
  const sentences = jumps.map(({ prayer, date, before, after }) =>
    t('prayer.jump.change', {
      date: formatDay(date, 'do MMMM'),
      name: t(`prayer.names.${prayer}`),
      before: formatTimeInTimeZone(before.time, timeZone),
      after: formatTimeInTimeZone(after.time, timeZone),
    }),
  );
  const cause = t(
    jumps[0]?.after.isEstimated
      ? 'prayer.jump.toEstimate'
      : 'prayer.jump.toAngle',
  );
  return (
    <>
      {jumps.length > 0 && (
        <Notice
          tone="warning"
          icon="theme-light-dark"
          message={[...sentences, cause].join(' ')}
          action={{
            label: t('prayer.jump.chooseRule'),
            onPress: () => setIsSheetVisible(true),
          }}
        />
      )}
      <HighLatitudeRuleSheet
        rule={highLatitudeRule}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

export function NearbyTwilightJumpNotice({
  parameters,
  date,
}: {
  parameters: PrayerParameters;
  date: IsoDate;
}): ReactElement {
  const days = useMemo(
    () =>
      listPrayerDays(
        parameters,
        addDays(date, -NEARBY_DAY_COUNT),
        2 * NEARBY_DAY_COUNT + 1,
      ),
    [date, parameters],
  );
  return <TwilightJumpNotice parameters={parameters} days={days} />;
}
