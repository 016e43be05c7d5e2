import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { waitForCode } from '../support/mailInbox';
import { createMember } from '../support/members';

test('privacy policy', async ({ page, backend }) => {
  await page.goto(`${backend.apiUrl}/privacy`);
  await captureScreen(page, 'public/privacy');
  for (const [name, heading] of [
    ['data', 'Vos demandes aux partenaires'],
    ['rights', 'Supprimer votre compte'],
  ]) {
    await page.getByRole('heading', { name: heading }).scrollIntoViewIfNeeded();
    await captureScreen(page, `public/privacy-${name}`);
  }
});

test('account deletion page', async ({ page, backend }) => {
  const { email } = await createMember(backend);
  const codeField = page.getByLabel('Code à 6 chiffres');
  await page.goto(`${backend.apiUrl}/account-deletion`);
  await captureScreen(page, 'public/deletion-email');

  await page.getByLabel('Adresse e-mail du compte').fill(email);
  await page.getByRole('button', { name: 'Recevoir un code' }).click();
  await captureScreen(page, 'public/deletion-code');

  await codeField.fill('123');
  await codeField.press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'public/deletion-code-error');

  await codeField.fill(await waitForCode(backend, email));
  await page.getByRole('button', { name: 'Supprimer définitivement' }).click();
  await expect(page.getByText('Votre compte est supprimé')).toBeVisible();
  await captureScreen(page, 'public/deletion-done');
});
