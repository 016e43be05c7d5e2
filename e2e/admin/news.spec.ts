import type { Page, Route } from '@playwright/test';
import { expect, selectOption, test } from '../support/backOffice';
import { createStaffApi } from '../support/createStaffApi';

const IMAGE_PATH = 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher.png';

function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name });
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openNewItem(page: Page, title: string, body = 'Venez samedi.') {
  await page.getByRole('link', { name: 'Nouvelle actualité' }).click();
  await getTextbox(page, 'Titre').fill(title);
  await getTextbox(page, 'Texte').fill(body);
}

async function publishItem(apiUrl: string, title: string) {
  const api = await createStaffApi(apiUrl);
  const data = {
    category: 'general',
    title,
    body: 'Texte.',
    status: 'published',
  };
  return (await api.post('/staff/news', { data })).json();
}

/** Opens a draft and types in it, while someone else changes its title. */
async function saveOverConcurrentEdit(page: Page, apiUrl: string) {
  const api = await createStaffApi(apiUrl);
  const data = { category: 'general', title: 'Brouillon', body: 'Texte.' };
  const item = await (await api.post('/staff/news', { data })).json();
  await page.goto(`${apiUrl}/admin/#/news/${item.id}`);
  await expect(getTextbox(page, 'Titre')).toHaveValue('Brouillon');
  await getTextbox(page, 'Titre').fill('Mon titre');
  await api.put(`/staff/news/${item.id}`, {
    data: { ...item, title: 'Autre titre' },
  });
  await pressButton(page, 'Enregistrer');
  await expect(page.getByText('Cet élément a été modifié')).toBeVisible();
}

test('an editor publishes an item with images', async ({
  openBackOffice,
  backend,
  request,
}) => {
  const page = await openBackOffice();
  const row = page.getByRole('row', { name: 'Collecte de jouets' });

  await openNewItem(page, 'Collecte de jouets');
  await selectOption(page, 'Catégorie', 'Aumône');
  await page.getByLabel('Image à insérer').setInputFiles(IMAGE_PATH);
  await expect(getTextbox(page, 'Texte')).toHaveValue(/large\.webp/);
  await page
    .getByRole('group', { name: 'Image de couverture' })
    .locator('input')
    .setInputFiles(IMAGE_PATH);
  await expect(
    page.getByRole('img', { name: 'Image de couverture' }),
  ).toBeVisible();
  await page.getByRole('radio', { name: 'Publiée' }).check();
  await pressButton(page, 'Enregistrer');

  await expect(row).toContainText('Publiée');
  const { items } = await (await request.get(`${backend.apiUrl}/news`)).json();
  expect(items[0]).toMatchObject({
    title: 'Collecte de jouets',
    category: 'alms',
    body: expect.stringContaining('![](/media/'),
    imageUrl: expect.stringContaining('/media/'),
  });
});

test('an editor notifies a published item from the list', async ({
  openBackOffice,
  backend,
}) => {
  await publishItem(backend.apiUrl, 'À annoncer');
  const page = await openBackOffice();
  await page.getByRole('menuitem', { name: 'Actualités' }).click();
  const row = page.getByRole('row', { name: 'À annoncer' });

  await row.getByRole('button', { name: 'Notifier' }).click();
  await pressButton(page, 'Envoyer');

  await expect(row).toContainText('Envoyée');
});

test('an editor archives an item', async ({
  openBackOffice,
  backend,
  request,
}) => {
  const { id } = await publishItem(backend.apiUrl, 'À archiver');
  const page = await openBackOffice();
  await page.goto(`${backend.apiUrl}/admin/#/news/${id}`);

  await page.getByRole('radio', { name: 'Archivée' }).check();
  await pressButton(page, 'Enregistrer');

  await expect(page.getByRole('row', { name: 'À archiver' })).toContainText(
    'Archivée',
  );
  expect((await request.get(`${backend.apiUrl}/news/${id}`)).status()).toBe(
    404,
  );
});

