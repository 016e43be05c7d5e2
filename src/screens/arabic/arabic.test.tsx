import { screen } from '@testing-library/react-native';
import {
  createArabicLetter,
  createVocabularyList,
} from '../../../dev/testing/factories/arabic';
import { pressButton } from '../../../dev/testing/formActions';
import { renderApp } from '../../../dev/testing/renderApp';

const handlers = {
  'GET /arabic': {
    letters: [
      createArabicLetter(),
      createArabicLetter({ id: 'dal', position: 8, textAr: 'د', name: 'Dāl' }),
    ],
    lists: [createVocabularyList()],
  },
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderReview() {
  return renderApp({
    screen: 'CardReview',
    params: { listId: 'list-1' },
    handlers,
  });
}

it('shows the joined forms of a letter', async () => {
  await renderApp({ screen: 'Arabic', handlers });

  await pressButton('Lettre Bāʾ');

  expect(screen.getByText('ـبـ')).toBeOnTheScreen();
});

it('explains a letter that does not join the next one', async () => {
  await renderApp({ screen: 'Arabic', handlers });

  await pressButton('Lettre Dāl');

  expect(screen.getByText(/ne s’attachent jamais/)).toBeOnTheScreen();
  expect(screen.queryByText('ـدـ')).toBeNull();
});

it('hides the meaning until the card is flipped', async () => {
  await renderReview();
  await screen.findByText('Carte 1 sur 2');
  expect(screen.queryByText(/^(Père|Mère)$/)).toBeNull();

  await pressButton(/voir la traduction/);

  expect(screen.getByText(/^(Père|Mère)$/)).toBeOnTheScreen();
});

it('brings a missed card back', async () => {
  await renderReview();

  await pressButton('À revoir');
  await pressButton('Je savais');

  expect(screen.getByText('À revoir · carte 1 sur 1')).toBeOnTheScreen();
});

it('ends when every card is known', async () => {
  await renderReview();

  await pressButton('Je savais');
  await pressButton('Je savais');

  expect(screen.getByText('Liste révisée')).toBeOnTheScreen();
});

it('mounts only the visible card and its neighbour', async () => {
  const list = createVocabularyList();
  const words = Array.from({ length: 30 }, (_, index) => ({
    ...list.words[0],
    id: `word-${index}`,
  }));
  await renderApp({
    screen: 'CardReview',
    params: { listId: list.id },
    // The native pager mounts every page.
    adapters: { Pager: ({ children }) => children },
    handlers: { 'GET /arabic': { letters: [], lists: [{ ...list, words }] } },
  });
  await screen.findByText('Carte 1 sur 30');

  const cards = screen.getAllByText('Touchez pour retourner la carte', {
    includeHiddenElements: true,
  });

  expect(cards).toHaveLength(2);
});

it('asks before it discards a review in progress', async () => {
  await renderReview();
  await pressButton('Je savais');

  await pressButton('Retour');

  expect(
    await screen.findByText('Quitter la révision\u00a0?'),
  ).toBeOnTheScreen();
});
