import { expect, test } from './support/backOffice';

test('acceptance 11: Books opens the coming-soon notice and nothing else', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.openTab('Informations');

  await phone.pressButton('Livres');

  await expect(page.getByText('Bientôt disponible')).toBeVisible();
  await phone.pressButton('Compris');
  await expect(page.getByRole('heading')).toHaveText(['Informations']);
});

test('the death procedures read offline without having been opened', async ({
  phone,
  page,
}) => {
  await phone.launch();
  await phone.waitUntilStored('Appeler les secours');
  await phone.setState({ isOnline: false });
  await phone.restart();

  await phone.openTab('Informations');
  await phone.pressButton('En cas de décès');
  await phone.pressButton(/^Déclarer le décès/);

  await expect(page.getByText('mairie du lieu du décès')).toBeVisible();
});

test('a checked travel document stays checked when an editor renames it', async ({
  phone,
  openBackOffice,
}) => {
  await phone.launch();
  await phone.openLink('travel/MA');
  await phone.page.getByRole('checkbox', { name: 'Passeport' }).click();
  const page = await openBackOffice();
  await page.getByRole('menuitem', { name: 'Voyages' }).click();
  await page.getByText('Maroc').click();

  await page.getByRole('textbox', { name: 'Document' }).fill('Titre de voyage');
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await expect(page.getByRole('row', { name: 'Maroc' })).toBeVisible();
  await phone.restart();
  await phone.openLink('travel/MA');

  await expect(
    phone.page.getByRole('checkbox', { name: 'Titre de voyage' }),
  ).toBeChecked();
});
