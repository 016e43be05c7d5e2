import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { t } from '../../i18n';
import { colors } from '../../theme';
import type { ErrorReporter } from '../errorReporter';
import type { KeyValueStorage } from '../keyValueStorage';
import type {
  LocalNotification,
  NotificationChannel,
  NotificationPermissions,
  Notifications,
} from '../notifications';
import { createPressDispatcher } from './pressDispatcher';

const PERMISSION_REQUESTED_KEY = 'notifications.permissionRequested';
/** Android 13 introduced the runtime notification permission. */
const RUNTIME_PERMISSION_API_LEVEL = 33;

const CHANNEL_IMPORTANCE: Record<NotificationChannel, AndroidImportance> = {
  prayer: AndroidImportance.HIGH,
  news: AndroidImportance.DEFAULT,
};

/** On Android, Notifee parses the title and the body as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

/** Also creates the Android channel, without which the notification is dropped. */
async function prepareNotification({
  id,
  channel,
  title,
  body,
  link,
}: LocalNotification): Promise<Notification> {
  const importance = CHANNEL_IMPORTANCE[channel];
  await notifee.createChannel({
    id: channel,
    name: t(`notificationChannels.${channel}.name`),
    description: t(`notificationChannels.${channel}.description`),
    importance,
    sound: 'default',
  });

  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    // An id can be reused, so it does not identify a tap by itself.
    data: { link, pressId: `${id}:${Date.now()}` },
    android: {
      channelId: channel,
      importance,
      sound: 'default',
      smallIcon: 'ic_notification',
      color: colors.primary,
      showTimestamp: true,
      // Notifee rejects a big-text style with empty text.
      ...(body && {
        style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      }),
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default', threadId: channel },
  };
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
    };
  }

  return {
    getPermissions,

    async requestPermission() {
      await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermissions();
    },

    // Notifee's function does nothing on iOS.
    openNotificationSettings: () =>
      Platform.OS === 'ios'
        ? Linking.openSettings()
        : notifee.openNotificationSettings(),

    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),

    async display(notification) {
      await notifee.displayNotification(
        await prepareNotification(notification),
      );
    },

    async schedule(notification, time) {
      // Notifee silently drops an exact trigger that lacks the alarm permission.
      const { canScheduleExactly } = await getPermissions();
      await notifee.createTriggerNotification(
        await prepareNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: time.getTime(),
          alarmManager: {
            type: canScheduleExactly
              ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
              : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
          },
        },
      );
    },

    getScheduledIds: () => notifee.getTriggerNotificationIds(),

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
