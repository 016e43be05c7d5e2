import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { searchPlace, typeMosqueTimes } from '../support/prayerTimes';

const PARIS = { latitude: 48.8566, longitude: 2.3522 };

test.beforeEach(async ({ phone, page }) => {
  await page.clock.setSystemTime(new Date('2027-01-11T15:46+01:00'));
  await phone.launch({ position: PARIS, notificationPermission: 'granted' });
  await phone.pressButton('Choisir ma ville');
});

test('The mosque’s times, then a journey', async ({ phone, page }) => {
  await page.getByText('Direction de La Mecque').scrollIntoViewIfNeeded();
  await captureScreen(page, 'prayer/mosque-offer');
  await phone.pressButton(/Votre mosquée affiche/);
  await captureScreen(page, 'prayer/mosque-empty');
  await typeMosqueTimes(page);
  await page.getByRole('textbox', { name: 'vendredi' }).fill('13h30');
  await captureScreen(page, 'prayer/mosque-recognized');
  await page.getByRole('textbox', { name: 'Dhuhr' }).fill('1330');
  await captureScreen(page, 'prayer/mosque-iqama');
  await page.getByRole('textbox', { name: 'Dhuhr' }).fill('1259');
  await phone.pressButton('Utiliser ces horaires');

  await phone.pressButton('Réglages des prières');
  await phone.pressButton(/Ma position/);
  await searchPlace(page, 'France', 'Casablanca Maroc');
  await phone.pressButton('Voir les horaires');
  await phone.pressButton(/Code postal ou ville/);
  await captureScreen(page, 'prayer/location-recent');
  await phone.restart();
  await phone.openLink('prayer-times');
  await captureScreen(page, 'prayer/distant-settings');
});

test('Qibla', async ({ phone, page }) => {
  const setReading = (magneticHeading: number, needsCalibration = false) =>
    page.evaluate(
      (compassReading) => window.preview.device.setState({ compassReading }),
      { magneticHeading, needsCalibration },
    );
  await phone.pressButton(/^Qibla/);
  await captureScreen(page, 'qibla/turning');
  await setReading(117);
  await captureScreen(page, 'qibla/aligned');
  await setReading(40, true);
  await captureScreen(page, 'qibla/calibration');
  await phone.pressButton('Retour');
  await page.evaluate(() =>
    window.preview.device.setState({ compassReading: null }),
  );
  await phone.pressButton(/^Qibla/);
  await page.getByText('n’indique pas le nord').waitFor();
  await captureScreen(page, 'qibla/no-sensor');
});

test('Ramadan and custom rules', async ({ phone, page }) => {
  await phone.openTab('Ramadan');
  await captureScreen(page, 'prayer/ramadan');
  await phone.openTab('Aujourd’hui');
  await phone.pressButton('Réglages des prières');
  await phone.pressButton(/Méthode de calcul/);
  await page.getByRole('radio', { name: 'Règle personnalisée' }).click();
  await page.getByRole('switch', { name: 'Isha à délai fixe' }).click();
  await captureScreen(page, 'prayer/settings-custom');
  await phone.pressButton(/Nuits courtes/);
  await captureScreen(page, 'prayer/high-latitude-rules');
});
