import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/memory/createFakeServer';
import {
  createCollection,
  createNewsHandler,
  createNewsItem,
  createNewsItems,
} from '../../../dev/testing/factories/news';
import { renderApp } from '../../../dev/testing/renderApp';

async function renderItem(overrides) {
  const testServices = await renderApp({
    screen: 'NewsDetail',
    params: { id: 'news-1' },
    handlers: { 'GET /news/news-1': createNewsItem(overrides) },
  });
  await screen.findByText('Actualité 1');
  return testServices;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows raw HTML as text', async () => {
  await renderItem({ body: '<b onclick="x()">gras</b>' });

  expect(screen.getByText('<b onclick="x()">gras</b>')).toBeOnTheScreen();
});

it.each(['https://oulfa.test/don', 'mailto:don@oulfa.test', 'tel:112'])(
  'opens the link %s',
  async (url) => {
    const { device } = await renderItem({ body: `[Lien](${url})` });

    await userEvent.press(screen.getByRole('link', { name: 'Lien' }));

    expect(device.getState().openedUrls).toEqual([url]);
  },
);

it.each(['oulfa://will', 'intent://x', '//oulfa.test'])(
  'shows the link %s as plain text',
  async (url) => {
    await renderItem({ body: `[Lien](${url})` });

    expect(screen.getByText('Lien')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  },
);

it('shows only the images of our own server', async () => {
  await renderItem({
    body: '![Colis](/media/a1/large.webp) ![Traceur](https://other.test/a.png)',
  });

  expect(await screen.findByLabelText('Colis')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Traceur')).toBeNull();
});

it('shares the address of the public page', async () => {
  const { device } = await renderItem();

  await userEvent.press(screen.getByRole('button', { name: 'Partager' }));

  expect(device.getState().sharedItems).toMatchObject([
    { url: 'https://api.oulfa.test/share/news/news-1' },
  ]);
});

it('says that an archived item is no longer available', async () => {
  await renderApp({
    screen: 'NewsDetail',
    params: { id: 'news-1' },
    handlers: {
      'GET /news': createNewsHandler([createNewsItem()]),
      'GET /news/news-1': createErrorResponse(404),
    },
  });

  expect(
    await screen.findByText('Cette actualité n’est plus disponible'),
  ).toBeOnTheScreen();
});

it('shows the 50th item offline, after a failed refresh and a restart three days later', async () => {
  const firstRun = await renderApp({
    handlers: { 'GET /news': createNewsHandler(createNewsItems(60)) },
  });
  await screen.findByText('Actualité 1');
  firstRun.server.handlers['GET /news'] = createErrorResponse(500);
  await act(() => jest.advanceTimersByTimeAsync(6 * 60_000));
  screen.unmount();
  jest.setSystemTime(Date.now() + 3 * 24 * 3_600_000);

  await renderApp({
    screen: 'NewsDetail',
    params: { id: 'news-50' },
    deviceState: { isOnline: false },
    adapters: { storage: firstRun.adapters.storage },
  });

  expect(await screen.findByText('Texte 50')).toBeOnTheScreen();
});

it('opens from a notification that launches the app', async () => {
  await renderApp({
    deviceState: { launchLink: 'oulfa://news/news-1' },
    handlers: { 'GET /news/news-1': createNewsItem() },
  });

  expect(await screen.findByText('Texte de l’actualité.')).toBeOnTheScreen();
});

describe('a collection', () => {
  beforeEach(() => jest.setSystemTime(new Date(2027, 0, 11, 12)));

  it.each([
    '4 080 €',
    'sur 6 000 €',
    'Encore 12 jours',
    'Mis à jour hier',
    'Sur dons.oulfa.test',
  ])('shows "%s"', async (text) => {
    await renderItem({ collection: createCollection() });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('opens its donation link, on its last day too', async () => {
    const collection = createCollection({ endDate: '2027-01-11' });
    const { device } = await renderItem({ collection });

    await userEvent.press(screen.getByRole('button', { name: 'Faire un don' }));

    expect(device.getState().openedUrls).toEqual([collection.donationUrl]);
  });

  it.each([
    { endDate: '2027-01-10' },
    { donationUrl: 'http://dons.oulfa.test' },
  ])('offers no donation with %j', async (overrides) => {
    await renderItem({ collection: createCollection(overrides) });

    expect(screen.queryByRole('button', { name: 'Faire un don' })).toBeNull();
  });
});

describe('a recording', () => {
  const recording = {
    mediaType: 'audio',
    mediaUrl: '/media/a/audio.mp3',
    mimeType: 'audio/mpeg',
    durationSec: 60,
  };

  it('plays in the app’s player', async () => {
    const { services } = await renderItem({ recording });

    await userEvent.press(screen.getByRole('button', { name: /Écouter/ }));

    expect(services.player.playbackStore.getState()).toMatchObject({
      status: 'playing',
      track: { kind: 'news', mediaUrl: recording.mediaUrl },
    });
  });

  it('leaves the player when its item is withdrawn', async () => {
    const item = createNewsItem({ recording });
    const { server, services } = await renderApp({
      screen: 'NewsDetail',
      params: { id: item.id },
      handlers: { 'GET /news': createNewsHandler([item]) },
    });
    await userEvent.press(
      await screen.findByRole('button', { name: /Écouter/ }),
    );
    await act(async () => services.player.pause());
    server.handlers['GET /news'] = createNewsHandler([]);
    server.handlers[`GET /news/${item.id}`] = createErrorResponse(404);

    await act(services.content.revalidate);

    await waitFor(() =>
      expect(services.player.queueStore.getState().tracks).toEqual([]),
    );
  });
});
