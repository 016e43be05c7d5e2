import { fireEvent, screen } from '@testing-library/react-native';
import { createGlossaryTerm } from '../../../dev/testing/factories/glossary';
import { renderApp } from '../../../dev/testing/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function searchFor(query: string) {
  const items = ['Wuḍūʾ', 'ʿUmra'].map(createGlossaryTerm);
  await renderApp({
    screen: 'Glossary',
    handlers: { 'GET /glossary': { items } },
  });
  fireEvent.changeText(
    await screen.findByLabelText('Rechercher un terme'),
    query,
  );
}

it('keeps only the matching terms', async () => {
  await searchFor('wudu');

  expect(await screen.findByText('Wuḍūʾ')).toBeOnTheScreen();
  expect(screen.queryByText('ʿUmra')).toBeNull();
});

it('shows the terms of the initial chosen in the index', async () => {
  await searchFor(' ');

  fireEvent.press(screen.getByRole('radio', { name: 'U' }));

  expect(await screen.findByText('ʿUmra')).toBeOnTheScreen();
  expect(screen.queryByText('Wuḍūʾ')).toBeNull();
});

it('searches every initial while one is chosen', async () => {
  await searchFor('');
  fireEvent.press(screen.getByRole('radio', { name: 'U' }));

  fireEvent.changeText(screen.getByLabelText('Rechercher un terme'), 'wudu');

  expect(await screen.findByText('Wuḍūʾ')).toBeOnTheScreen();
});

it('says when nothing matches', async () => {
  await searchFor('xyz');

  expect(await screen.findByText('Aucun résultat')).toBeOnTheScreen();
});

it('explains that the text needs a first connection', async () => {
  await renderApp({ screen: 'Glossary', deviceState: { isOnline: false } });

  expect(await screen.findByText('Hors ligne')).toBeOnTheScreen();
});
