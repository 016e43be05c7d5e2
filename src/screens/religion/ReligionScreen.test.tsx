import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';

it('features the invocations on a server without lessons, and keeps the lessons’ tile', async () => {
  await renderApp({
    screen: 'Religion',
    handlers: { 'GET /lessons': { items: [] } },
  });

  expect(await screen.findByText('Pour chaque moment')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Cours' })).toBeOnTheScreen();
});
