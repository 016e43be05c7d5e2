import { testLogins } from '../../server/dev/testLogins';
import { expect, submitSignInForm, test } from '../support/backOffice';
import { captureScreen } from '../support/captureScreen';
import { createStaffApi } from '../support/createStaffApi';

test('back office: sign-in', async ({ openBackOffice }) => {
  const page = await openBackOffice(null);
  await submitSignInForm(page, testLogins.member);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'admin/sign-in');
});

test('back office: news list', async ({ openBackOffice }) => {
  const page = await openBackOffice();
  await page.getByRole('menuitem', { name: 'Actualités' }).click();
  await expect(page.getByText('Collecte solidaire')).toBeVisible();
  await captureScreen(page, 'admin/news-list');
  await page.getByRole('button', { name: 'Notifier' }).first().click();
  await captureScreen(page, 'admin/news-notify');
  await page.getByRole('button', { name: 'Annuler' }).click();
  await page.getByPlaceholder('Rechercher').fill('introuvable');
  await expect(page.getByText('Aucun résultat')).toBeVisible();
  await captureScreen(page, 'admin/news-no-results');
  await page.route('**/staff/news?*', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Réessayer' })).toBeVisible();
  await captureScreen(page, 'admin/news-error');
});

test('back office: news form', async ({ openBackOffice, backend }) => {
  const page = await openBackOffice();
  await page.getByRole('menuitem', { name: 'Actualités' }).click();
  const saveButton = page.getByRole('button', { name: 'Enregistrer' });
  await page.getByText('Jeûner tout au long').click();
  await expect(saveButton).toBeVisible();
  await captureScreen(page, 'admin/news-edit');

  const api = await createStaffApi(backend.apiUrl);
  const itemPath = `/staff/news/${page.url().split('/').at(-1)}`;
  await api.put(itemPath, { data: await (await api.get(itemPath)).json() });
  await page
    .getByRole('textbox', { name: 'Titre' })
    .fill('Préparer le Ramadan');
  await saveButton.click();
  await expect(page.getByText('Cet élément a été modifié')).toBeInViewport();
  await captureScreen(page, 'admin/news-conflict');

  await page.getByRole('textbox', { name: 'Titre' }).clear();
  await page.getByRole('textbox', { name: 'Texte' }).clear();
  await page.getByRole('radio', { name: 'Programmée' }).check();
  await saveButton.click();
  await captureScreen(page, 'admin/news-invalid');
  await page.setViewportSize({ width: 390, height: 844 });
  await captureScreen(page, 'admin/news-invalid.narrow');
});

test('back office: collection and pasted text', async ({ openBackOffice }) => {
  const page = await openBackOffice('editor', { width: 1280, height: 1500 });
  await page.getByRole('menuitem', { name: 'Actualités' }).click();
  await page
    .getByRole('row', { name: 'Collecte solidaire' })
    .getByText('Collecte solidaire')
    .click();
  await page
    .getByRole('textbox', { name: 'Texte' })
    .fill(
      '\tUn paragraphe\nsur deux lignes.\n\uf0b7\tRiz\n\uf0b7\tHuile\n\nVoir www.oulfa.test.\n\n> Une citation',
    );
  await captureScreen(page, 'admin/news-collection');
  await page.getByLabel('Objectif').fill('six mille');
  await page.getByRole('button', { name: 'Enregistrer' }).click();
  await expect(page.getByLabel('Objectif')).toHaveAccessibleDescription(
    /montant/,
  );
  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByLabel('Objectif').scrollIntoViewIfNeeded();
  await captureScreen(page, 'admin/news-collection-invalid.narrow');
});

test('shared news page', async ({ page, backend, request }) => {
  const { items } = await (await request.get(`${backend.apiUrl}/news`)).json();
  const { id } = items.find(
    ({ imageUrl }: { imageUrl: string | null }) => imageUrl,
  );
  await page.goto(`${backend.apiUrl}/share/news/${id}`);
  await captureScreen(page, 'share/news');
  await page.goto(`${backend.apiUrl}/share/news/unknown`);
  await captureScreen(page, 'share/unavailable');
});
