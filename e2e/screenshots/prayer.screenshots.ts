import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { searchPlace } from '../support/prayerTimes';

test('Choosing a place, and its times', async ({ phone, page }) => {
  await page.clock.setSystemTime(new Date('2027-01-10T15:46+01:00'));
  await phone.launch({
    isLocationGranted: false,
    notificationPermission: 'granted',
  });
  await captureScreen(page, 'home/first-launch');
  await phone.pressButton('Choisir ma ville');
  await phone.pressButton('Utiliser ma position');
  await searchPlace(page, 'France', '00000');
  await captureScreen(page, 'prayer/location-failures');
  await phone.pressButton('Retour');
  await phone.pressButton('Choisir ma ville');
  await searchPlace(page, 'France', 'st denis');
  await page.getByRole('radio').nth(1).waitFor();
  await captureScreen(page, 'prayer/location-cities');
  await searchPlace(page, 'Belgique', '1000');
  await captureScreen(page, 'prayer/location-postal-code');
  await phone.pressButton('Voir les horaires');
  await captureScreen(page, 'prayer/today');
  await phone.openTab('30 jours');
  await captureScreen(page, 'prayer/30-days');
  await phone.openTab('Aujourd’hui');
  await phone.pressButton('Réglages des prières');
  await captureScreen(page, 'prayer/settings');
  await page
    .getByRole('button', { name: /^Augmenter.*Isha/ })
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'prayer/settings-corrections');
  await phone.pressButton(/Méthode de calcul/);
  await captureScreen(page, 'prayer/methods');

  await page.clock.setSystemTime(new Date('2027-06-20T23:40+02:00'));
  await phone.restart();
  await phone.openLink('prayer-times');
  await phone.openTab('30 jours');
  await captureScreen(page, 'prayer/30-days-estimated');

  await page.clock.setSystemTime(new Date('2027-05-24T12:00+02:00'));
  await phone.restart();
  await phone.openLink('prayer-times');
  await captureScreen(page, 'prayer/twilight-jump');
});

test('Prayer times under the midnight sun, without exact alarms', async ({
  phone,
  page,
}) => {
  await page.clock.setSystemTime(new Date('2027-06-21T15:00+02:00'));
  await phone.launch({
    position: { latitude: 69.65, longitude: 18.96 },
    notificationPermission: 'granted',
    canScheduleExactly: false,
  });
  await phone.pressButton('Choisir ma ville');
  await page.getByText('Tromsø').first().waitFor({ state: 'attached' });
  await captureScreen(page, 'prayer/polar-day');
});
