import type {
  NotificationPermissions,
  Notifications,
} from '../../src/platform/notifications';
import type { SimulatedDevice } from './createSimulatedDevice';

const ANDROID_TRIGGER_LIMIT = 50;

export function createSimulatedNotifications(
  device: SimulatedDevice,
): Notifications {
  async function getPermissions(): Promise<NotificationPermissions> {
    const { notificationPermission, canScheduleExactly } = device.getState();
    return { display: notificationPermission, canScheduleExactly };
  }

  async function openSettings(url: string): Promise<void> {
    device.setState((state) => ({ openedUrls: [...state.openedUrls, url] }));
  }

  return {
    getPermissions,
    requestPermission() {
      const state = device.getState();
      if (state.notificationPermission === 'undetermined') {
        device.setState({
          notificationPermission: state.notificationPromptAnswer,
        });
      }
      return getPermissions();
    },
    openNotificationSettings: () => openSettings('settings:notifications'),
    openExactAlarmSettings: () => openSettings('settings:exact-alarms'),
    async display(notification) {
      const { notificationPermission, shownNotifications } = device.getState();
      if (notificationPermission !== 'granted') return;
      const others = shownNotifications.filter(
        ({ id }) => id !== notification.id,
      );
      device.setState({ shownNotifications: [...others, notification] });
    },
    async schedule(notification, time) {
      if (time.getTime() <= Date.now()) {
        throw new Error(
          `time must be in the future, received ${time.toISOString()}`,
        );
      }
      const others = device
        .getState()
        .scheduledNotifications.filter(({ id }) => id !== notification.id);
      if (others.length >= ANDROID_TRIGGER_LIMIT) {
        throw new Error(`At most ${ANDROID_TRIGGER_LIMIT} triggers may exist`);
      }
      device.setState({
        scheduledNotifications: [
          ...others,
          { ...notification, timestamp: time.getTime() },
        ],
      });
    },
    getScheduledIds: async () =>
      device.getState().scheduledNotifications.map(({ id }) => id),
    async cancelScheduled(ids) {
      device.setState((state) => ({
        scheduledNotifications: state.scheduledNotifications.filter(
          ({ id }) => !ids.includes(id),
        ),
      }));
    },
    onPress(listener) {
      const { launchLink } = device.getState();
      if (launchLink) {
        device.setState({ launchLink: null });
        listener(launchLink);
      }
      return device.notificationPresses.subscribe(listener);
    },
  };
}
