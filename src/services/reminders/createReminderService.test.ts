import { deliverDueNotifications } from '../../../dev/device/createSimulatedNotifications';
import { launchReminderService } from '../../../dev/testing/launchReminderService';
import { createReminderSettings } from '../../domain/reminders/reminderSettings';
import { DAY_MS, HOUR_MS } from '../../domain/time/isoDate';
import { updateReminder } from '../../store/prayerSettingsStore';

afterEach(() => jest.useRealTimers());

describe('without exact alarms', () => {
  const DHUHR_ID = 'prayer-2027-01-10-dhuhr';

  /** Runs a background fetch `delayMs` after the time of Dhuhr. */
  async function fetchAfterDhuhr(delayMs) {
    const context = await launchReminderService({
      deviceState: { canScheduleExactly: false },
    });
    await context.reschedule();
    jest.setSystemTime(context.findScheduled(DHUHR_ID).timestamp + delayMs);
    await context.device.runBackgroundFetch();
    return context;
  }

  it('delivers a late reminder despite a background fetch', async () => {
    const { device } = await fetchAfterDhuhr(120_000);

    jest.setSystemTime(Date.now() + HOUR_MS);
    deliverDueNotifications(device);

    expect(device.getState().shownNotifications).toMatchObject([
      { id: DHUHR_ID },
    ]);
  });

  it('cancels a reminder that is hours overdue', async () => {
    const { findScheduled } = await fetchAfterDhuhr(3 * HOUR_MS);

    expect(findScheduled(DHUHR_ID)).toBeUndefined();
  });
});

it('leaves a slot for the test reminder, and does not cancel it', async () => {
  const { services, reschedule, findScheduled } = await launchReminderService({
    settings: { reminders: createReminderSettings(() => true, 10) },
  });
  await reschedule();

  await services.reminders.scheduleTest('fajr', 'alarm');
  await reschedule();

  expect(findScheduled('reminder-test').channel).toBe('prayerAlarm');
});

it('leaves one reminder per prayer after two reschedules at once', async () => {
  const { reschedule, listReminders } = await launchReminderService();

  await Promise.all([reschedule(), reschedule()]);

  expect(listReminders()).toHaveLength(35);
});

it('applies a change made while a reschedule is running', async () => {
  const { adapters, store, reschedule, listReminders } =
    await launchReminderService();
  const { schedule } = adapters.notifications;
  let secondRun;
  adapters.notifications.schedule = (...parameters) => {
    updateReminder(store, 'fajr', { mode: 'none' });
    secondRun ??= reschedule();
    return schedule(...parameters);
  };

  await reschedule();
  await secondRun;

  expect(listReminders()).toHaveLength(28);
});

it('stays under Android’s limit when all six times are replaced days later', async () => {
  const { adapters, store, reschedule, listScheduled } =
    await launchReminderService();
  updateReminder(store, 'sunrise', { mode: 'ring' });
  await reschedule();

  jest.setSystemTime(Date.now() + 5 * DAY_MS);
  await reschedule();

  // Seven days, the expiry notice, and that morning's undelivered sunrise.
  expect(listScheduled()).toHaveLength(44);
  expect(adapters.errorReporter.errors).toEqual([]);
});

it('cancels everything, the last notice included, when all reminders are off', async () => {
  const { store, reschedule, listScheduled } = await launchReminderService();
  await reschedule();

  store.setState({ reminders: createReminderSettings(() => false, 0) });
  await reschedule();

  expect(listScheduled()).toEqual([]);
});

it('schedules nothing without the permission', async () => {
  const { reschedule, listScheduled } = await launchReminderService({
    deviceState: { notificationPermission: 'denied' },
  });

  await reschedule();

  expect(listScheduled()).toEqual([]);
});

it('schedules the other reminders when the system rejects one', async () => {
  const { adapters, reschedule, listReminders } = await launchReminderService();
  const { schedule } = adapters.notifications;
  adapters.notifications.schedule = (notification, time) =>
    notification.id === 'prayer-2027-01-10-dhuhr'
      ? Promise.reject(new Error('rejected'))
      : schedule(notification, time);

  await reschedule();

  expect(listReminders()).toHaveLength(34);
  expect(adapters.errorReporter.errors).toHaveLength(1);
});

it('extends the reminders in a background fetch', async () => {
  const { device, reschedule, listReminders } = await launchReminderService();
  await reschedule();

  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  await device.runBackgroundFetch();

  expect(listReminders().at(-1).id).toBe('prayer-2027-01-19-fajr');
});
