import { test } from '../support/backOffice';
import { captureScreen } from '../support/captureScreen';

test('Information and death procedures', async ({ phone, page }) => {
  await phone.launch();
  await phone.openTab('Informations');
  await captureScreen(page, 'information/hub');
  await phone.pressButton('Livres');
  await captureScreen(page, 'information/coming-soon');
  await phone.pressButton('Compris');
  await phone.pressButton('En cas de décès');
  await captureScreen(page, 'information/death');
  await phone.openTab('Belgique');
  await phone.pressButton('C’est fait');
  await captureScreen(page, 'information/death-in-progress');
  await phone.pressButton(/^Choisir les pompes/);
  await captureScreen(page, 'information/death-funeral-director');
  await phone.pressButton(/^La prière funéraire/);
  await captureScreen(page, 'information/death-prayer');
  await phone.pressButton(/^L’inhumation/);
  await captureScreen(page, 'information/death-burial');
  await phone.pressButton('Tout décocher');
  await captureScreen(page, 'information/death-reset');
});

test('Travel', async ({ phone, page }) => {
  await phone.launch();
  await phone.openLink('travel');
  await captureScreen(page, 'information/travel');
  await page.getByRole('searchbox').fill('Atlantide');
  await captureScreen(page, 'information/travel-no-results');
  await phone.openLink('travel/SA');
  await page.getByRole('checkbox', { name: 'Passeport' }).click();
  await captureScreen(page, 'information/travel-country');
  await phone.openLink('travel/ZZ');
  await captureScreen(page, 'information/travel-unavailable');
});

test('Information offline at first launch', async ({ phone, page }) => {
  await phone.launch({ isOnline: false });
  await phone.openLink('procedures');
  await captureScreen(page, 'information/death-never-loaded');
});

test('Information in the back office', async ({ openBackOffice }) => {
  const page = await openBackOffice();
  await page.getByRole('menuitem', { name: 'En cas de décès' }).click();
  await captureScreen(page, 'admin/procedure-steps');
  await page.getByText('Appeler les secours').click();
  await captureScreen(page, 'admin/procedure-step');
  await page.getByRole('menuitem', { name: 'Voyages' }).click();
  await captureScreen(page, 'admin/travel-countries');
  await page.getByText('Arabie saoudite').click();
  await captureScreen(page, 'admin/travel-country');
});
