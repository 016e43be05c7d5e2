import type { ReactElement } from 'react';
import { NotificationPermissionNotice } from '../../components/NotificationPermissionNotice';
import { Notice } from '../../components/ui';
import { useNotificationPermissions } from '../../hooks/useNotificationPermissions';
import { usePrayerSettings } from '../../hooks/usePrayerTimes';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';

/** Says why the enabled reminders will not arrive, or may be late, and leads to the setting. */
export function ReminderNotices(): ReactElement | null {
  const { adapters, reminders, reportError } = useServices();
  const { permissions } = useNotificationPermissions();
  const hasReminder = usePrayerSettings(({ notify }) =>
    Object.values(notify).includes(true),
  );
  if (!hasReminder || !permissions) return null;
  if (permissions.display !== 'granted') {
    return (
      <NotificationPermissionNotice
        onRequested={() => void reminders.reschedule()}
      />
    );
  }
  return permissions.canScheduleExactly ? null : (
    <Notice
      tone="warning"
      icon="alarm"
      message={t('prayer.settings.inexactAlarms')}
      action={{
        label: t('prayer.settings.allowExactAlarms'),
        onPress: () =>
          void adapters.notifications
            .openExactAlarmSettings()
            .catch(reportError),
      }}
    />
  );
}
