import type { ReactElement } from 'react';
import { StepperRow } from '../../components/prayer/StepperRow';
import { AppText, ListGroup, SectionHeader } from '../../components/ui';
import { calculatePrayerTimes } from '../../domain/prayer/calculatePrayerTimes';
import {
  MAX_CORRECTION_MINUTES,
  PRAYER_NAMES,
} from '../../domain/prayer/prayer';
import { DEFAULT_PRAYER_SETTINGS } from '../../domain/prayer/prayerSettings';
import {
  usePrayerParameters,
  usePrayerSettings,
  useToday,
} from '../../hooks/usePrayerTimes';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import {
  getPrayerTimeTexts,
  formatSignedNumber,
} from '../../i18n/formatPrayer';
import { setCorrection } from '../../store/prayerSettingsStore';

/** Each row shows today's resulting time, to compare with the mosque's timetable. */
export function CorrectionSettings(): ReactElement {
  const { prayerSettingsStore } = useServices();
  const corrections = usePrayerSettings((settings) => settings.corrections);
  const parameters = usePrayerParameters();
  const date = useToday();
  const times = parameters && calculatePrayerTimes({ ...parameters, date });
  const resetAction = {
    label: t('prayer.settings.resetCorrections'),
    onPress: () =>
      prayerSettingsStore.setState({
        corrections: DEFAULT_PRAYER_SETTINGS.corrections,
      }),
  };
  const isCorrected = PRAYER_NAMES.some((prayer) => corrections[prayer] !== 0);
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
            subtitle={
              times
                ? getPrayerTimeTexts(times[prayer], parameters.timeZone)
                    .description
                : undefined
            }
            value={corrections[prayer]}
            valueText={t('common.time.minutes', {
              minutes: formatSignedNumber(corrections[prayer]),
            })}
            min={-MAX_CORRECTION_MINUTES}
            max={MAX_CORRECTION_MINUTES}
            onChange={(minutes) =>
              setCorrection(prayerSettingsStore, prayer, minutes)
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
