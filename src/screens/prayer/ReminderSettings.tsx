import type { ReactElement } from 'react';
import { StepperRow } from '../../components/prayer/StepperRow';
import { ListGroup, SectionHeader, SwitchRow } from '../../components/ui';
import {
  MAX_REMINDER_LEAD_MINUTES,
  PRAYER_NAMES,
  type PrayerName,
} from '../../domain/prayer/prayer';
import { usePrayerSettings } from '../../hooks/usePrayerTimes';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { PRAYER_ICONS } from './prayerIcons';
import { ReminderNotices } from './ReminderNotices';
import { useReminderToggle } from './useReminderToggle';

const LEAD_STEP_MINUTES = 5;

function ReminderRow({ prayer }: { prayer: PrayerName }): ReactElement {
  const toggle = useReminderToggle(prayer);
  return (
    <SwitchRow
      icon={PRAYER_ICONS[prayer]}
      title={t(`prayer.names.${prayer}`)}
      {...toggle}
    />
  );
}

export function ReminderSettings(): ReactElement {
  const { prayerSettingsStore } = useServices();
  const minutes = usePrayerSettings((settings) => settings.reminderLeadMinutes);
  return (
    <>
      <SectionHeader title={t('prayer.settings.reminders')} />
      <ReminderNotices />
      <ListGroup>
        {PRAYER_NAMES.map((prayer) => (
          <ReminderRow key={prayer} prayer={prayer} />
        ))}
        <StepperRow
          label={t('prayer.settings.lead')}
          value={minutes}
          valueText={
            minutes === 0
              ? t('prayer.settings.onTime')
              : t('common.time.minutes', { minutes })
          }
          min={0}
          max={MAX_REMINDER_LEAD_MINUTES}
          step={LEAD_STEP_MINUTES}
          onChange={(reminderLeadMinutes) =>
            prayerSettingsStore.setState({ reminderLeadMinutes })
          }
        />
      </ListGroup>
    </>
  );
}
