import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';
import type { PrayerName } from '../../domain/prayer/prayer';
import type { PlannedReminder } from '../../domain/reminders/planReminders';
import { HOUR_MS } from '../../domain/time/isoDate';
import type { NotificationPermissions } from '../../platform/notifications';
import type { PrayerSettingsStore } from '../../store/prayerSettingsStore';
import type { CoreServices } from '../createCoreServices';
import type { HijriCalendarStore } from '../createHijriCalendarStore';
import { planNotifications } from './planNotifications';
import {
  createTestNotification,
  REMINDER_ID_PREFIX,
  type ScheduledNotification,
} from './reminderNotifications';
import type { ReminderSource } from './ReminderSource';

export const TEST_DELAY_SEC = 10;

/** Android delivers an inexact alarm up to an hour late, and later still in battery saver. */
const MAX_DELIVERY_DELAY_MS = 2 * HOUR_MS;
const TEST_SLOT_COUNT = 1;

interface ReminderState {
  /** The prayer reminders that the system accepted in the last run. */
  scheduled: PlannedReminder[];
  isExactAlarmPromptPending: boolean;
}

export interface ReminderService {
  store: StoreApi<ReminderState>;
  /** Replaces the scheduled reminders with those of the current settings. Reports its own errors. */
  reschedule(): Promise<void>;
  /** Call it before the app starts. */
  addSource(source: ReminderSource): void;
  /** Asks for the notification permission, schedules the reminders, then asks for exact alarms if they need it. */
  requestPermissions(): Promise<NotificationPermissions>;
  scheduleTest(
    prayer: PrayerName,
    mode: PlannedReminder['mode'],
  ): Promise<void>;
}

function isAwaitingDelivery(time: Date, now: Date): boolean {
  const delayMs = now.getTime() - time.getTime();
  return delayMs >= 0 && delayMs < MAX_DELIVERY_DELAY_MS;
}

export function createReminderService(
  { adapters: { notifications }, lifecycle, ...core }: CoreServices,
  settingsStore: PrayerSettingsStore,
  calendarStore: HijriCalendarStore,
): ReminderService {
  const { reportError, waitUntilLoaded } = core;
  const store = createStore<ReminderState>(() => ({
    scheduled: [],
    isExactAlarmPromptPending: false,
  }));
  const sources: ReminderSource[] = [];
  const runExclusively = pLimit(1);
  let queuedRun: Promise<void> | null = null;

  /** One rejection, such as a time that has just passed, must not cost the other reminders. */
  async function scheduleAll(planned: ScheduledNotification[]): Promise<void> {
    const results = await Promise.all(
      planned.map(({ notification, time, reminder }) =>
        notifications
          .schedule(notification, time)
          .then(() => reminder, reportError),
      ),
    );
    store.setState({ scheduled: results.flatMap((result) => result ?? []) });
  }

  async function replaceReminders(): Promise<void> {
    const { display, canScheduleExactly } =
      await notifications.getPermissions();
    if (canScheduleExactly)
      store.setState({ isExactAlarmPromptPending: false });
    const existing = (await notifications.listScheduled()).filter(({ id }) =>
      id.startsWith(REMINDER_ID_PREFIX),
    );
    const now = new Date();
    const lateIds = existing
      .filter(({ time }) => isAwaitingDelivery(time, now))
      .map(({ id }) => id);
    const slotCount =
      display === 'granted'
        ? notifications.maxScheduledCount - TEST_SLOT_COUNT - lateIds.length
        : 0;
    const planned = planNotifications({
      settings: settingsStore.getState(),
      calendar: calendarStore.getState(),
      sources,
      now,
    }).slice(0, slotCount);
    const keptIds = [
      ...lateIds,
      ...planned.map(({ notification }) => notification.id),
    ];
    // Obsolete reminders go first, so that the total never passes the platform's limit.
    await notifications.cancelScheduled(
      existing.map(({ id }) => id).filter((id) => !keptIds.includes(id)),
    );
    await scheduleAll(planned);
  }

  // A burst of changes shares the one run that has not started yet.
  function reschedule(): Promise<void> {
    queuedRun ??= runExclusively(async () => {
      await waitUntilLoaded();
      queuedRun = null;
      await replaceReminders().catch(reportError);
    });
    return queuedRun;
  }

  function rescheduleOnChange(
    dependency: Pick<ReminderSource, 'subscribe'>,
  ): void {
    lifecycle.addForegroundService(() =>
      dependency.subscribe(() => void reschedule()),
    );
  }

  rescheduleOnChange(settingsStore);
  // An announcement can also arrive in a background fetch.
  calendarStore.subscribe(() => void reschedule());
  lifecycle.addRefreshTask(async (trigger) => {
    if (trigger !== 'reconnect') await reschedule();
  });

  return {
    store,
    reschedule,
    addSource(source) {
      sources.push(source);
      rescheduleOnChange(source);
    },
    async requestPermissions() {
      const current = await notifications.getPermissions();
      const permissions =
        current.display === 'undetermined'
          ? await notifications.requestPermission()
          : current;
      await reschedule();
      store.setState(({ scheduled }) => ({
        isExactAlarmPromptPending:
          scheduled.length > 0 && !permissions.canScheduleExactly,
      }));
      return permissions;
    },
    scheduleTest: (prayer, mode) =>
      notifications.schedule(
        createTestNotification(prayer, mode),
        new Date(Date.now() + TEST_DELAY_SEC * 1000),
      ),
  };
}
