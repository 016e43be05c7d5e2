import { MINUTE_MS } from '../../src/domain/time/isoDate';
import type {
  LocalNotification,
  NotificationPermissions,
  Notifications,
} from '../../src/platform/notifications';
import type { SimulatedDevice } from './createSimulatedDevice';

const ANDROID_TRIGGER_LIMIT = 50;

/** Android may postpone an inexact alarm by up to an hour. */
const INEXACT_DELAY_MS = 20 * MINUTE_MS;

/** The system silently drops a notification that the user does not allow. */
function showNotification(
  device: SimulatedDevice,
  notification: LocalNotification,
): void {
  const { notificationPermission, blockedChannels, shownNotifications } =
    device.getState();
  if (notificationPermission !== 'granted') return;
  if (blockedChannels.includes(notification.channel)) return;
  const others = shownNotifications.filter(({ id }) => id !== notification.id);
  device.setState({ shownNotifications: [...others, notification] });
}

/** Fires the alarms that are due. One that was scheduled without the exact-alarm permission fires late. */
export function deliverDueNotifications(device: SimulatedDevice): void {
  const { scheduledNotifications } = device.getState();
  const due = scheduledNotifications.filter(
    ({ timestamp, isExact }) =>
      timestamp + (isExact ? 0 : INEXACT_DELAY_MS) <= Date.now(),
  );
  if (due.length === 0) return;
  device.setState({
    scheduledNotifications: scheduledNotifications.filter(
      (notification) => !due.includes(notification),
    ),
  });
  due.forEach((notification) => showNotification(device, notification));
}

export function createSimulatedNotifications(
  device: SimulatedDevice,
): Notifications {
  async function getPermissions(): Promise<NotificationPermissions> {
    const { notificationPermission, canScheduleExactly, blockedChannels } =
      device.getState();
    return {
      display: notificationPermission,
      canScheduleExactly,
      blockedChannels,
    };
  }

  async function openSettings(url: string): Promise<void> {
    device.setState((state) => ({ openedUrls: [...state.openedUrls, url] }));
  }

  return {
    maxScheduledCount: ANDROID_TRIGGER_LIMIT,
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
    openNotificationSettings: (channel) =>
      openSettings(`settings:${channel ?? 'notifications'}`),
    openExactAlarmSettings: () => openSettings('settings:exact-alarms'),
    display: async (notification) => showNotification(device, notification),
    async cancelDisplayed(linkPrefix) {
      device.setState((state) => ({
        shownNotifications: state.shownNotifications.filter(
          ({ link }) => !link.startsWith(linkPrefix),
        ),
      }));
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
          {
            ...notification,
            timestamp: time.getTime(),
            isExact: device.getState().canScheduleExactly,
          },
        ],
      });
    },
    listScheduled: async () =>
      device.getState().scheduledNotifications.map(({ id, timestamp }) => ({
        id,
        time: new Date(timestamp),
      })),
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
