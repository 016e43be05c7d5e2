import type { LocalNotification } from '../platform/notifications';
import { showToast } from '../store/toastStore';
import type { CoreServices } from './createCoreServices';

export type Alert = Omit<LocalNotification, 'channel'>;

/** Reports the outcome of background work: with a notification, or a toast if they are not allowed. Never rejects. */
export async function showAlert(
  { adapters: { notifications }, toastStore, reportError }: CoreServices,
  alert: Alert,
): Promise<void> {
  try {
    const { display } = await notifications.getPermissions();
    if (display === 'granted')
      await notifications.display({ ...alert, channel: 'news' });
    else showToast(toastStore, `${alert.title}. ${alert.body}`);
  } catch (error) {
    reportError(error);
  }
}
