import { expect, selectOption, test } from './support/backOffice';
import { createStaffApi } from './support/createStaffApi';

async function publishNews(backend, title, fields = {}) {
  const staffApi = await createStaffApi(backend.apiUrl);
  const response = await staffApi.post('/staff/news', {
    data: {
      category: 'alms',
      status: 'published',
      shouldNotify: true,
      title,
      body: `Détail de ${title}`,
      ...fields,
    },
  });
  return response.json();
}

async function getShownTitles(phone) {
  const { shownNotifications } = await phone.getState();
  return shownNotifications.map(({ title }) => title);
}

test('acceptance 6: offline, the feed shows the cached items with the banner', async ({
  phone,
  page,
  backend,
}) => {
  const response = await page.request.get(`${backend.apiUrl}/news?page=3`);
  const fiftiethItem = (await response.json()).items[9];
  await phone.launch();
  await phone.waitUntilStored('"news"');

  await phone.setState({ isOnline: false });
  await phone.restart();
  await phone.pressButton('Tout voir');

  const banner = page.getByText('Hors ligne · dernière mise à jour');
  await expect(banner.filter({ visible: true })).toBeVisible();
  await phone.scrollTo(page.getByRole('button', { name: fiftiethItem.title }));
  await phone.pressButton(fiftiethItem.title);
  await expect(
    page.getByRole('heading', { name: fiftiethItem.title }),
  ).toBeVisible();
});

test('acceptance 10: a published alms item is pushed, and a tap opens its detail', async ({
  page,
  backend,
  openBackOffice,
}) => {
  await page.setViewportSize({ width: 900, height: 900 });
  const catchUp = page.waitForResponse(/push\/messages/);
  await page.goto(backend.previewUrl);
  await page.getByLabel('Notifications granted').check();
  await catchUp;

  const backOffice = await openBackOffice();
  await backOffice.getByRole('menuitem', { name: 'Actualités' }).click();
  await backOffice.getByRole('link', { name: 'Nouvelle actualité' }).click();
  await backOffice
    .getByRole('textbox', { name: 'Titre' })
    .fill('Collecte de couvertures');
  await selectOption(backOffice, 'Catégorie', 'Aumône');
  await backOffice
    .getByRole('textbox', { name: 'Texte' })
    .fill('Déposez-les **samedi** matin.');
  await backOffice.getByLabel('Publiée').check();
  await backOffice.getByLabel('Envoyer une notification').check();
  await backOffice.getByRole('button', { name: 'Enregistrer' }).click();
  await page.getByRole('button', { name: 'Collecte de couvertures' }).click();

  const app = page.frameLocator('iframe');
  await expect(
    app.getByRole('heading', { name: 'Collecte de couvertures' }),
  ).toBeVisible();
  await expect(app.getByText('Déposez-les samedi matin.')).toBeVisible();
});

test('a push that was sent while offline is shown once on reconnection', async ({
  phone,
  backend,
}) => {
  await phone.launch({ notificationPermission: 'granted' });
  await phone.waitUntilStored(/"pushCursor":\d/);
  await phone.setState({ isOnline: false });
  await publishNews(backend, 'Collecte manquée');

  await phone.setState({ isOnline: true });

  await expect.poll(() => getShownTitles(phone)).toEqual(['Collecte manquée']);
});

test('the feed loads its next page at the end of the list', async ({
  phone,
  page,
  backend,
}) => {
  const response = await page.request.get(`${backend.apiUrl}/news?page=2`);
  const lastItem = (await response.json()).items.at(-1);
  await phone.launch();

  await phone.pressButton('Tout voir');
  const row = page.getByRole('button', { name: lastItem.title });
  await phone.scrollTo(row);

  await expect(row).toHaveCount(1);
});

