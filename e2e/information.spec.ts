import { expect, test } from './support/fixtures';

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
