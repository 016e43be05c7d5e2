/**
 * A channel decides how a notification alerts. `prayer` rings, `prayerSilent` only vibrates,
 * `prayerAlarm` sounds until it is stopped, and `practice` is for invocations and reading.
 */
export const NOTIFICATION_CHANNELS = [
  'prayer',
  'prayerSilent',
  'prayerAlarm',
  'practice',
  'news',
] as const;

export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export interface LocalNotification {
  /** A notification replaces any shown or scheduled one with the same id. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  /** The `oulfa://` link that a tap opens. */
  link: string;
}

export interface NotificationPermissions {
  display: 'granted' | 'denied' | 'undetermined';
  /** Always true on iOS. */
  canScheduleExactly: boolean;
  /** The channels that the user turned off in Android's settings. */
  blockedChannels: NotificationChannel[];
}

export interface Notifications {
  /** The most notifications that may be scheduled at once. */
  maxScheduledCount: number;
  getPermissions(): Promise<NotificationPermissions>;
  requestPermission(): Promise<NotificationPermissions>;
  openNotificationSettings(channel?: NotificationChannel): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  display(notification: LocalNotification): Promise<void>;
  /** Removes from the notification center those whose link starts with `linkPrefix`. */
  cancelDisplayed(linkPrefix: string): Promise<void>;
  /** Exact when the system allows it, and otherwise late by up to an hour. Rejects if `time` is past. */
  schedule(notification: LocalNotification, time: Date): Promise<void>;
  /** The notifications that are not delivered yet, including the late ones. */
  listScheduled(): Promise<{ id: string; time: Date }[]>;
  cancelScheduled(ids: string[]): Promise<void>;
  /** Calls `listener` with the link of each tapped notification, including the one that launched the app. */
  onPress(listener: (link: string) => void): () => void;
}
