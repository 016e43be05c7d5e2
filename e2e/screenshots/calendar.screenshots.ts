import { expect, test } from '../support/backOffice';
import { captureScreen } from '../support/captureScreen';

const NOW = new Date('2027-01-10T15:46+01:00');

test('Calendar', async ({ phone, page }) => {
  await page.clock.setSystemTime(NOW);
  await phone.launch();
  await phone.openLink('calendar');
  await expect(page.getByText('Aïd al-Fitr')).toBeVisible();
  await captureScreen(page, 'calendar/month');
  await phone.pressButton('Mois suivant');
  await page.getByRole('radio', { name: 'Lundi 8 février' }).click();
  await captureScreen(page, 'calendar/selected-day');
  await phone.pressButton('Régler la date hégirienne');
  await captureScreen(page, 'calendar/offset');
  await phone.pressButton('Terminé');
  await phone.pressButton('Les dix dernières nuits');
  await captureScreen(page, 'calendar/event');
  await page.getByText('1451').scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar/event-end');
});

test('Calendar before any connection', async ({ phone, page }) => {
  await page.clock.setSystemTime(NOW);
  await phone.launch({ isOnline: false });
  await phone.openLink('calendar');
  await captureScreen(page, 'calendar/offline');
});

test('back office: calendar', async ({ openBackOffice }) => {
  const page = await openBackOffice();
  await page.getByRole('menuitem', { name: 'Calendrier' }).click();
  await expect(page.getByText('Achoura')).toBeVisible();
  await captureScreen(page, 'admin/calendar-list');
  await page.getByText('Achoura').click();
  await page.getByRole('spinbutton', { name: 'Durée' }).fill('25');
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await expect(page.getByText('au plus tard le 30')).toBeVisible();
  await captureScreen(page, 'admin/calendar-form');
});
