import type { ReactElement } from 'react';
import { StepperRow } from '../../components/prayer/StepperRow';
import { AppText, ListGroup, SwitchRow } from '../../components/ui';
import { getEquivalentOffset } from '../../domain/hijri/announcedMonths';
import {
  MAX_HIJRI_OFFSET_DAYS,
  toHijriDate,
} from '../../domain/hijri/hijriDate';
import { useHijriCalendar } from '../../hooks/useHijriCalendar';
import { useToday } from '../../hooks/usePrayerTimes';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatHijriDate } from '../../i18n/formatDay';
import { formatSignedNumber } from '../../i18n/formatPrayer';

/** The one offset that Home, the prayer times and the calendar share. */
export function HijriOffsetSetting(): ReactElement {
  const { prayerSettingsStore } = useServices();
  const calendar = useHijriCalendar();
  const today = useToday();
  const offsetDays = getEquivalentOffset(today, calendar);

  function setOffset(hijriOffsetDays: number | null): void {
    prayerSettingsStore.setState({ hijriOffsetDays });
  }

  return (
    <>
      <AppText variant="secondary" color="textSecondary">
        {t('calendar.offset.hint')}
      </AppText>
      <ListGroup>
        <SwitchRow
          title={t('calendar.offset.followAnnouncements')}
          isOn={calendar.hijriOffsetDays === null}
          onChange={(isOn) => setOffset(isOn ? null : offsetDays)}
        />
        <StepperRow
          label={t('calendar.offset.label')}
          subtitle={formatHijriDate(toHijriDate(today, calendar))}
          value={offsetDays}
          valueText={t('calendar.offset.days', {
            days: formatSignedNumber(offsetDays),
          })}
          min={-MAX_HIJRI_OFFSET_DAYS}
          max={MAX_HIJRI_OFFSET_DAYS}
          onChange={setOffset}
        />
      </ListGroup>
    </>
  );
}
