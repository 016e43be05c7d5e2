import { expect, test } from '../support/backOffice';

test('an editor adds an invocation with audio, and a phone plays it', async ({
  openBackOffice,
  phone,
}) => {
  const page = await openBackOffice();
  await page.getByRole('menuitem', { name: 'Invocations' }).click();
  await page.getByRole('cell', { name: 'Le repentir', exact: true }).click();
  await page.getByRole('link', { name: 'Nouvelle invocation' }).click();
  for (const [name, text] of Object.entries({
    Titre: 'Demande de Yūnus',
    'Versets du Coran': '21:87',
    Translittération: 'Lā ilāha illā ant',
    Source: 'at-Tirmidhī',
  })) {
    await page.getByRole('textbox', { name }).fill(text);
  }
  await page
    .locator('input[type=file]')
    .setInputFiles('server/dev/media/chime.mp3');
  await expect(page.getByLabel('Aperçu du fichier')).toBeVisible();
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await expect(page.getByRole('row', { name: /Yūnus/ })).toContainText(
    'Avec audio',
  );

  await phone.launch();
  await phone.openLink('invocations');
  await phone.page.getByRole('searchbox').fill('demande de yunus');
  await phone.pressButton(/^Demande de Yūnus/);
  await phone.pressButton(/^Écouter.*Yūnus/);

  await expect(phone.page.getByText('Coran 21:87 · at-Tirmidhī')).toBeVisible();
  await expect(phone.page.locator('audio')).toHaveJSProperty('paused', false);
});
