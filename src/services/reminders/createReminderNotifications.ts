import type { Place } from '../../domain/location/place';
import {
  planReminders,
  type PlannedReminder,
} from '../../domain/prayer/planReminders';
import {
  getPrayerParameters,
  type PrayerSettings,
} from '../../domain/prayer/prayerSettings';
import { listPrayerDays } from '../../domain/prayer/prayerSchedule';
import { addDays, MINUTE_MS } from '../../domain/time/isoDate';
import {
  formatTimeInTimeZone,
  getDateInTimeZone,
} from '../../domain/time/timeZone';
import { t } from '../../i18n';
import { formatPlaceName } from '../../i18n/formatPrayer';
import type { LocalNotification } from '../../platform/notifications';
import type { ReminderSource } from './ReminderSource';

export const REMINDER_ID_PREFIX = 'prayer-';

const PRAYER_TIMES_LINK = 'oulfa://prayer-times';
const EXPIRY_DELAY_MS = 5 * MINUTE_MS;

interface ScheduledNotification {
  notification: LocalNotification;
  time: Date;
}

function getTitle({ prayer }: PlannedReminder, leadMinutes: number): string {
  const name = t(`prayer.names.${prayer}`);
  if (leadMinutes > 0)
    return t('prayer.reminder.titleBefore', { name, minutes: leadMinutes });
  return prayer === 'sunrise' ? name : t('prayer.reminder.titleNow', { name });
}

function createReminder(
  reminder: PlannedReminder,
  place: Place,
  leadMinutes: number,
): ScheduledNotification {
  return {
    time: reminder.triggerTime,
    notification: {
      id: `${REMINDER_ID_PREFIX}${reminder.date}-${reminder.prayer}`,
      channel: 'prayer',
      title: getTitle(reminder, leadMinutes),
      body: t(
        reminder.isEstimated
          ? 'prayer.reminder.bodyEstimated'
          : 'prayer.reminder.body',
        {
          time: formatTimeInTimeZone(reminder.time, place.timeZone),
          place: formatPlaceName(place),
        },
      ),
      link: PRAYER_TIMES_LINK,
    },
  };
}

/** Every rescheduling postpones it, so it shows only if the app has not run for seven days. */
function createExpiryNotice(
  lastReminder: PlannedReminder,
): ScheduledNotification {
  return {
    time: new Date(lastReminder.time.getTime() + EXPIRY_DELAY_MS),
    notification: {
      id: `${REMINDER_ID_PREFIX}expiry`,
      channel: 'prayer',
      title: t('prayer.reminder.expiryTitle'),
      body: t('prayer.reminder.expiryBody'),
      link: PRAYER_TIMES_LINK,
    },
  };
}

function createPrayerNotifications(
  settings: PrayerSettings,
  now: Date,
): ScheduledNotification[] {
  const { place, reminderLeadMinutes } = settings;
  const parameters = getPrayerParameters(settings);
  const reminders = parameters ? planReminders(parameters, settings, now) : [];
  const lastReminder = reminders.at(-1);
  if (!place || !lastReminder) return [];
  return [
    ...reminders.map((reminder) =>
      createReminder(reminder, place, reminderLeadMinutes),
    ),
    createExpiryNotice(lastReminder),
  ];
}

const MAX_SCHEDULED_COUNT = 50;

export function createReminderNotifications(
  settings: PrayerSettings,
  sources: ReminderSource[],
  now: Date,
): ScheduledNotification[] {
  const parameters = getPrayerParameters(settings);
  const prayerDays = parameters
    ? listPrayerDays(
        parameters,
        addDays(getDateInTimeZone(now, parameters.timeZone), -1),
        9,
      )
    : [];
  const optional = sources
    .flatMap((source) => source.listReminders({ now, prayerDays }))
    .filter(({ time }) => time > now)
    .sort((first, second) => first.time.getTime() - second.time.getTime())
    .map(({ id, time, ...content }): ScheduledNotification => ({
      time,
      notification: {
        ...content,
        id: REMINDER_ID_PREFIX + id,
        channel: 'prayer',
      },
    }));
  return [...createPrayerNotifications(settings, now), ...optional].slice(
    0,
    MAX_SCHEDULED_COUNT,
  );
}
