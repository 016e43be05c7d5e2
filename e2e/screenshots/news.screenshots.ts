import { captureScreen } from '../support/captureScreen';
import { createStaffApi } from '../support/createStaffApi';
import { expect, test } from '../support/fixtures';

const NEWS_LIST = /\/api\/news\?/;

test('News', async ({ phone, page }) => {
  await phone.launch();
  await phone.pressButton('Tout voir');
  await captureScreen(page, 'news/feed');
  await page.getByRole('radio', { name: 'Aumône' }).click();
  await captureScreen(page, 'news/feed-filtered');
  await page.getByRole('button', { name: 'Aumône' }).first().click();
  await captureScreen(page, 'news/detail');
  await phone.pressButton('Retour');
  await phone.setState({ isOnline: false });
  await captureScreen(page, 'news/feed-offline');
});

test('News: collections, pins and recordings', async ({
  phone,
  page,
  backend,
}) => {
  const staffApi = await createStaffApi(backend.apiUrl);
  async function updateItem(title: string, data: object): Promise<string> {
    const response = await staffApi.get('/staff/news', {
      params: { q: title },
    });
    const [item] = (await response.json()).items;
    await staffApi.put(`/staff/news/${item.id}`, {
      data: { ...item, ...data },
    });
    return item.id;
  }
  const audioId = await updateItem('Avec la difficulté', {
    pinnedUntil: '2099-01-01',
  });
  const videoId = await updateItem('invitez vos voisins', {});
  const endedId = await updateItem('214 manteaux', {
    category: 'alms',
    donationUrl: 'https://dons.oulfa.test/manteaux',
    goalAmount: 120_000,
    raisedAmount: 134_560,
    collectionEndDate: '2027-01-01',
  });
  await phone.launch();
  await page.getByText('Omra').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'news/home-featured');
  await phone.openLink(`news/${endedId}`);
  await captureScreen(page, 'news/collection-ended');
  await phone.openLink(`news/${videoId}`);
  await captureScreen(page, 'news/detail-video');
  await phone.openLink(`news/${audioId}`);
  await phone.pressButton(/^Écouter/);
  await captureScreen(page, 'news/detail-audio');
  await page
    .getByRole('button', { name: /^Pause/ })
    .first()
    .click();
  await phone.setState({ isOnline: false });
  await page
    .getByRole('button', { name: /^Disponible en ligne/ })
    .first()
    .click();
  await captureScreen(page, 'news/detail-audio-offline');
  await updateItem('Avec la difficulté', { pinnedUntil: null });
});

test('News with long text', async ({ phone, page, backend }) => {
  const staffApi = await createStaffApi(backend.apiUrl);
  const response = await staffApi.post('/staff/news', {
    data: {
      category: 'pilgrimage',
      status: 'published',
      title:
        'Réunion d’information exceptionnelle pour les futurs pèlerins et leurs accompagnateurs, avec inscription obligatoire',
      body: '## Au programme\n\n1. Les **documents** à réunir\n2. Les *rites*, jour par jour\n\n> Venez avec votre passeport.\n\nInscription sur [notre site](https://oulfa.test/inscription).',
    },
  });
  const { id } = await response.json();
  await phone.launch();
  await phone.openLink('news');
  await captureScreen(page, 'news/feed-long-text');
  await phone.openLink(`news/${id}`);
  await captureScreen(page, 'news/detail-long-text');
  await staffApi.delete(`/staff/news/${id}`);
  await expect(page.getByText('n’est plus disponible')).toBeVisible();
  await captureScreen(page, 'news/detail-unavailable');
});

test('News while loading', async ({ phone, page }) => {
  await page.route(NEWS_LIST, () => undefined);
  await phone.launch();
  await phone.openLink('news');
  await captureScreen(page, 'news/feed-loading');
});

test('No news', async ({ phone, page }) => {
  await page.route(NEWS_LIST, (route) =>
    route.fulfill({ json: { items: [], nextPage: null } }),
  );
  await phone.launch();
  await captureScreen(page, 'news/home-empty');
  await phone.openLink('news');
  await captureScreen(page, 'news/feed-empty');
});

test('News after a server error', async ({ phone, page }) => {
  await page.route(NEWS_LIST, (route) =>
    route.fulfill({
      status: 503,
      json: { code: 'unavailable', message: 'Le service est indisponible.' },
    }),
  );
  await phone.launch();
  await phone.openLink('news');
  await expect(page.getByRole('button', { name: 'Réessayer' })).toBeVisible();
  await captureScreen(page, 'news/feed-error');
});

test('News offline at first launch', async ({ phone, page }) => {
  await phone.launch({ isOnline: false });
  await captureScreen(page, 'news/home-never-loaded');
  await phone.openLink('news');
  await captureScreen(page, 'news/feed-never-loaded');
});
