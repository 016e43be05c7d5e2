import { act, screen, userEvent } from '@testing-library/react-native';
import { createErrorReply } from '../../../dev/memory/createFakeServer';
import {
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

it.each(['http://oulfa.test', 'oulfa://will', 'intent://x', '//oulfa.test'])(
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
      'GET /news/news-1': createErrorReply(404),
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
  firstRun.server.handlers['GET /news'] = createErrorReply(500);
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
