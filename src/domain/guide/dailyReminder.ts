import type { Schemas } from '../api/schemas';
import { DAY_MS } from '../time/isoDate';

type GuideItem = Schemas['GuideItem'];

/** Each reminder in turn, by the device's calendar day. */
export function getDailyReminder(
  items: GuideItem[],
  now: Date,
): GuideItem | undefined {
  const reminders = items.filter(({ type }) => type === 'reminder');
  const dayNumber =
    Date.UTC(now.getFullYear(), now.getMonth(), now.getDate()) / DAY_MS;
  return reminders[dayNumber % reminders.length];
}
