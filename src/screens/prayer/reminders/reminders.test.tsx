import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../../dev/testing/formActions';
import { PARIS } from '../../../../dev/testing/places';
import { renderPrayerApp } from '../../../../dev/testing/renderPrayerApp';
import { createReminderSettings } from '../../../domain/reminders/reminderSettings';

const GRANTED = { notificationPermission: 'granted' };
const FAJR_ID = 'prayer-2027-02-16-fajr';

async function renderScreen({
  name = 'PrayerTimes',
  deviceState = GRANTED,
  settings = {},
} = {}) {
  const { device } = await renderPrayerApp(
    { place: PARIS, ...settings },
    { screen: name, deviceState },
  );
  return {
    device,
    findScheduled: (id) =>
      device.getState().scheduledNotifications.find((item) => item.id === id),
  };
}

beforeEach(() =>
  jest.useFakeTimers({ now: new Date('2027-02-15T12:00+01:00') }),
);
afterEach(() => jest.useRealTimers());

describe('the bell’s sheet', () => {
  it.each([
    ['Aucun', undefined],
    ['Réveil', 'prayerAlarm'],
  ])('applies the mode %s', async (mode, expectedChannel) => {
    const { findScheduled } = await renderScreen();
    await waitFor(() => expect(findScheduled(FAJR_ID)).toBeDefined());

    await pressButton(/^Rappel de Fajr/);
    await pressControl('radio', mode);

    await waitFor(() =>
      expect(findScheduled(FAJR_ID)?.channel).toBe(expectedChannel),
    );
  });

  it('shows the time of the next earlier alert', async () => {
    await renderScreen();

    await pressButton(/^Rappel de Fajr/);
    await pressButton(/^Augmenter/);

    expect(
      await screen.findByText(/^Demain à 06:\d\d, pour le suhur$/),
    ).toBeOnTheScreen();
  });

  it('shows until when the reminders are scheduled', async () => {
    await renderScreen();

    await pressButton(/^Rappel de Fajr/);

    expect(
      await screen.findByText('Rappels programmés jusqu’au lundi 22 février'),
    ).toBeOnTheScreen();
  });

  it('says when the earlier alerts end sooner', async () => {
    await renderScreen({
      settings: { reminders: createReminderSettings(() => true, 10) },
    });

    await pressButton(/^Rappel de Fajr/);

    expect(
      await screen.findByText(/alertes en avance jusqu’au mardi 16 février/),
    ).toBeOnTheScreen();
  });

  it('schedules a test', async () => {
    const { findScheduled } = await renderScreen();

    await pressButton(/^Rappel de Fajr/);
    await pressButton('Essayer dans 10 secondes');

    expect(await screen.findByText(/^Essai programmé/)).toBeOnTheScreen();
    expect(findScheduled('reminder-test').title).toBe('Essai · Fajr');
  });
});

describe('granting notifications', () => {
  it.each(['PrayerTimes', 'NotificationPreferences'])(
    'from %s schedules the reminders',
    async (name) => {
      const { findScheduled } = await renderScreen({ name, deviceState: {} });

      await pressButton('Autoriser les notifications');

      await waitFor(() => expect(findScheduled(FAJR_ID)).toBeDefined());
    },
  );

  it('leads on to the exact-alarm permission', async () => {
    const { device } = await renderScreen({
      name: 'NotificationPreferences',
      deviceState: { canScheduleExactly: false },
    });

    await pressButton('Autoriser les notifications');
    await pressButton('Autoriser les alarmes');

    expect(device.getState().openedUrls).toEqual(['settings:exact-alarms']);
  });
});

it.each([
  [
    { notificationPermission: 'denied' },
    'Ouvrir les réglages',
    'settings:notifications',
  ],
  [
    { ...GRANTED, blockedChannels: ['prayer'] },
    'Ouvrir les réglages',
    'settings:prayer',
  ],
  [
    { ...GRANTED, canScheduleExactly: false },
    'Autoriser les alarmes',
    'settings:exact-alarms',
  ],
])(
  'leads to the system setting for %j',
  async (deviceState, buttonName, expectedUrl) => {
    const { device } = await renderScreen({ deviceState });

    await pressButton(buttonName);

    expect(device.getState().openedUrls).toEqual([expectedUrl]);
  },
);
