export type NotificationChannel = 'prayer' | 'news';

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
}

export interface Notifications {
  getPermissions(): Promise<NotificationPermissions>;
  requestPermission(): Promise<NotificationPermissions>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  display(notification: LocalNotification): Promise<void>;
  /** Exact when the system allows it. Rejects if `time` is past. Android holds 50 at most. */
  schedule(notification: LocalNotification, time: Date): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancelScheduled(ids: string[]): Promise<void>;
  /** Calls `listener` with the link of each tapped notification, including the one that launched the app. */
  onPress(listener: (link: string) => void): () => void;
}
