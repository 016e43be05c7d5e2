import { expect, selectOption, test } from './support/backOffice';
import { createStaffApi } from './support/createStaffApi';

async function publishNews(backend, title) {
  const staffApi = await createStaffApi(backend.apiUrl);
  const response = await staffApi.post('/staff/news', {
    data: {
      category: 'alms',
      status: 'published',
      shouldNotify: true,
      title,
      body: `Détail de ${title}`,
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
