import type { ReactElement } from 'react';
import { useNotificationPermissions } from '../hooks/useNotificationPermissions';
import { useServices } from '../hooks/useServices';
import { t } from '../i18n';
import { Notice } from './ui';

/** Asks for the permission, or leads to the system's settings once it was refused. */
export function NotificationPermissionNotice(): ReactElement | null {
  const { adapters, reportError } = useServices();
  const { permissions, requestPermission } = useNotificationPermissions();
  if (!permissions || permissions.display === 'granted') return null;
  return permissions.display === 'undetermined' ? (
    <Notice
      icon="bell-outline"
      message={t('notifications.permission.undetermined')}
      action={{
        label: t('notifications.permission.request'),
        onPress: () => void requestPermission(),
      }}
    />
  ) : (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      message={t('notifications.permission.denied')}
      action={{
        label: t('notifications.permission.openSettings'),
        onPress: () =>
          void adapters.notifications
            .openNotificationSettings()
            .catch(reportError),
      }}
    />
  );
}
