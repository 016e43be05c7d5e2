import { fireEvent, screen } from '@testing-library/react-native';
import { createGlossaryTerm } from '../../../dev/testing/factories/glossary';
import {
  createInvocation,
  createOccasion,
} from '../../../dev/testing/factories/invocations';
import { createReleasedPhone } from '../../../dev/testing/releasedPhone';
import { renderApp } from '../../../dev/testing/renderApp';
import { t } from '../../i18n';

const invocations = [1, 2, 3, 4].map((number) =>
  createInvocation({ id: `invocation-${number}`, title: `Formule ${number}` }),
);
const handlers = {
  'GET /invocations': { items: [createOccasion(invocations)] },
  'GET /glossary': {
    items: [createGlossaryTerm('Duʿāʾ'), createGlossaryTerm('Ṣabr')],
  },
};

async function searchFor(text, options = { handlers }) {
  await renderApp({ ...options, screen: 'Search' });
  fireEvent.changeText(screen.getByRole('searchbox'), text);
}

beforeEach(() => jest.useFakeTimers());

it.each(['invocation du matin', 'doua matin', 'subhanallah', 'أذكار الصباح'])(
  'finds an invocation by "%s"',
  async (text) => {
    await searchFor(text);

    expect(await screen.findByText(/^Formule 1/)).toBeOnTheScreen();
  },
);

it('finds an invocation by the well-known name of its verse', async () => {
  const verse = createInvocation({
    title: 'Le verset du Trône',
    source: 'Coran 2:255',
  });

  await searchFor('ayat el koursi', {
    handlers: { 'GET /invocations': { items: [createOccasion([verse])] } },
  });

  expect(await screen.findByText(/^Le verset du Trône/)).toBeOnTheScreen();
});

it('names the occasion of an invocation', async () => {
  await searchFor('formule');

  expect(await screen.findByText('Formule 1 · Le matin')).toBeOnTheScreen();
});

it('puts the group of the best result first', async () => {
  await searchFor('doua');
  await screen.findByText(/^Formule 1/);

  const headings = screen.getAllByRole('heading', {
    name: /Glossaire|Invocations/,
  });
  expect(headings[0]).toHaveTextContent('Glossaire');
});

it('shows the rest of a group on request', async () => {
  await searchFor('matin');
  const button = await screen.findByRole('button', {
    name: t('common.seeAll'),
  });
  expect(screen.queryByText(/^Formule 4/)).toBeNull();

  fireEvent.press(button);

  expect(await screen.findByText(/^Formule 4/)).toBeOnTheScreen();
});

it('opens a term in the glossary', async () => {
  await searchFor('sabr');

  fireEvent.press(await screen.findByRole('button', { name: /Ṣabr/ }));

  expect(await screen.findByDisplayValue('Ṣabr')).toBeOnTheScreen();
});

it.each(['engendré', 'الصمد'])(
  'finds a downloaded verse offline by "%s"',
  async (text) => {
    await searchFor(text, createReleasedPhone());

    expect(await screen.findByText(/Al-Ikhlas 112:[23]/)).toBeOnTheScreen();
  },
);

it('offers the text pack while the verses are not on the phone', async () => {
  await searchFor('patience');

  expect(await screen.findByText(t('search.textPack'))).toBeOnTheScreen();
});
