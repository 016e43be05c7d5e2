import type { PlannedReminder } from '../../../domain/reminders/planReminders';
import type { ReminderSetting } from '../../../domain/reminders/reminderSettings';
import { addDays, type IsoDate } from '../../../domain/time/isoDate';
import {
  formatTimeInTimeZone,
  getDateInTimeZone,
} from '../../../domain/time/timeZone';
import { t } from '../../../i18n';
import {
  formatDay,
  formatDayHeading,
  WEEKDAY_PATTERN,
} from '../../../i18n/formatDay';

/** "Sonnerie" or "Réveil, aussi 45 min avant en Ramadan". */
export function formatReminderSetting(setting: ReminderSetting): string {
  const mode = t(`reminders.modes.${setting.mode}.name`);
  if (setting.mode === 'none' || setting.leadMinutes === 0) return mode;
  return t(
    setting.isLeadRamadanOnly
      ? 'reminders.summary.ramadanLead'
      : 'reminders.summary.lead',
    { mode, minutes: setting.leadMinutes },
  );
}

function formatTriggerTime(
  triggerTime: Date,
  today: IsoDate,
  timeZone: string,
): string {
  const date = getDateInTimeZone(triggerTime, timeZone);
  const time = formatTimeInTimeZone(triggerTime, timeZone);
  if (date === today) return t('reminders.lead.today', { time });
  if (date === addDays(today, 1)) return t('reminders.lead.tomorrow', { time });
  return t('reminders.lead.onDay', {
    day: formatDayHeading(date, WEEKDAY_PATTERN),
    time,
  });
}

/** "Demain à 05:29, pour le suhur". */
export function formatEarlyAlert(
  { prayer, triggerTime, isInRamadan }: PlannedReminder,
  today: IsoDate,
  timeZone: string,
): string {
  const when = formatTriggerTime(triggerTime, today, timeZone);
  return prayer === 'fajr' && isInRamadan
    ? t('reminders.lead.forSuhur', { when })
    : when;
}

/** Says until when one prayer's reminders are scheduled. Null when none is. */
export function formatCoverage(scheduled: PlannedReminder[]): string | null {
  const lastOnTime = scheduled.filter(({ leadMinutes }) => !leadMinutes).at(-1);
  const lastEarly = scheduled.filter(({ leadMinutes }) => leadMinutes).at(-1);
  if (!lastOnTime) return null;
  const date = formatDay(lastOnTime.date, WEEKDAY_PATTERN);
  return lastEarly && lastEarly.date < lastOnTime.date
    ? t('reminders.leadScheduledUntil', {
        date,
        leadDate: formatDay(lastEarly.date, WEEKDAY_PATTERN),
      })
    : t('reminders.scheduledUntil', { date });
}
