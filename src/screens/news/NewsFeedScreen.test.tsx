import { act, screen, userEvent } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/memory/createFakeServer';
import {
  createNewsHandler,
  createNewsItem,
} from '../../../dev/testing/factories/news';
import { renderApp } from '../../../dev/testing/renderApp';

function renderFeed(items, options = {}) {
  return renderApp({
    screen: 'NewsFeed',
    handlers: { 'GET /news': createNewsHandler(items) },
    ...options,
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows the empty state when the server has no news', async () => {
  await renderFeed([]);

  expect(
    await screen.findByText('Aucune actualité pour le moment.'),
  ).toBeOnTheScreen();
});

it('filters by category', async () => {
  await renderFeed([
    createNewsItem({ id: 'a', category: 'alms', title: 'Collecte' }),
    createNewsItem({ id: 'b', category: 'prayer', title: 'Vendredi' }),
  ]);
  await screen.findByText('Vendredi');

  await userEvent.press(screen.getByRole('radio', { name: 'Aumône' }));

  expect(await screen.findByText('Collecte')).toBeOnTheScreen();
  expect(screen.queryByText('Vendredi')).toBeNull();
});

it('loads the feed on retry after a server error', async () => {
  const { server } = await renderFeed([], {
    handlers: { 'GET /news': createErrorResponse(500) },
  });
  const retryButton = await screen.findByRole('button', { name: 'Réessayer' });
  server.handlers['GET /news'] = createNewsHandler([createNewsItem()]);

  await userEvent.press(retryButton);

  expect(await screen.findByText('Actualité 1')).toBeOnTheScreen();
});

it('refreshes every 5 minutes in the foreground', async () => {
  const items = [createNewsItem()];
  await renderFeed(items);
  await screen.findByText('Actualité 1');
  items.unshift(createNewsItem({ id: 'new', title: 'Nouvelle annonce' }));

  await act(() => jest.advanceTimersByTimeAsync(5 * 60_000));

  expect(await screen.findByText('Nouvelle annonce')).toBeOnTheScreen();
});

it('refreshes when a push arrives', async () => {
  const items = [createNewsItem()];
  const { pushGateway } = await renderFeed(items);
  await screen.findByText('Actualité 1');
  items.unshift(createNewsItem({ id: 'new', title: 'Nouvelle annonce' }));

  await act(() => pushGateway.emitNewsPush(items[0]));

  expect(await screen.findByText('Nouvelle annonce')).toBeOnTheScreen();
});

it.each([
  [[], []],
  [['alms'], []],
  [
    ['alms', 'prayer'],
    ['Tout', 'Prière', 'Aumône'],
  ],
])(
  'with items in %j, offers the filters %j',
  async (categories, expectedLabels) => {
    await renderFeed(
      categories.map((category) => createNewsItem({ id: category, category })),
    );

    await screen.findAllByText(/Actualité 1|Aucune actualité/);

    const filters = screen.queryAllByRole('radio');
    expect(filters).toEqual(
      expectedLabels.map((name) => screen.getByRole('radio', { name })),
    );
  },
);

it('lists a pinned item first', async () => {
  await renderFeed([
    createNewsItem(),
    createNewsItem({
      id: 'pinned',
      title: 'Actualité épinglée',
      pinnedUntil: '2999-01-01',
    }),
  ]);

  await screen.findByText('À la une');

  expect(screen.getAllByText(/^Actualité /)[0]).toHaveTextContent(
    'Actualité épinglée',
  );
});

it('ages the date of an item', async () => {
  await renderFeed([createNewsItem({ publishedAt: new Date().toISOString() })]);
  await screen.findByText('À l’instant');

  await act(() => jest.advanceTimersByTimeAsync(3 * 60_000));

  expect(screen.getByText(/^Il y a [23]\smin$/)).toBeOnTheScreen();
});
