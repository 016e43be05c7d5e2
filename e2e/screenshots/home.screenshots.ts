import { expect, test } from '../support/backOffice';
import { phoneOptions } from '../support/browserOptions';
import { captureScreen } from '../support/captureScreen';
import { createPhone } from '../support/createPhone';
import {
  expectHomeCard,
  launchWithPlace,
  restartAt,
  withdrawAnnouncements,
} from '../support/home';
import { chooseFajrReminder } from '../support/prayerTimes';
import { shiftNewsDates } from '../support/shiftNewsDates';
import { startBackend } from '../support/startBackend';

const ORDINARY_DAY = '2027-01-11T13:30+01:00';
const NIGHT_OF_DOUBT = '2027-02-07T20:00+01:00';

const CARDS = [
  ['iftar', '2027-02-15T17:23+01:00', 'L’invocation de l’iftar'],
  ['suhur', '2027-02-16T04:40+01:00', 'Rappel du jour'],
  ['fasting', '2027-02-16T11:10+01:00', 'Les invocations du matin'],
  ['last-ten-nights', '2027-03-05T19:30+01:00', 'Dix dernières nuits'],
  ['night-of-doubt', NIGHT_OF_DOUBT, 'la nuit du doute'],
  ['eid', '2027-03-10T08:30+01:00', 'Aïd moubarak'],
  ['kahf', '2027-01-15T11:00+01:00', 'Sourate Al-Kahf'],
  ['morning', '2027-01-11T07:30+01:00', 'Les invocations du matin'],
  ['evening', '2027-01-11T17:40+01:00', 'Les invocations du soir'],
  ['arafat', '2027-05-15T15:00+02:00', 'Demain, le jour d’Arafat'],
  ['ashura', '2027-06-14T23:40+02:00', 'Demain, Achoura'],
  ['isha-after-midnight', '2027-07-19T00:05+02:00', 'Rappel du jour'],
] as const;

test.afterEach(({ backend }) => withdrawAnnouncements(backend.apiUrl));

test('Home with each card', async ({ phone, page }) => {
  test.slow();
  await shiftNewsDates(page, ORDINARY_DAY);
  await launchWithPlace(phone, ORDINARY_DAY);
  const firstNewsItem = page
    .getByRole('button', { name: /Aumône|Pèlerinage|Annonce/ })
    .first();
  for (const [name, time, title] of CARDS) {
    await shiftNewsDates(page, time);
    await restartAt(phone, time);
    await expectHomeCard(phone, title);
    await expect(firstNewsItem).toContainText(/Encore 1\d\sjours/);
    const itemBox = (await firstNewsItem.boundingBox())!;
    const tabBarBox = (await page.getByRole('tablist').boundingBox())!;
    expect(itemBox.y + itemBox.height).toBeLessThan(tabBarBox.y);
    await captureScreen(page, `home/${name}`);
  }
});

test('Home and Religion', async ({ phone, page }) => {
  await shiftNewsDates(page, ORDINARY_DAY);
  await launchWithPlace(phone, ORDINARY_DAY);
  await expectHomeCard(phone, 'Rappel du jour');
  await captureScreen(page, 'home/daily-reminder');
  await phone.openTab('Religion');
  await captureScreen(page, 'religion/hub');
  await phone.setState({ position: null });
  await phone.restart();
  await captureScreen(page, 'home/gps-failure');
});

test('a new server', async ({ phone: { page } }) => {
  test.slow();
  const backend = await startBackend({ hasDemoData: false });
  const phone = createPhone(page, backend.previewUrl);
  try {
    await page.clock.setSystemTime(new Date(ORDINARY_DAY));
    await phone.launch();
    await expect(page.getByText('Mois de Ramadan')).toBeVisible();
    await captureScreen(page, 'home/new-server-first-launch');
    await launchWithPlace(phone, ORDINARY_DAY);
    await captureScreen(page, 'home/new-server');
    for (const tab of ['Religion', 'Partenaires']) {
      await phone.openTab(tab);
      await captureScreen(page, `home/new-server-${tab.toLowerCase()}`);
    }
  } finally {
    await page.close();
    await backend.stop();
  }
});

test('Reminders', async ({ phone, page }) => {
  await launchWithPlace(phone, '2027-02-15T15:00+01:00');
  await phone.openLink('prayer-times');
  await chooseFajrReminder(page, 'Réveil');
  for (let step = 0; step < 9; step++) await phone.pressButton(/^Augmenter/);
  await page.getByRole('switch', { name: /Ramadan/ }).click();
  await captureScreen(page, 'reminders/sheet');
  await phone.setState({ canScheduleExactly: false });
  await page.getByRole('radio', { name: 'Discret' }).click();
  await phone.pressButton(/^Essayer/);
  await captureScreen(page, 'reminders/sheet-inexact');
  await phone.pressButton('Terminé');
  await expect(page.getByText('Recevoir vos rappels à l’heure')).toBeVisible();
  await captureScreen(page, 'reminders/exact-alarms');
  await phone.setState({ blockedChannels: ['prayer'] });
  await phone.restart();
  await phone.openLink('prayer-times');
  await phone.pressButton('Réglages des prières');
  await page.getByText('Discret, aussi').scrollIntoViewIfNeeded();
  await captureScreen(page, 'reminders/settings');
});

test('An announced month', async ({ openBackOffice, phone, page }) => {
  await shiftNewsDates(page, NIGHT_OF_DOUBT);
  await launchWithPlace(phone, NIGHT_OF_DOUBT);
  const backOffice = await openBackOffice();
  await backOffice.clock.setSystemTime(new Date(NIGHT_OF_DOUBT));
  await backOffice.reload();
  await backOffice.getByRole('menuitem', { name: 'Début du mois' }).click();
  await expect(backOffice.getByText('Rajab 1448')).toBeVisible();
  await captureScreen(backOffice, 'admin/months');
  await backOffice.setViewportSize(phoneOptions.viewport);
  await backOffice.reload();
  await expect(backOffice.getByText('Rajab 1448')).toBeVisible();
  await captureScreen(backOffice, 'admin/months-phone');
  await backOffice.getByRole('button', { name: 'Mardi 9 février' }).click();
  await captureScreen(backOffice, 'admin/months-dialog');
  await backOffice.getByRole('button', { name: 'Publier l’annonce' }).click();
  await expect(backOffice.getByText('Annoncé', { exact: true })).toBeVisible();
  await captureScreen(backOffice, 'admin/months-announced');

  await expectHomeCard(phone, 'Le Ramadan est annoncé');
  await captureScreen(page, 'home/month-announced');
  await phone.pressButton('Le Ramadan est annoncé');
  await page.getByRole('radio', { name: 'Nuit du doute' }).click();
  await captureScreen(page, 'calendar/announced');
  await phone.pressButton('Mois de Ramadan');
  await captureScreen(page, 'calendar/event-confirmed');
  await phone.pressButton('Retour');
  await page.getByText('Aïd al-Fitr').scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar/upcoming-confirmed');
  await phone.pressButton('Régler la date hégirienne');
  await page.getByRole('switch', { name: /Suivre les annonces/ }).click();
  await phone.pressButton('Terminé');
  await page.getByText('Votre décalage').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar/offset-conflict');
  await phone.pressButton('Retour');
  await captureScreen(page, 'home/offset-conflict');
});
