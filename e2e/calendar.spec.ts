import { expect, selectOption, test } from './support/backOffice';

test('an editor’s event reaches the calendar, and stays readable offline', async ({
  openBackOffice,
  phone,
  page,
}) => {
  const backOffice = await openBackOffice();
  await backOffice.getByRole('menuitem', { name: 'Calendrier' }).click();
  await backOffice.getByRole('link', { name: 'Nouvel événement' }).click();
  await backOffice
    .getByRole('textbox', { name: 'Titre' })
    .fill('Les six jours de Chawwal');
  await backOffice.getByRole('spinbutton', { name: /^Jour/ }).fill('2');
  await selectOption(backOffice, 'Mois hégirien', 'Chawwal');
  await backOffice
    .getByRole('textbox', { name: 'Description' })
    .fill('Un jeûne recommandé.');
  await backOffice.getByRole('button', { name: 'Enregistrer' }).click();
  await expect(
    backOffice.getByRole('cell', { name: '2 Chawwal' }),
  ).toBeVisible();

  await page.clock.setFixedTime(new Date('2027-01-10T12:00Z'));
  await phone.launch();
  await phone.openLink('calendar');
  await expect(page.getByText('2 Chawwal · dans 60 jours')).toBeVisible();
  await phone.setState({ isOnline: false });
  await phone.restart();
  await phone.openLink('calendar');
  await phone.pressButton('Les six jours de Chawwal');

  await expect(page.getByText('Prévu le jeudi 11 mars 2027')).toBeVisible();
  await expect(page.getByText('Un jeûne recommandé.')).toBeVisible();
});
