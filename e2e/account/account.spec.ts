import { expect, test } from '../support/fixtures';
import { waitForCode } from '../support/mailInbox';
import { generateEmail, signInNewMember } from '../support/members';

test('signs up with the mailed code and stays signed in after a restart', async ({
  phone,
  backend,
}) => {
  const { page } = phone;
  const email = generateEmail();
  await phone.launch();
  await phone.openTab('Plus');

  await phone.pressButton('Créer un compte');
  await page.getByLabel('Votre nom').fill('Amina Benali');
  await page.getByLabel('Adresse e-mail').fill(` ${email.toUpperCase()} `);
  await page.getByLabel('Mot de passe', { exact: true }).fill('dattes et lait');
  await phone.pressButton('Recevoir mon code');
  const code = await waitForCode(backend, email);
  await page.getByLabel('Code à 6 chiffres').fill(`Votre code : ${code}`);

  const card = page.getByRole('button', { name: /Mon compte.*Amina Benali/ });
  await expect(card).toContainText(email);
  await phone.restart();
  await phone.openTab('Plus');
  await expect(card).toBeVisible();
});

test('a password reset on one phone asks the other to sign in again', async ({
  phone,
  addPhone,
  backend,
}) => {
  const otherPhone = await addPhone();
  const { page } = otherPhone;
  await Promise.all([phone.launch(), otherPhone.launch()]);
  const { email } = await signInNewMember(phone, backend);

  await otherPhone.openLink('sign-in');
  await otherPhone.pressButton('Mot de passe oublié');
  await page.getByLabel('Adresse e-mail').fill(email);
  await otherPhone.pressButton('Recevoir un code');
  const code = await waitForCode(backend, email);
  await page.getByLabel('Code à 6 chiffres').fill(code);
  await page.getByLabel('Nouveau mot de passe').fill('un tout autre secret');
  await otherPhone.pressButton('Changer le mot de passe');
  await expect(page.getByText('Bienvenue, Amina Benali.')).toBeVisible();
  await phone.restart();

  await expect(
    phone.page.getByRole('heading', { name: 'Reconnectez-vous' }),
  ).toBeVisible();
});
