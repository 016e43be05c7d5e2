import { useQuery } from '@tanstack/react-query';
import type { NotificationPermissions } from '../platform/notifications';
import { useServices } from './useServices';

const QUERY_KEY = ['notificationPermissions'];

interface NotificationPermissionsState {
  permissions: NotificationPermissions | undefined;
  requestPermission: () => Promise<void>;
}

/** Read again on each return to the app, since the user changes them in the system's settings. */
export function useNotificationPermissions(): NotificationPermissionsState {
  const { adapters, queryClient, reminders, reportError } = useServices();
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => adapters.notifications.getPermissions(),
    staleTime: 0,
  });
  return {
    permissions: data,
    requestPermission: () =>
      reminders.requestPermissions().then((permissions) => {
        queryClient.setQueryData(QUERY_KEY, permissions);
      }, reportError),
  };
}
