import type { ReactElement } from 'react';
import { StepperRow } from '../../components/prayer/StepperRow';
import { AppText, ListGroup, SectionHeader } from '../../components/ui';
import { calculatePrayerTimes } from '../../domain/prayer/calculatePrayerTimes';
import type { MinuteOffsets } from '../../domain/prayer/calculationMethod';
import {
  MAX_CORRECTION_MINUTES,
  PRAYER_NAMES,
  type PrayerName,
} from '../../domain/prayer/prayer';
import { usePrayerParameters, useToday } from '../../hooks/usePrayerTimes';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  getPrayerTimeTexts,
  formatSignedNumber,
} from '../../i18n/formatPrayer';
import { changePlaceSettings } from '../../store/prayerSettingsStore';

/** Each row shows today's resulting time, to compare with the mosque's timetable. */
export function CorrectionSettings(): ReactElement | null {
  const { prayerSettingsStore } = useServices();
  const parameters = usePrayerParameters();
  const date = useToday();
  if (!parameters) return null;
  const { corrections = {}, timeZone } = parameters;
  const times = calculatePrayerTimes({ ...parameters, date });
  const getCorrection = (prayer: PrayerName): number =>
    corrections[prayer] ?? 0;
  const setCorrections = (changed: MinuteOffsets): void =>
    changePlaceSettings(prayerSettingsStore, { corrections: changed });
  const resetAction = {
    label: t('prayer.settings.resetCorrections'),
    onPress: () => setCorrections({}),
  };
  const isCorrected = PRAYER_NAMES.some(
    (prayer) => getCorrection(prayer) !== 0,
  );
  return (
    <>
      <SectionHeader
        title={t('prayer.settings.corrections')}
        action={isCorrected ? resetAction : undefined}
      />
      <AppText variant="secondary" color="textSecondary">
        {t('prayer.settings.correctionsHint')}
      </AppText>
      <ListGroup>
        {PRAYER_NAMES.map((prayer) => (
          <StepperRow
            key={prayer}
            label={t(`prayer.names.${prayer}`)}
            subtitle={getPrayerTimeTexts(times[prayer], timeZone).description}
            value={getCorrection(prayer)}
            valueText={t('common.time.minutes', {
              minutes: formatSignedNumber(getCorrection(prayer)),
            })}
            min={-MAX_CORRECTION_MINUTES}
            max={MAX_CORRECTION_MINUTES}
            onChange={(minutes) =>
              setCorrections({ ...corrections, [prayer]: minutes })
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
