import { expect } from '@playwright/test';
import type { Phone } from './createPhone';
import { createStaffApi } from './createStaffApi';
import { readPrayerTimes } from './prayerTimes';

/** Launches the app at `time`, takes the device's position as the place, and returns to Home. */
export async function launchWithPlace(
  phone: Phone,
  time: string,
  state: Parameters<Phone['launch']>[0] = {},
): Promise<void> {
  await phone.page.clock.setSystemTime(new Date(time));
  await phone.launch({ notificationPermission: 'granted', ...state });
  await phone.pressButton('Choisir ma ville');
  await readPrayerTimes(phone.page);
  await phone.pressButton('Retour');
  await phone.waitUntilStored('placeName');
}

export async function restartAt(phone: Phone, time: string): Promise<void> {
  await phone.page.clock.setSystemTime(new Date(time));
  await phone.restart();
}

export async function expectHomeCard(
  phone: Phone,
  title: string,
): Promise<void> {
  await expect(phone.page.getByRole('button', { name: title })).toBeVisible();
}

/** The tests of a worker share a database, and an announcement moves every date around it. */
export async function withdrawAnnouncements(apiUrl: string): Promise<void> {
  const api = await createStaffApi(apiUrl);
  const { items } = (await (await api.get('/month-announcements')).json()) as {
    items: { year: number; month: number; startDate: string }[];
  };
  for (const { startDate, ...month } of items) {
    await api.put('/staff/month-announcements', {
      data: {
        ...month,
        startDate: null,
        previousStartDate: startDate,
        shouldNotify: false,
      },
    });
  }
}
