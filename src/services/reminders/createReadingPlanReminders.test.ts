import {
  flushPromises,
  launchServices,
} from '../../../dev/testing/launchServices';
import {
  savePageRead,
  saveReadingPlan,
} from '../../store/memberRecords/readingPlanRecords';

async function launchWithPlan(planReminderHour: number | null) {
  const app = await launchServices({
    deviceState: { notificationPermission: 'granted' },
  });
  app.services.lifecycle.start();
  saveReadingPlan(app.services.memberRecords, {
    startDate: '2027-01-11',
    endDate: '2027-01-13',
    ramadanYear: null,
    initialPageCount: 0,
  });
  app.services.quranReaderStore.setState({ planReminderHour });
  return app;
}

async function listReminderTimes({ device }): Promise<Date[]> {
  await jest.advanceTimersByTimeAsync(5000);
  await flushPromises();
  return device
    .getState()
    .scheduledNotifications.map(({ timestamp }) => new Date(timestamp));
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T10:00') }));
afterEach(() => jest.useRealTimers());

it('reminds at the chosen hour on each day of the plan', async () => {
  const app = await launchWithPlan(21);

  expect(await listReminderTimes(app)).toEqual(
    ['11', '12', '13'].map((day) => new Date(`2027-01-${day}T21:00`)),
  );
});

it('cancels the reminder of a day whose portion is read', async () => {
  const app = await launchWithPlan(21);
  await listReminderTimes(app);

  savePageRead(app.services.memberRecords, 202, '2027-01-11');

  expect(await listReminderTimes(app)).toEqual(
    ['12', '13'].map((day) => new Date(`2027-01-${day}T21:00`)),
  );
});

it('schedules nothing while the reminder is off', async () => {
  expect(await listReminderTimes(await launchWithPlan(null))).toEqual([]);
});
