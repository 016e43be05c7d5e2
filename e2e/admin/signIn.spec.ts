import { testLogins } from '../../server/dev/testLogins';
import { expect, submitSignInForm, test } from '../support/backOffice';

test('a member cannot sign in to the back office', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice(null);

  await submitSignInForm(page, testLogins.member);

  await expect(page.getByRole('alert')).toHaveText(
    'Adresse e-mail ou mot de passe incorrect.',
  );
});

test('a scholar who signs in after an editor has no editor menu', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice('editor');
  const newsMenuItem = page.getByRole('menuitem', { name: 'Actualités' });
  await expect(newsMenuItem).toBeVisible();
  await page.getByRole('button', { name: 'Profil' }).click();
  await page.getByRole('menuitem', { name: 'Se déconnecter' }).click();

  await submitSignInForm(page, testLogins.scholar);

  await expect(page.getByText('Savant de démonstration')).toBeVisible();
  await expect(newsMenuItem).toBeHidden();
});
