import {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
} from 'react-native-notify-kit';
import { Platform } from 'react-native';
import { MINUTE_MS } from '../../domain/time/isoDate';
import { t } from '../../i18n';
import { colors } from '../../theme';
import type { LocalNotification, NotificationChannel } from '../notifications';

interface ChannelAlert {
  importance: AndroidImportance;
  /** `default`, or the name of a WAV file in android/app/src/main/res/raw. */
  sound?: string;
  /** Breaks through an iOS Focus. */
  isTimeSensitive?: boolean;
}

/** Android fixes a channel's sound and importance when it first creates that channel. */
const CHANNEL_ALERTS: Record<NotificationChannel, ChannelAlert> = {
  prayer: {
    importance: AndroidImportance.HIGH,
    sound: 'prayer_ring',
    isTimeSensitive: true,
  },
  prayerSilent: { importance: AndroidImportance.HIGH },
  // The library's patch plays a channel whose id ends in "Alarm" on the alarm stream.
  prayerAlarm: {
    importance: AndroidImportance.HIGH,
    sound: 'prayer_alarm',
    isTimeSensitive: true,
  },
  practice: { importance: AndroidImportance.DEFAULT, sound: 'default' },
  news: { importance: AndroidImportance.DEFAULT, sound: 'default' },
};

const ALARM_TIMEOUT_MS = 10 * MINUTE_MS;
const STOP_ACTION = { id: 'stop', title: t('notificationChannels.stopAlarm') };

export const IOS_ALARM_CATEGORY: IOSNotificationCategory = {
  id: 'prayerAlarm',
  actions: [STOP_ACTION],
};

const ANDROID_ALARM_OPTIONS: NotificationAndroid = {
  category: AndroidCategory.ALARM,
  visibility: AndroidVisibility.PUBLIC,
  loopSound: true,
  timeoutAfter: ALARM_TIMEOUT_MS,
  // The library cancels the notification, and so its sound, when an action is pressed.
  actions: [{ title: STOP_ACTION.title, pressAction: { id: STOP_ACTION.id } }],
};

/** On Android, the library parses the title and the body as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

export function toAndroidChannel(channel: NotificationChannel): AndroidChannel {
  const { importance, sound } = CHANNEL_ALERTS[channel];
  return {
    id: channel,
    name: t(`notificationChannels.${channel}.name`),
    description: t(`notificationChannels.${channel}.description`),
    importance,
    ...(sound && { sound }),
  };
}

export function toNativeNotification({
  id,
  channel,
  title,
  body,
  link,
}: LocalNotification): Notification {
  const { importance, sound, isTimeSensitive } = CHANNEL_ALERTS[channel];
  const isAlarm = channel === 'prayerAlarm';
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    // An id can be reused, so it does not identify a tap by itself.
    data: { link, pressId: `${id}:${Date.now()}` },
    android: {
      channelId: channel,
      // Android 7 has no channels, and reads these from the notification.
      importance,
      ...(sound ? { sound } : { defaults: [AndroidDefaults.VIBRATE] }),
      smallIcon: 'ic_notification',
      color: colors.primary,
      showTimestamp: true,
      // The library rejects a big-text style with empty text.
      ...(body && {
        style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      }),
      pressAction: { id: 'default' },
      ...(isAlarm && ANDROID_ALARM_OPTIONS),
    },
    ios: {
      threadId: channel,
      interruptionLevel: isTimeSensitive ? 'timeSensitive' : 'active',
      ...(sound && { sound: sound === 'default' ? sound : `${sound}.wav` }),
      ...(isAlarm && { categoryId: IOS_ALARM_CATEGORY.id }),
    },
  };
}
