import type { PrayerSettings } from '../../src/domain/prayer/prayerSettings';
import type { DeviceState } from '../device/createSimulatedDevice';
import { createTestServices } from './createTestServices';
import { PARIS } from './places';

interface LaunchOptions {
  now?: string;
  settings?: Partial<PrayerSettings>;
  deviceState?: Partial<DeviceState>;
}

/** Starts the services in Paris with notifications granted, on fake timers that start at `now`. */
export async function launchReminderService({
  now = '2027-01-10T10:00+01:00',
  settings = {},
  deviceState = {},
}: LaunchOptions = {}) {
  jest.useFakeTimers({ now: new Date(now), advanceTimers: true });
  const context = createTestServices({
    deviceState: { notificationPermission: 'granted', ...deviceState },
  });
  await context.services.waitUntilLoaded();
  context.services.prayerSettingsStore.setState({ place: PARIS, ...settings });
  const listScheduled = () => context.device.getState().scheduledNotifications;
  return {
    ...context,
    store: context.services.prayerSettingsStore,
    reschedule: context.services.reminders.reschedule,
    listScheduled,
    listReminders: () =>
      listScheduled().filter(({ id }) => id !== 'prayer-expiry'),
    findScheduled: (id: string) =>
      listScheduled().find((notification) => notification.id === id),
  };
}