test('a collection goes from the editor’s form to a donation', async ({
  phone,
  page,
  openBackOffice,
}) => {
  const title = 'Un puits pour le village';
  await phone.launch();
  const backOffice = await openBackOffice();
  await backOffice.getByRole('menuitem', { name: 'Actualités' }).click();
  await backOffice.getByRole('link', { name: 'Nouvelle actualité' }).click();
  await backOffice.getByRole('textbox', { name: 'Titre' }).fill(title);
  await selectOption(backOffice, 'Catégorie', 'Aumône');
  await backOffice
    .getByRole('textbox', { name: 'Texte' })
    .fill('Merci à tous.');
  await backOffice
    .getByLabel('Lien de la page de don')
    .fill('https://www.puits.test/don');
  await backOffice.getByLabel('Objectif').fill('8 000 €');
  await backOffice.getByLabel('Montant collecté').fill('2000');
  await backOffice.getByLabel('Dernier jour').fill('2099-12-31');
  await backOffice.getByLabel('Publiée').check();
  await backOffice.getByRole('button', { name: 'Enregistrer' }).click();

  const row = page.getByRole('button', { name: title });
  await expect(row).toContainText(/25\s%/);
  await row.click();
  await expect(page.getByText('Sur puits.test')).toBeVisible();
  await phone.pressButton('Faire un don');

  expect((await phone.getState()).openedUrls).toEqual([
    'https://www.puits.test/don',
  ]);
});

test('the back office counts an opening and the receipt of its notification', async ({
  phone,
  backend,
  openBackOffice,
}) => {
  const title = 'Repas partagé';
  await phone.launch();
  await phone.waitUntilStored(/"pushCursor":\d/);
  await publishNews(backend, title);
  const opening = phone.page.waitForResponse(/openings/);
  await phone.pressButton(title);
  await opening;

  const backOffice = await openBackOffice();
  await backOffice.getByRole('menuitem', { name: 'Actualités' }).click();

  const row = backOffice.getByRole('row', { name: title });
  await expect(row.getByRole('cell', { name: '1', exact: true })).toBeVisible();
  await expect(row).toContainText(/Reçue par 1\stéléphone/);
});

test('a link to a second article opens it at its top', async ({
  phone,
  page,
  backend,
}) => {
  const body = 'Un paragraphe.\n\n'.repeat(80);
  const first = await publishNews(backend, 'Premier article', {
    body: `${body}Fin.`,
  });
  const second = await publishNews(backend, 'Second article', { body });
  await phone.launch();
  await phone.openLink(`news/${first.id}`);
  await page.getByText('Fin.', { exact: true }).scrollIntoViewIfNeeded();

  await phone.openLink(`news/${second.id}`);

  await expect(
    page.getByRole('heading', { name: 'Second article' }),
  ).toBeInViewport();
});

test('offline, an article that was never opened has its cover', async ({
  phone,
  page,
}) => {
  await phone.launch();
  const row = page.getByRole('button', { name: 'Collecte solidaire' });
  await expect(row.locator('img')).toBeAttached();
  await phone.setState({ isOnline: false });
  await phone.restart();

  await row.click();

  const getCoverWidths = () =>
    page
      .locator('img')
      .evaluateAll((images) =>
        images
          .filter((image) => image.naturalWidth > 0)
          .map((image) => image.clientWidth),
      );
  await expect.poll(getCoverWidths).toContain(page.viewportSize().width);
});

test('a toast shows above the mini-player', async ({ phone, page }) => {
  await phone.launch();
  await phone.pressButton('Tout voir');
  await phone.scrollTo(
    page.getByRole('button', { name: 'Avec la difficulté' }),
  );
  await phone.pressButton('Avec la difficulté');
  await phone.pressButton(/^Écouter/);
  await page
    .getByRole('button', { name: /^Pause/ })
    .first()
    .click();
  await phone.setState({ isOnline: false });

  await page
    .getByRole('button', { name: /^Disponible en ligne/ })
    .first()
    .click();

  const toast = await page
    .getByText('n’est pas téléchargé')
    .first()
    .boundingBox();
  const miniPlayerTitle = await page
    .getByText('Avec la difficulté')
    .last()
    .boundingBox();
  expect(toast.y + toast.height).toBeLessThan(miniPlayerTitle.y);
});
