import type { PrayerDay } from '../../domain/prayer/prayerSchedule';

export interface OptionalReminder {
  /** Unique among all sources, such as `invocations-2027-02-08-morning`. */
  id: string;
  time: Date;
  title: string;
  body: string;
  /** The `oulfa://` link that a tap opens. */
  link: string;
}

/** A feature's reminders. The nearest ones take the slots that the prayers leave. */
export interface ReminderSource {
  /** Calls `listener` when the result of `listReminders` may have changed. */
  subscribe(listener: () => void): () => void;
  /** `prayerDays` runs from yesterday to seven days ahead, and is empty without a place. Past times are ignored. */
  listReminders(context: {
    now: Date;
    prayerDays: PrayerDay[];
  }): OptionalReminder[];
}
