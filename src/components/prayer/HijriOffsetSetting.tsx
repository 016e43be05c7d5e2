import type { ReactElement } from 'react';
import {
  MAX_HIJRI_OFFSET_DAYS,
  toHijriDate,
} from '../../domain/hijri/hijriDate';
import { useHijriCalendar } from '../../hooks/useHijriCalendar';
import { usePrayerSettings, useToday } from '../../hooks/usePrayerTimes';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatHijriDate } from '../../i18n/formatDay';
import { formatSignedNumber } from '../../i18n/formatPrayer';
import { AppText, ListGroup } from '../ui';
import { StepperRow } from './StepperRow';

/** The one offset that Home, the prayer times and the calendar share. */
export function HijriOffsetSetting(): ReactElement {
  const { prayerSettingsStore } = useServices();
  const offsetDays = usePrayerSettings((settings) => settings.hijriOffsetDays);
  const calendar = useHijriCalendar();
  const today = useToday();
  return (
    <>
      <AppText variant="secondary" color="textSecondary">
        {t('calendar.offset.hint')}
      </AppText>
      <ListGroup>
        <StepperRow
          label={t('calendar.offset.label')}
          subtitle={formatHijriDate(toHijriDate(today, calendar))}
          value={offsetDays}
          valueText={t('calendar.offset.days', {
            days: formatSignedNumber(offsetDays),
          })}
          min={-MAX_HIJRI_OFFSET_DAYS}
          max={MAX_HIJRI_OFFSET_DAYS}
          onChange={(hijriOffsetDays) =>
            prayerSettingsStore.setState({ hijriOffsetDays })
          }
        />
      </ListGroup>
    </>
  );
}
