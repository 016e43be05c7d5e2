import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { StepperRow } from '../../../components/prayer/StepperRow';
import {
  Button,
  ListGroup,
  Notice,
  Sheet,
  SwitchRow,
  type SheetVisibilityProps,
} from '../../../components/ui';
import type { PrayerName } from '../../../domain/prayer/prayer';
import {
  MAX_LEAD_MINUTES,
  type ReminderMode,
  type ReminderSetting,
} from '../../../domain/reminders/reminderSettings';
import { useNotificationPermissions } from '../../../hooks/useNotificationPermissions';
import { usePrayerSettings, useToday } from '../../../hooks/usePrayerTimes';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';
import { CHANNELS_BY_MODE } from '../../../services/reminders/reminderNotifications';
import { updateReminder } from '../../../store/prayerSettingsStore';
import { formatCoverage, formatEarlyAlert } from './formatReminder';
import { ModePicker } from './ModePicker';
import { ReminderNotices } from './ReminderNotices';
import { TestReminderRow } from './TestReminderRow';

const LEAD_STEP_MINUTES = 5;

function ReminderForm({ prayer }: { prayer: PrayerName }): ReactElement {
  const { prayerSettingsStore, reminders } = useServices();
  const { permissions, requestPermission } = useNotificationPermissions();
  const today = useToday();
  const timeZone = usePrayerSettings(({ place }) => place?.timeZone);
  const { mode, leadMinutes, isLeadRamadanOnly } = usePrayerSettings(
    (settings) => settings.reminders[prayer],
  );
  const scheduled = useStore(
    reminders.store,
    (state) => state.scheduled,
  ).filter((reminder) => reminder.prayer === prayer);
  const coverage = formatCoverage(scheduled);
  const canDeliver =
    mode !== 'none' &&
    permissions?.display === 'granted' &&
    !permissions.blockedChannels.includes(CHANNELS_BY_MODE[mode]);

  function update(changes: Partial<ReminderSetting>): void {
    updateReminder(prayerSettingsStore, prayer, changes);
  }

  function changeMode(newMode: ReminderMode): void {
    update({ mode: newMode });
    if (newMode !== 'none') void requestPermission();
  }

  function describeLead(): string | undefined {
    if (leadMinutes === 0 || !timeZone) return undefined;
    const next = scheduled.find((reminder) => reminder.leadMinutes > 0);
    if (next) return formatEarlyAlert(next, today, timeZone);
    return isLeadRamadanOnly && canDeliver
      ? t('reminders.lead.fromRamadan')
      : undefined;
  }

  return (
    <>
      <ModePicker value={mode} onChange={changeMode} />
      {mode !== 'none' && (
        <ListGroup>
          <StepperRow
            label={t('reminders.lead.label')}
            subtitle={describeLead()}
            value={leadMinutes}
            valueText={
              leadMinutes === 0
                ? t('reminders.lead.none')
                : t('common.time.minutes', { minutes: leadMinutes })
            }
            min={0}
            max={MAX_LEAD_MINUTES}
            step={LEAD_STEP_MINUTES}
            onChange={(minutes) => update({ leadMinutes: minutes })}
          />
          <SwitchRow
            title={t('reminders.lead.ramadanOnly')}
            subtitle={t('reminders.lead.ramadanOnlyHint')}
            isOn={isLeadRamadanOnly}
            onChange={(isOn) => update({ isLeadRamadanOnly: isOn })}
          />
          {canDeliver && (
            <TestReminderRow key={mode} prayer={prayer} mode={mode} />
          )}
        </ListGroup>
      )}
      <ReminderNotices prayers={[prayer]} />
      {canDeliver && coverage && (
        <Notice icon="check-circle-outline" message={coverage} />
      )}
    </>
  );
}

export function ReminderSheet({
  prayer,
  ...visibility
}: SheetVisibilityProps & { prayer: PrayerName }): ReactElement {
  return (
    <Sheet title={t(`reminders.sheetTitles.${prayer}`)} {...visibility}>
      <ReminderForm prayer={prayer} />
      <Button label={t('reminders.done')} onPress={visibility.onClose} />
    </Sheet>
  );
}
