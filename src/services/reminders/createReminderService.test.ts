import { createTestServices } from '../../../dev/testing/createTestServices';
import {
  BRUSSELS,
  createSettingsAt,
  PARIS,
  TROMSO,
} from '../../../dev/testing/places';
import { DAY_MS } from '../../domain/time/isoDate';
import { setReminderEnabled } from '../../store/prayerSettingsStore';

const NOW = '2027-01-10T10:00+01:00';

async function launchReminderService({
  now = NOW,
  settings = {},
  deviceState = {},
} = {}) {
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
    findScheduled: (id) =>
      listScheduled().find((notification) => notification.id === id),
  };
}

afterEach(() => jest.useRealTimers());

it('schedules the five prayers for seven days', async () => {
  const { reschedule, listReminders } = await launchReminderService();

  await reschedule();

  expect(listReminders()).toHaveLength(35);
  expect(listReminders().at(-1).id).toBe('prayer-2027-01-17-fajr');
});

it('gives a reminder the time, the place and a link to the prayer times', async () => {
  const { reschedule, findScheduled } = await launchReminderService();

  await reschedule();

  expect(findScheduled('prayer-2027-01-11-fajr')).toMatchObject({
    title: 'Fajr\u00a0: c’est l’heure de la prière',
    body: '07:21 · Paris',
    link: 'oulfa://prayer-times',
    timestamp: Date.parse('2027-01-11T07:21+01:00'),
  });
});

it('triggers a reminder early by the lead', async () => {
  const { reschedule, findScheduled } = await launchReminderService({
    settings: { reminderLeadMinutes: 15 },
  });

  await reschedule();

  expect(findScheduled('prayer-2027-01-11-fajr')).toMatchObject({
    title: 'Fajr dans 15\u00a0min',
    timestamp: Date.parse('2027-01-11T07:06+01:00'),
  });
});

it('says that a time is estimated', async () => {
  const { reschedule, findScheduled } = await launchReminderService({
    now: '2027-06-21T12:00+02:00',
    settings: { place: BRUSSELS },
  });

  await reschedule();

  expect(findScheduled('prayer-2027-06-21-isha').body).toBe(
    '23:04 (heure estimée) · Bruxelles',
  );
});

it('keeps the reminder of an Isha after midnight', async () => {
  const { reschedule, findScheduled } = await launchReminderService({
    now: '2027-06-21T20:00+02:00',
    settings: createSettingsAt(PARIS, { method: 'mwl' }),
  });
  await reschedule();

  jest.setSystemTime(new Date('2027-06-22T00:30+02:00'));
  await reschedule();

  expect(findScheduled('prayer-2027-06-21-isha').timestamp).toBe(
    Date.parse('2027-06-22T01:07+02:00'),
  );
});

it.each([
  ['2027-01-16', ['fajr', 'dhuhr', 'maghrib', 'isha']],
  ['2027-06-21', ['dhuhr', 'asr']],
])(
  'schedules only the times that exist in Tromsø on %s',
  async (date, expected) => {
    const { reschedule, listReminders } = await launchReminderService({
      now: `${date}T00:00Z`,
      settings: { place: TROMSO },
    });

    await reschedule();

    const ids = listReminders()
      .map(({ id }) => id)
      .filter((id) => id.includes(date));
    expect(ids).toEqual(expected.map((prayer) => `prayer-${date}-${prayer}`));
  },
);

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
    setReminderEnabled(store, 'fajr', false);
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
  setReminderEnabled(store, 'sunrise', true);
  await reschedule();

  jest.setSystemTime(Date.parse(NOW) + 5 * DAY_MS);
  await reschedule();

  expect(listScheduled()).toHaveLength(43);
  expect(adapters.errorReporter.errors).toEqual([]);
});

it('ends with a notice that asks to open the app', async () => {
  const { reschedule, listReminders, findScheduled } =
    await launchReminderService();

  await reschedule();

  const notice = findScheduled('prayer-expiry');
  expect(notice.body).toMatch(/^Ouvrez Oulfa/);
  expect(notice.timestamp).toBeGreaterThan(listReminders().at(-1).timestamp);
});

it('cancels everything, the last notice included, when all reminders are off', async () => {
  const { store, reschedule, listScheduled } = await launchReminderService();
  await reschedule();

  store.setState({ notify: {} });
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

  jest.setSystemTime(Date.parse(NOW) + 2 * DAY_MS);
  await device.runBackgroundFetch();

  expect(listReminders().at(-1).id).toBe('prayer-2027-01-19-fajr');
});