test('a form is not saved while its image is uploading', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice();
  const cover = page.getByRole('group', { name: 'Image de couverture' });
  const heldUpload = new Promise<Route>((resolve) =>
    page.route('**/staff/media/images', resolve),
  );
  await openNewItem(page, 'Image en route');
  await cover.locator('input').setInputFiles(IMAGE_PATH);

  await pressButton(page, 'Enregistrer');
  await expect(cover).toContainText('Attendez la fin de l’envoi.');
  await (await heldUpload).continue();
  await expect(cover.getByRole('button', { name: 'Retirer' })).toBeVisible();
  await pressButton(page, 'Enregistrer');

  await expect(
    page.getByRole('row', { name: 'Image en route' }).locator('img'),
  ).toBeVisible();
});

test('a refused date shows beside its field, and can be corrected', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice();
  const dateInput = page.getByLabel('Date et heure de publication');
  await openNewItem(page, 'Conférence à venir');
  await page.getByRole('radio', { name: 'Programmée' }).check();

  await dateInput.fill('2020-06-01T18:30');
  await pressButton(page, 'Enregistrer');
  await expect(dateInput).toHaveAccessibleDescription(
    'Choisissez une date et une heure à venir.',
  );
  await dateInput.fill('2099-06-01T18:30');
  await pressButton(page, 'Enregistrer');

  await expect(
    page.getByRole('row', { name: 'Conférence à venir' }),
  ).toContainText(/Programmée.*1 juin 2099, 18:30/);
});

test('the preview, like the app, keeps HTML and unsafe links as text and omits outside images', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice();

  await openNewItem(
    page,
    'Aperçu',
    '**Gras** <i>html</i> [lien](javascript:void(0)) ![photo](/outside.png)',
  );

  const paragraph = page.locator('.wmde-markdown p');
  await expect(paragraph).toHaveText(
    'Gras <i>html</i> [lien](javascript:void(0))',
  );
  await expect(paragraph.locator('*')).toHaveText(['Gras']);
});

test('the list combines a search and a filter', async ({ openBackOffice }) => {
  const page = await openBackOffice();
  await page.getByRole('menuitem', { name: 'Actualités' }).click();

  await page.getByPlaceholder('Rechercher').fill('ablutions');
  await expect(page.getByRole('row')).toHaveCount(3);
  await selectOption(page, 'État', 'Archivée');

  await expect(page.getByRole('row')).toHaveText([
    /Titre/,
    /Travaux dans la salle/,
  ]);
});

test('after a conflict, the editor can save their own text', async ({
  openBackOffice,
  backend,
}) => {
  const page = await openBackOffice();
  await saveOverConcurrentEdit(page, backend.apiUrl);
  await expect(getTextbox(page, 'Titre')).toHaveValue('Mon titre');

  await pressButton(page, 'Remplacer par ma version');

  await expect(page.getByRole('row', { name: 'Mon titre' })).toBeVisible();
});

test('after a conflict, the editor can load the other text', async ({
  openBackOffice,
  backend,
}) => {
  const page = await openBackOffice();
  await saveOverConcurrentEdit(page, backend.apiUrl);

  await pressButton(page, 'Abandonner mes modifications');

  await expect(getTextbox(page, 'Titre')).toHaveValue('Autre titre');
});

test('a save without a network keeps the text and can be retried', async ({
  openBackOffice,
}) => {
  const page = await openBackOffice();
  await openNewItem(page, 'Hors connexion');

  await page.context().setOffline(true);
  await pressButton(page, 'Enregistrer');
  await expect(page.getByText('Le serveur ne répond pas')).toBeVisible();
  await page.context().setOffline(false);
  await pressButton(page, 'Enregistrer');

  await expect(page.getByRole('row', { name: 'Hors connexion' })).toHaveCount(
    1,
  );
});
