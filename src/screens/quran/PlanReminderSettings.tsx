import { useState, type ReactElement } from 'react';
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import {
  ListGroup,
  ListRow,
  OptionSheet,
  SwitchRow,
} from '../../components/ui';
import { useNotificationPermissions } from '../../hooks/useNotificationPermissions';
import { useQuranReader } from '../../hooks/useQuran';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

const DEFAULT_HOUR = 21;
const HOURS = Array.from({ length: 19 }, (_, index) => index + 5);

function formatHour(hour: number): string {
  return t('readingPlan.form.hour', { hour: String(hour).padStart(2, '0') });
}

/** The reminder is a setting of this phone, and applies at once. */
export function PlanReminderSettings(): ReactElement {
  const { setState } = useServices().quranReaderStore;
  const { requestPermission } = useNotificationPermissions();
  const hour = useQuranReader((state) => state.planReminderHour);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function toggleReminder(isOn: boolean): void {
    setState({ planReminderHour: isOn ? DEFAULT_HOUR : null });
    if (isOn) void requestPermission();
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="bell-outline"
          title={t('readingPlan.form.reminder')}
          subtitle={t('readingPlan.form.reminderHint')}
          isOn={hour !== null}
          onChange={toggleReminder}
        />
        {hour !== null && (
          <ListRow
            icon="clock-outline"
            title={t('readingPlan.form.reminderHour')}
            value={formatHour(hour)}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </ListGroup>
      {hour !== null && <NotificationPermissionNotice />}
      <OptionSheet
        label={t('readingPlan.form.reminderHour')}
        options={HOURS.map((value) => ({ value, label: formatHour(value) }))}
        value={hour ?? DEFAULT_HOUR}
        onChange={(planReminderHour) => setState({ planReminderHour })}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
