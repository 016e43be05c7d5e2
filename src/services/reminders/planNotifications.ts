import type { HijriCalendar } from '../../domain/hijri/hijriDate';
import {
  getPrayerParameters,
  type PrayerSettings,
} from '../../domain/prayer/prayerSettings';
import {
  listReminderDays,
  planReminders,
} from '../../domain/reminders/planReminders';
import {
  createExpiryNotification,
  createOptionalNotification,
  createPrayerNotification,
  type ScheduledNotification,
} from './reminderNotifications';
import type { ReminderSource } from './ReminderSource';

interface PlanInput {
  settings: PrayerSettings;
  calendar: HijriCalendar;
  sources: ReminderSource[];
  now: Date;
}

/** Returns every notification, by priority: the on-time reminders, their expiry notice, then the others, nearest first. */
export function planNotifications({
  settings,
  calendar,
  sources,
  now,
}: PlanInput): ScheduledNotification[] {
  const { place } = settings;
  const parameters = getPrayerParameters(settings);
  const prayerDays = parameters
    ? listReminderDays({ ...parameters, ...calendar }, now)
    : [];
  const prayerNotifications = place
    ? planReminders(prayerDays, settings.reminders, calendar, now).map(
        (reminder) => createPrayerNotification(reminder, place),
      )
    : [];
  const onTime = prayerNotifications.filter(
    ({ reminder }) => !reminder?.leadMinutes,
  );
  const expiry = onTime
    .slice(-1)
    .map(({ time }) => createExpiryNotification(time));
  const others = [
    ...prayerNotifications.filter(({ reminder }) => reminder?.leadMinutes),
    ...sources
      .flatMap((source) => source.listReminders({ now, prayerDays }))
      .filter(({ time }) => time > now)
      .map(createOptionalNotification),
  ].sort((first, second) => first.time.getTime() - second.time.getTime());
  return [...onTime, ...expiry, ...others];
}
