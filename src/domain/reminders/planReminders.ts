import { isRamadan, type HijriCalendar } from '../hijri/hijriDate';
import type { PrayerParameters } from '../prayer/calculatePrayerTimes';
import {
  listOccurrences,
  listPrayerDays,
  type PrayerDay,
  type PrayerOccurrence,
} from '../prayer/prayerSchedule';
import { addDays, DAY_MS, MINUTE_MS } from '../time/isoDate';
import { getDateInTimeZone } from '../time/timeZone';
import type { ReminderMode, ReminderSettings } from './reminderSettings';

export interface PlannedReminder extends PrayerOccurrence {
  mode: Exclude<ReminderMode, 'none'>;
  /** 0 for the reminder on time. */
  leadMinutes: number;
  triggerTime: Date;
  isInRamadan: boolean;
}

/** Six times a day for seven days stays under Android's limit of 50 scheduled notifications. */
const REMINDER_DAY_COUNT = 7;

/** The days that can have a reminder. Yesterday is one, because its Isha can fall after midnight. */
export function listReminderDays(
  parameters: PrayerParameters,
  now: Date,
): PrayerDay[] {
  const yesterday = addDays(getDateInTimeZone(now, parameters.timeZone), -1);
  return listPrayerDays(parameters, yesterday, REMINDER_DAY_COUNT + 2);
}

/** Isha belongs to the Hijri day that starts at sunset, so Ramadan's first one is on its eve. */
function isPrayerInRamadan(
  { prayer, date }: PrayerOccurrence,
  calendar: HijriCalendar,
): boolean {
  return isRamadan(prayer === 'isha' ? addDays(date, 1) : date, calendar);
}

/** Returns the on-time reminders and the earlier alerts of the next seven days, in the prayers' order. */
export function planReminders(
  days: PrayerDay[],
  settings: ReminderSettings,
  calendar: HijriCalendar,
  now: Date,
): PlannedReminder[] {
  const end = new Date(now.getTime() + REMINDER_DAY_COUNT * DAY_MS);
  return listOccurrences(days)
    .filter(({ time }) => time <= end)
    .flatMap((occurrence) => {
      const { mode, leadMinutes, isLeadRamadanOnly } =
        settings[occurrence.prayer];
      if (mode === 'none') return [];
      const isInRamadan = isPrayerInRamadan(occurrence, calendar);
      const hasLead = leadMinutes > 0 && (isInRamadan || !isLeadRamadanOnly);
      return (hasLead ? [leadMinutes, 0] : [0]).map((minutes) => ({
        ...occurrence,
        mode,
        isInRamadan,
        leadMinutes: minutes,
        triggerTime: new Date(occurrence.time.getTime() - minutes * MINUTE_MS),
      }));
    })
    .filter(({ triggerTime }) => triggerTime > now);
}
