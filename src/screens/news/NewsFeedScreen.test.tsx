import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';

it('shows the empty state when the server has no news', async () => {
  await renderApp({
    screen: 'NewsFeed',
    handlers: { 'GET /news': { items: [], nextPage: null } },
  });

  expect(
    await screen.findByText('Aucune actualité pour le moment.'),
  ).toBeOnTheScreen();
});
