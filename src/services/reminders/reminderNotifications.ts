import type { Place } from '../../domain/location/place';
import type { PrayerName } from '../../domain/prayer/prayer';
import type { PlannedReminder } from '../../domain/reminders/planReminders';
import { MINUTE_MS } from '../../domain/time/isoDate';
import { formatTimeInTimeZone } from '../../domain/time/timeZone';
import { t } from '../../i18n';
import { formatPlaceName } from '../../i18n/formatPrayer';
import type {
  LocalNotification,
  NotificationChannel,
} from '../../platform/notifications';
import type { OptionalReminder } from './ReminderSource';

/** Marks the notifications that a rescheduling may cancel. */
export const REMINDER_ID_PREFIX = 'prayer-';

export const CHANNELS_BY_MODE = {
  discreet: 'prayerSilent',
  ring: 'prayer',
  alarm: 'prayerAlarm',
} as const satisfies Record<PlannedReminder['mode'], NotificationChannel>;

const PRAYER_TIMES_LINK = 'oulfa://prayer-times';
const EXPIRY_DELAY_MS = 5 * MINUTE_MS;

export interface ScheduledNotification {
  notification: LocalNotification;
  time: Date;
  /** Set for the reminder of a prayer. */
  reminder?: PlannedReminder;
}

function getTitle({
  prayer,
  leadMinutes: minutes,
  isInRamadan,
}: PlannedReminder): string {
  if (isInRamadan && (prayer === 'fajr' || prayer === 'maghrib')) {
    return minutes > 0
      ? t(`reminders.titles.ramadan.${prayer}.before`, { minutes })
      : t(`reminders.titles.ramadan.${prayer}.now`);
  }
  const name = t(`prayer.names.${prayer}`);
  if (minutes > 0) return t('reminders.titles.before', { name, minutes });
  return prayer === 'sunrise' ? name : t('reminders.titles.now', { name });
}

export function createPrayerNotification(
  reminder: PlannedReminder,
  place: Place,
): ScheduledNotification {
  const { date, prayer, mode, leadMinutes, isEstimated } = reminder;
  const suffix = leadMinutes > 0 ? '-early' : '';
  return {
    reminder,
    time: reminder.triggerTime,
    notification: {
      id: `${REMINDER_ID_PREFIX}${date}-${prayer}${suffix}`,
      channel: CHANNELS_BY_MODE[mode],
      title: getTitle(reminder),
      body: t(isEstimated ? 'reminders.bodyEstimated' : 'reminders.body', {
        time: formatTimeInTimeZone(reminder.time, place.timeZone),
        place: formatPlaceName(place),
      }),
      link: PRAYER_TIMES_LINK,
    },
  };
}

export function createOptionalNotification({
  id,
  time,
  ...content
}: OptionalReminder): ScheduledNotification {
  return {
    time,
    notification: {
      ...content,
      id: `${REMINDER_ID_PREFIX}${id}`,
      channel: 'practice',
    },
  };
}

/** Every rescheduling postpones it, so it shows only if the app has not run for seven days. */
export function createExpiryNotification(
  lastReminderTime: Date,
): ScheduledNotification {
  return {
    time: new Date(lastReminderTime.getTime() + EXPIRY_DELAY_MS),
    notification: {
      id: `${REMINDER_ID_PREFIX}expiry`,
      channel: 'prayerSilent',
      title: t('reminders.expiry.title'),
      body: t('reminders.expiry.body'),
      link: PRAYER_TIMES_LINK,
    },
  };
}

export function createTestNotification(
  prayer: PrayerName,
  mode: PlannedReminder['mode'],
): LocalNotification {
  return {
    id: 'reminder-test',
    channel: CHANNELS_BY_MODE[mode],
    title: t('reminders.test.title', { name: t(`prayer.names.${prayer}`) }),
    body: t('reminders.test.body'),
    link: PRAYER_TIMES_LINK,
  };
}
