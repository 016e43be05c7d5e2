import type { ReactElement } from 'react';
import { NotificationPermissionNotice } from '../../../components/NotificationPermissionNotice';
import { Notice } from '../../../components/ui';
import { PRAYER_NAMES, type PrayerName } from '../../../domain/prayer/prayer';
import { useNotificationPermissions } from '../../../hooks/useNotificationPermissions';
import { usePrayerSettings } from '../../../hooks/usePrayerTimes';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';
import { CHANNELS_BY_MODE } from '../../../services/reminders/reminderNotifications';

/** Says why the reminders of `prayers` will not arrive, or may be late, and leads to the setting. */
export function ReminderNotices({
  prayers = PRAYER_NAMES,
}: {
  prayers?: readonly PrayerName[];
}): ReactElement | null {
  const { adapters, reportError } = useServices();
  const { permissions } = useNotificationPermissions();
  const settings = usePrayerSettings(({ reminders }) => reminders);
  const channels = prayers.flatMap((prayer) => {
    const { mode } = settings[prayer];
    return mode === 'none' ? [] : [CHANNELS_BY_MODE[mode]];
  });
  if (channels.length === 0 || !permissions) return null;
  if (permissions.display !== 'granted') {
    return <NotificationPermissionNotice />;
  }

  const blockedChannel = channels.find((channel) =>
    permissions.blockedChannels.includes(channel),
  );
  if (blockedChannel) {
    return (
      <Notice
        tone="warning"
        icon="bell-off-outline"
        message={t('reminders.blockedChannel', {
          name: t(`notificationChannels.${blockedChannel}.name`),
        })}
        action={{
          label: t('notifications.permission.openSettings'),
          onPress: () =>
            void adapters.notifications
              .openNotificationSettings(blockedChannel)
              .catch(reportError),
        }}
      />
    );
  }

  return permissions.canScheduleExactly ? null : (
    <Notice
      tone="warning"
      icon="alarm"
      message={t('reminders.exactAlarms.message')}
      action={{
        label: t('reminders.exactAlarms.allow'),
        onPress: () =>
          void adapters.notifications
            .openExactAlarmSettings()
            .catch(reportError),
      }}
    />
  );
}
