import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import { Linking, Platform } from 'react-native';
import type { ErrorReporter } from '../errorReporter';
import type { KeyValueStorage } from '../keyValueStorage';
import {
  NOTIFICATION_CHANNELS,
  type LocalNotification,
  type NotificationChannel,
  type NotificationPermissions,
  type Notifications,
} from '../notifications';
import {
  IOS_ALARM_CATEGORY,
  toAndroidChannel,
  toNativeNotification,
} from './notificationContent';
import { createPressDispatcher } from './pressDispatcher';

const PERMISSION_REQUESTED_KEY = 'notifications.permissionRequested';
/** Android 13 introduced the runtime notification permission. */
const RUNTIME_PERMISSION_API_LEVEL = 33;

/** iOS keeps the 64 nearest notifications. Notifee documents a limit of 50 on Android. */
const MAX_SCHEDULED_COUNT = Platform.OS === 'ios' ? 64 : 50;

/** Also creates the Android channel, without which the notification is dropped, and the iOS alarm's action. */
async function prepareNotification(
  notification: LocalNotification,
): Promise<Notification> {
  await notifee.createChannel(toAndroidChannel(notification.channel));
  if (notification.channel === 'prayerAlarm') {
    await notifee.setNotificationCategories([IOS_ALARM_CATEGORY]);
  }
  return toNativeNotification(notification);
}

async function listBlockedChannels(): Promise<NotificationChannel[]> {
  const channels = await notifee.getChannels();
  return NOTIFICATION_CHANNELS.filter((channel) =>
    channels.some(({ id, blocked }) => id === channel && blocked),
  );
}

export function createNativeNotifications(
  storage: KeyValueStorage,
  errorReporter: ErrorReporter,
): Notifications {
  const pressDispatcher = createPressDispatcher();

  function dispatchPress(notification: Notification | undefined): void {
    const { link, pressId } = notification?.data ?? {};
    if (typeof link === 'string' && typeof pressId === 'string') {
      pressDispatcher.dispatch(pressId, link);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) dispatchPress(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  async function getDisplayPermission(
    status: AuthorizationStatus,
  ): Promise<NotificationPermissions['display']> {
    if (status === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
    if (status !== AuthorizationStatus.DENIED) return 'granted';

    // Android reports DENIED before the first prompt too.
    const isPromptPending =
      Platform.OS === 'android' &&
      Platform.Version >= RUNTIME_PERMISSION_API_LEVEL &&
      (await storage.getItem(PERMISSION_REQUESTED_KEY)) === null;
    return isPromptPending ? 'undetermined' : 'denied';
  }

  async function getPermissions(): Promise<NotificationPermissions> {
    const settings = await notifee.getNotificationSettings();
    return {
      display: await getDisplayPermission(settings.authorizationStatus),
      canScheduleExactly:
        settings.android.alarm !== AndroidNotificationSetting.DISABLED,
      blockedChannels: await listBlockedChannels(),
    };
  }

  return {
    maxScheduledCount: MAX_SCHEDULED_COUNT,

    getPermissions,

    async requestPermission() {
      await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermissions();
    },

    // The library's function does nothing on iOS.
    openNotificationSettings: (channel) =>
      Platform.OS === 'ios'
        ? Linking.openSettings()
        : notifee.openNotificationSettings(channel),

    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    async display(notification) {
      await notifee.displayNotification(
        await prepareNotification(notification),
      );
    },

    async cancelDisplayed(linkPrefix) {
      const displayed = await notifee.getDisplayedNotifications();
      const ids = displayed.flatMap(({ id, notification: { data } }) =>
        id && typeof data?.link === 'string' && data.link.startsWith(linkPrefix)
          ? [id]
          : [],
      );
      if (ids.length > 0) await notifee.cancelDisplayedNotifications(ids);
    },

    async schedule(notification, time) {
      await notifee.createTriggerNotification(
        await prepareNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: time.getTime(),
          // Without the alarm permission, the library falls back to an inexact alarm.
          alarmManager: {
            type:
              notification.channel === 'prayerAlarm'
                ? AlarmType.SET_ALARM_CLOCK
                : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE,
          },
        },
      );
    },

    async listScheduled() {
      const scheduled = await notifee.getTriggerNotifications();
      return scheduled.flatMap(({ notification: { id }, trigger }) =>
        id && trigger.type === TriggerType.TIMESTAMP
          ? [{ id, time: new Date(trigger.timestamp) }]
          : [],
      );
    },

    cancelScheduled: (ids) => notifee.cancelTriggerNotifications(ids),

    onPress(listener) {
      // On an Android cold start, the press event can be emitted before JavaScript runs.
      notifee
        .getInitialNotification()
        .then((initial) => dispatchPress(initial?.notification))
        .catch(errorReporter.report);
      return pressDispatcher.subscribe(listener);
    },
  };
}
