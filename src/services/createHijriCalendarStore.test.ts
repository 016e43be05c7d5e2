import {
  flushPromises,
  getRestartOptions,
  launchServices,
} from '../../dev/testing/launchServices';
import { PARIS } from '../../dev/testing/places';

const EID = { year: 1448, month: 10, startDate: '2027-03-09' };
const ROUTE = 'GET /month-announcements';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-08T21:00Z') }));
afterEach(() => jest.useRealTimers());

async function launchWithAnnouncement() {
  const context = await launchServices({
    handlers: { [ROUTE]: { items: [EID] } },
  });
  await context.services.content.revalidate();
  await flushPromises();
  return context;
}

it('holds the announcements as soon as an offline launch has loaded', async () => {
  const previous = await launchWithAnnouncement();
  previous.device.setState({ isOnline: false });

  const { services } = await launchServices(getRestartOptions(previous));

  expect(services.hijriCalendarStore.getState().monthAnnouncements).toEqual([
    EID,
  ]);
});

it('drops a withdrawn announcement', async () => {
  const { services, server } = await launchWithAnnouncement();
  server.handlers[ROUTE] = { items: [] };

  await services.content.revalidate();

  expect(services.hijriCalendarStore.getState().monthAnnouncements).toEqual([]);
});

it('removes the suhur reminder of Eid in a background fetch', async () => {
  const { services, server, device } = await launchServices({
    deviceState: { notificationPermission: 'granted' },
  });
  services.prayerSettingsStore.setState({ place: PARIS });
  await services.reminders.reschedule();
  const getFajrTitle = () =>
    device
      .getState()
      .scheduledNotifications.find(({ id }) => id === 'prayer-2027-03-09-fajr')
      .title;
  expect(getFajrTitle()).toMatch(/^Fin du suhur/);
  server.handlers[ROUTE] = { items: [EID] };

  await device.runBackgroundFetch();
  await flushPromises();

  expect(getFajrTitle()).toMatch(/^Fajr/);
});
