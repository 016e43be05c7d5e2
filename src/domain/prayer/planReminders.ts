import { addDays, DAY_MS, MINUTE_MS } from '../time/isoDate';
import { getDateInTimeZone } from '../time/timeZone';
import type { PrayerParameters } from './calculatePrayerTimes';
import type { PrayerName } from './prayer';
import {
  listOccurrences,
  listPrayerDays,
  type PrayerOccurrence,
} from './prayerSchedule';

export interface ReminderPreferences {
  notify: Record<PrayerName, boolean>;
  reminderLeadMinutes: number;
}

export interface PlannedReminder extends PrayerOccurrence {
  triggerTime: Date;
}

/** Six times a day for seven days stays under Android's limit of 50 scheduled notifications. */
const REMINDER_DAY_COUNT = 7;

/** Returns the reminders that trigger within seven days of `now`, in chronological order. */
export function planReminders(
  parameters: PrayerParameters,
  { notify, reminderLeadMinutes }: ReminderPreferences,
  now: Date,
): PlannedReminder[] {
  // Yesterday is included because its Isha can fall after midnight.
  const yesterday = addDays(getDateInTimeZone(now, parameters.timeZone), -1);
  const days = listPrayerDays(parameters, yesterday, REMINDER_DAY_COUNT + 2);
  const end = new Date(now.getTime() + REMINDER_DAY_COUNT * DAY_MS);
  return listOccurrences(days)
    .filter(({ prayer }) => notify[prayer])
    .map((occurrence) => ({
      ...occurrence,
      triggerTime: new Date(
        occurrence.time.getTime() - reminderLeadMinutes * MINUTE_MS,
      ),
    }))
    .filter(({ triggerTime }) => triggerTime > now && triggerTime <= end);
}
