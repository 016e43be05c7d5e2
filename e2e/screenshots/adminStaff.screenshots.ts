import { expect, test } from '../support/backOffice';
import { captureScreen } from '../support/captureScreen';
import { waitForMail } from '../support/mailInbox';
import { generateEmail } from '../support/members';

test('back office: staff', async ({ openBackOffice, backend }) => {
  const email = generateEmail();
  const page = await openBackOffice();
  await page.getByRole('menuitem', { name: 'Équipe' }).click();
  await page.getByRole('link', { name: 'Inviter' }).click();
  await page.getByRole('textbox', { name: 'Nom' }).fill('Savant invité');
  await page.getByRole('textbox', { name: 'Adresse e-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Titre' }).fill('Imam et juriste');
  await captureScreen(page, 'admin/staff-invite');
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await expect(page.getByText('Invitation en attente')).toBeVisible();
  await captureScreen(page, 'admin/staff-list');
  await page.getByText(email).click();
  await expect(page.getByLabel('Compte actif')).toBeChecked();
  await captureScreen(page, 'admin/staff-edit');

  const { text } = await waitForMail(backend, email);
  const invitedPage = await openBackOffice(null);
  await invitedPage.goto(text.match(/http\S+/)[0]);
  await captureScreen(invitedPage, 'admin/staff-invitation');
  await invitedPage.goto(`${backend.apiUrl}/admin/#/password-reset`);
  await captureScreen(invitedPage, 'admin/password-reset');
  await invitedPage.getByLabel('Adresse e-mail').fill(email);
  await invitedPage.getByRole('button', { name: 'Recevoir un code' }).click();
  await expect(invitedPage.getByLabel('Code à 6 chiffres')).toBeVisible();
  await captureScreen(invitedPage, 'admin/password-reset-confirm');
});
