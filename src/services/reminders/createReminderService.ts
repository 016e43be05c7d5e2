import type { PrayerSettingsStore } from '../../store/prayerSettingsStore';
import type { CoreServices } from '../createCoreServices';
import {
  createReminderNotifications,
  REMINDER_ID_PREFIX,
} from './createReminderNotifications';
import type { ReminderSource } from './ReminderSource';

export interface ReminderService {
  /** Replaces the scheduled reminders with those of the current settings. Reports its own errors. */
  reschedule(): Promise<void>;
  /** Call it before the app starts. */
  addSource(source: ReminderSource): void;
}

export function createReminderService(
  { adapters: { notifications }, lifecycle, reportError }: CoreServices,
  store: PrayerSettingsStore,
): ReminderService {
  let lastRun = store.loaded;
  let isRunQueued = false;
  const sources: ReminderSource[] = [];

  async function replaceReminders(): Promise<void> {
    const { display } = await notifications.getPermissions();
    const scheduledIds = (await notifications.listScheduled()).map(
      ({ id }) => id,
    );
    const reminders =
      display === 'granted'
        ? createReminderNotifications(store.getState(), sources, new Date())
        : [];
    const plannedIds = new Set(
      reminders.map(({ notification }) => notification.id),
    );
    // Obsolete reminders go first, so that the total never passes Android's limit of 50.
    await notifications.cancelScheduled(
      scheduledIds.filter(
        (id) => id.startsWith(REMINDER_ID_PREFIX) && !plannedIds.has(id),
      ),
    );
    // One rejection, such as a time that has just passed, must not cost the other reminders.
    await Promise.all(
      reminders.map(({ notification, time }) =>
        notifications.schedule(notification, time).catch(reportError),
      ),
    );
  }

  // Runs never overlap, and a burst of changes shares the one run that has not started yet.
  function reschedule(): Promise<void> {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(() => {
        isRunQueued = false;
        return replaceReminders().catch(reportError);
      });
    }
    return lastRun;
  }

  lifecycle.addForegroundService(() =>
    store.subscribe(() => void reschedule()),
  );
  lifecycle.addRefreshTask(async (trigger) => {
    if (trigger !== 'reconnect') await reschedule();
  });

  function addSource(source: ReminderSource): void {
    sources.push(source);
    lifecycle.addForegroundService(() =>
      source.subscribe(() => void reschedule()),
    );
  }

  return { reschedule, addSource };
}
