import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { waitForCode, waitForMail } from '../support/mailInbox';
import {
  createMember,
  loseAccount,
  generateEmail,
  signIn,
} from '../support/members';

test('sign-in and password reset', async ({ phone, addPhone, backend }) => {
  const { page } = phone;
  const { email } = await createMember(backend);
  await phone.launch();
  await phone.openTab('Plus');
  await captureScreen(page, 'account/more-visitor');
  await phone.pressButton('Se connecter');
  await captureScreen(page, 'account/sign-in');

  await page.getByLabel('Adresse e-mail').fill(email);
  await page.getByLabel('Mot de passe', { exact: true }).fill('incorrect');
  await phone.pressButton('Se connecter');
  await expect(page.getByText(/mot de passe incorrect/)).toBeVisible();
  await captureScreen(page, 'account/sign-in-refused');

  await phone.pressButton('Mot de passe oublié');
  await captureScreen(page, 'account/reset-request');
  await phone.pressButton('Recevoir un code');
  const mail = await waitForMail(backend, email);
  await page.getByLabel('Code à 6 chiffres').fill('4821');
  await captureScreen(page, 'account/reset-confirm');

  const { page: mailPage } = await addPhone();
  await mailPage.setContent(mail.html);
  await captureScreen(mailPage, 'account/mail');
});

test('sign-up', async ({ phone, backend }) => {
  const { page } = phone;
  const email = generateEmail();
  await phone.launch();
  await phone.openLink('account');
  await captureScreen(page, 'account/signed-out');
  await phone.pressButton('Créer un compte');
  await captureScreen(page, 'account/sign-up');
  await phone.pressButton('Recevoir mon code');
  await captureScreen(page, 'account/sign-up-errors');

  await page.getByLabel('Votre nom').fill('Amina Benali');
  await page.getByLabel('Adresse e-mail').fill(email);
  await page.getByLabel('Mot de passe', { exact: true }).fill('dattes et lait');
  await phone.pressButton('Recevoir mon code');
  const code = await waitForCode(backend, email);
  const codeField = page.getByLabel('Code à 6 chiffres');
  await codeField.fill('482');
  await captureScreen(page, 'account/verify');
  await codeField.fill(code === '482193' ? '482194' : '482193');
  await expect(page.getByText(/Ce code est incorrect/)).toBeVisible();
  await captureScreen(page, 'account/verify-refused');
});

test('account', async ({ phone, backend }) => {
  const { page } = phone;
  await phone.launch();
  await signIn(phone, await createMember(backend));
  await phone.restart();
  await phone.openTab('Plus');
  await captureScreen(page, 'account/more-member');
  await phone.pressButton(/^Mon compte/);
  await captureScreen(page, 'account/account');
  for (const [label, name] of [
    ['Modifier mon nom', 'change-name'],
    ['Changer le mot de passe', 'change-password'],
    ['Supprimer mon compte', 'delete'],
  ] as const) {
    await phone.pressButton(label);
    await captureScreen(page, `account/${name}`);
    await phone.pressButton('Retour');
  }
  await phone.pressButton('Se déconnecter');
  await captureScreen(page, 'account/sign-out');
});

test('unsent data and expired session', async ({ phone, backend }) => {
  const { page } = phone;
  const member = await createMember(
    backend,
    'Abdourahmane Mohamed El Amine Ben Abdelkader-Diallo',
  );
  await phone.launch();
  await signIn(phone, member);
  await phone.restart();
  await phone.setState({ isOnline: false });
  await phone.openLink('notifications');
  await page.getByRole('switch', { name: 'Pèlerinage' }).click();
  await phone.openLink('account');
  await captureScreen(page, 'account/account-offline');
  await phone.pressButton('Se déconnecter');
  await captureScreen(page, 'account/sign-out-unsent');
  await phone.pressButton('Annuler');

  await page.request.put(`${backend.apiUrl}/account/password`, {
    headers: { Authorization: `Bearer ${member.token}` },
    data: { password: member.password, newPassword: 'un autre secret' },
  });
  await phone.setState({ isOnline: true });
  await expect(page.getByText('Reconnectez-vous')).toBeVisible();
  await captureScreen(page, 'account/expired-prompt');
  await phone.pressButton('Plus tard');
  await captureScreen(page, 'account/expired');
});

test('an account that a restore lost', async ({ phone, page, backend }) => {
  const member = await createMember(backend);
  await phone.launch();
  await signIn(phone, member);
  await loseAccount(backend, member);
  await phone.restart();
  await expect(page.getByText('Recréez votre compte')).toBeVisible();
  await captureScreen(page, 'account/missing-prompt');
});
