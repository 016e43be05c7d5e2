import { expect, test } from './support/fixtures';
import {
  readPrayerTimes,
  searchPlace,
  typeMosqueTimes,
} from './support/prayerTimes';

const JANUARY_AFTERNOON = new Date('2027-01-10T15:46+01:00');

test('acceptance 1: a postal code gives six times after a refusal, with no second prompt', async ({
  phone,
  page,
}) => {
  await page.clock.setFixedTime(JANUARY_AFTERNOON);
  await phone.launch({ isLocationGranted: false });

  await phone.pressButton('Choisir ma ville');
  await expect(page.getByText('La localisation est désactivée')).toBeVisible();
  await searchPlace(page, 'Belgique', '1000');
  await phone.pressButton('Voir les horaires');

  await expect(page.getByText('1000 Bruxelles')).toBeVisible();
  const times = await readPrayerTimes(page);
  expect(times).toEqual([
    'Fajr, 06:43',
    'Lever du soleil, 08:42',
    'Dhuhr, 12:51',
    'Asr, 14:40',
    'Maghrib, 16:59',
    'Isha, 18:51',
  ]);

  await phone.restart();
  await phone.pressButton(/Prochaine prière/);

  expect(await readPrayerTimes(page)).toEqual(times);
  expect((await phone.getState()).locationPromptCount).toBe(1);
});

test('acceptance 2: the Hanafi school moves Asr later and no other time', async ({
  phone,
  page,
}) => {
  await page.clock.setFixedTime(JANUARY_AFTERNOON);
  await phone.launch({ isLocationGranted: true });
  await phone.pressButton('Choisir ma ville');
  await expect(page.getByText(/^Ligue islamique mondiale/)).toBeVisible();
  const standardTimes = await readPrayerTimes(page);

  await phone.pressButton('Réglages des prières');
  await page.getByRole('radio', { name: 'Hanafite' }).click();
  await phone.pressButton('Retour');

  await expect(page.getByText('Asr hanafite')).toBeVisible();
  const hanafiTimes = await readPrayerTimes(page);
  expect(standardTimes.filter((time) => !hanafiTimes.includes(time))).toEqual([
    'Asr, 14:40',
  ]);
  expect(hanafiTimes.filter((time) => !standardTimes.includes(time))).toEqual([
    'Asr, 15:12',
  ]);
});

test('Home shows the times of a GPS place without loading a location table', async ({
  phone,
  page,
}) => {
  const tableUrls: string[] = [];
  page.on('request', (request) => {
    if (/cities|postal-codes/.test(request.url()))
      tableUrls.push(request.url());
  });
  await phone.launch();
  await phone.pressButton('Choisir ma ville');
  await readPrayerTimes(page);
  const requestCount = tableUrls.length;
  expect(requestCount).toBeGreaterThan(0);

  await phone.restart();

  await expect(page.getByRole('timer')).toBeVisible();
  expect(tableUrls).toHaveLength(requestCount);
});

test('a tap on a reminder opens the prayer times', async ({ phone, page }) => {
  await page.clock.setFixedTime(JANUARY_AFTERNOON);
  await phone.launch({ notificationPermission: 'granted' });
  await phone.pressButton('Choisir ma ville');
  await readPrayerTimes(page);
  await phone.pressButton('Retour');

  await page.clock.setFixedTime(new Date('2027-01-10T17:00+01:00'));
  await expect
    .poll(async () => (await phone.getState()).shownNotifications)
    .toHaveLength(1);
  await page.evaluate(() =>
    window.preview.device.pressNotification('prayer-2027-01-10-maghrib'),
  );

  await expect(
    page.getByRole('heading', { name: 'Horaires de prière' }),
  ).toBeVisible();
});

test.describe('on a phone in Toronto', () => {
  test.use({ timezoneId: 'America/Toronto' });

  test('Paris keeps its own day and times', async ({ phone, page }) => {
    await page.clock.setFixedTime(new Date('2027-03-27T23:30Z'));
    await phone.launch({ isLocationGranted: false });

    await phone.pressButton('Choisir ma ville');
    await searchPlace(page, 'France', '75001');
    await phone.pressButton('Voir les horaires');
    expect(await readPrayerTimes(page)).toContain('Fajr, 06:24');
    await phone.pressButton('Retour');

    await expect(page.getByText('Dimanche 28 mars 2027')).toBeVisible();
  });
});

test('the times of a mosque’s board are kept after a restart', async ({
  phone,
  page,
}) => {
  await page.clock.setFixedTime(new Date('2027-01-11T15:46+01:00'));
  await phone.launch({ position: { latitude: 48.8566, longitude: 2.3522 } });
  await phone.pressButton('Choisir ma ville');
  await phone.pressButton(/Votre mosquée affiche/);

  await typeMosqueTimes(page);
  await phone.pressButton('Utiliser ces horaires');
  await expect(page.getByText('Oulfa suit désormais')).toBeVisible();
  await phone.restart();
  await phone.openLink('prayer-times');

  expect(await readPrayerTimes(page)).toEqual(
    expect.arrayContaining(['Fajr, 06:48', 'Isha, 18:57']),
  );
});
