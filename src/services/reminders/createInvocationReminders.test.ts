import { createTestServices } from '../../../dev/testing/createTestServices';
import { PARIS } from '../../../dev/testing/places';
import { INVOCATION_TARGETS } from '../../domain/invocations/invocationTargets';
import { MINUTE_MS } from '../../domain/time/isoDate';
import { setInvocationCounts } from '../../store/invocationStore';
import { createInvocationReminders } from './createInvocationReminders';

const DATE = '2027-01-11';
const MORNING_ID = INVOCATION_TARGETS.morning.id;

async function launchApp({ areRemindersEnabled = true } = {}) {
  const { services, device } = createTestServices({
    deviceState: { notificationPermission: 'granted' },
  });
  await services.waitUntilLoaded();
  services.prayerSettingsStore.setState({ place: PARIS });
  services.invocationStore.setState({ areRemindersEnabled });
  return {
    store: services.invocationStore,
    async findScheduled(idSuffix) {
      await services.reminders.reschedule();
      const { scheduledNotifications } = device.getState();
      return scheduledNotifications.find(({ id }) => id.endsWith(idSuffix));
    },
  };
}

beforeEach(() =>
  jest.useFakeTimers({
    now: new Date(`${DATE}T05:00+01:00`),
    advanceTimers: true,
  }),
);
afterEach(() => jest.useRealTimers());

it.each([
  ['morning', 'fajr'],
  ['evening', 'asr'],
])('schedules the %s reminder 20 minutes after %s', async (key, prayer) => {
  const { findScheduled } = await launchApp();

  const { timestamp } = await findScheduled(`${DATE}-${prayer}`);

  expect(await findScheduled(`${DATE}-${key}`)).toMatchObject({
    timestamp: timestamp + 20 * MINUTE_MS,
    link: `oulfa://invocation-session/${INVOCATION_TARGETS[key].id}`,
  });
});

it('schedules nothing while the switch is off', async () => {
  const { findScheduled } = await launchApp({ areRemindersEnabled: false });

  expect(await findScheduled('-morning')).toBeUndefined();
});

it('omits only the reminder of the day that is finished', async () => {
  const { store, findScheduled } = await launchApp();

  setInvocationCounts(store, MORNING_ID, {
    date: DATE,
    counts: {},
    isFinished: true,
  });

  expect((await findScheduled('-morning')).id).toContain('2027-01-12');
});

it.each([
  [false, 0],
  [true, 1],
])(
  'with isFinished %s, asks for %i rescheduling',
  async (isFinished, count) => {
    const { store } = await launchApp();
    const listener = jest.fn();
    createInvocationReminders(store).subscribe(listener);

    setInvocationCounts(store, MORNING_ID, {
      date: DATE,
      counts: {},
      isFinished,
    });

    expect(listener).toHaveBeenCalledTimes(count);
  },
);
