import { expect, test } from '../support/backOffice';
import { createStaffApi } from '../support/createStaffApi';
import { waitForCode, waitForMail } from '../support/mailInbox';
import { generateEmail } from '../support/members';

test('an invited editor activates the account, and loses access once deactivated', async ({
  openBackOffice,
  backend,
}) => {
  const email = generateEmail();
  const page = await openBackOffice();
  await page.getByRole('menuitem', { name: 'Équipe' }).click();
  await page.getByRole('link', { name: 'Inviter' }).click();
  await page.getByRole('radio', { name: 'Rédaction' }).check();
  await page.getByRole('textbox', { name: 'Nom' }).fill('Rédactrice invitée');
  await page.getByRole('textbox', { name: 'Adresse e-mail' }).fill(email);
  await page.getByRole('button', { name: 'Enregistrer' }).click();

  const { text } = await waitForMail(backend, email);
  const invitedPage = await openBackOffice(null);
  await invitedPage.goto(text.match(/http\S+/)[0]);
  await invitedPage.getByLabel('Nouveau mot de passe').fill('dattes et lait');
  await invitedPage.getByRole('button', { name: 'Activer mon compte' }).click();
  await expect(invitedPage.getByText('Rédactrice invitée')).toBeVisible();

  await page.getByText(email).click();
  await page.getByLabel('Compte actif').uncheck();
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await expect(page.getByRole('row', { name: email })).toContainText(
    'Désactivé',
  );
  await invitedPage.reload();
  await expect(
    invitedPage.getByRole('button', { name: 'Se connecter' }),
  ).toBeVisible();
});

test('a scholar resets the password with the mailed code', async ({
  openBackOffice,
  backend,
}) => {
  const email = generateEmail();
  const api = await createStaffApi(backend.apiUrl);
  await api.post('/staff/users', {
    data: {
      email,
      displayName: 'Savant',
      role: 'scholar',
      scholarTitle: 'Imam',
    },
  });
  await waitForMail(backend, email);
  const page = await openBackOffice(null);

  await page.getByRole('link', { name: 'Mot de passe oublié' }).click();
  await expect(page.getByRole('heading')).toHaveText('Mot de passe oublié');
  await page.getByRole('textbox', { name: 'Adresse e-mail' }).fill(email);
  await page.getByRole('button', { name: 'Recevoir un code' }).click();
  const code = await waitForCode(backend, email);
  await page.getByLabel('Code à 6 chiffres').fill(code);
  await page.getByLabel('Nouveau mot de passe').fill('dattes et lait');
  await page.getByRole('button', { name: 'Changer le mot de passe' }).click();

  await expect(page.getByRole('button', { name: 'Profil' })).toBeVisible();
});
