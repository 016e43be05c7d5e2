import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../../dev/memory/createFakeServer';
import { createPublicAnswer } from '../../../dev/testing/factories/questions';
import { fillFields, pressButton } from '../../../dev/testing/formActions';
import { signInMember } from '../../../dev/testing/members';
import { renderApp } from '../../../dev/testing/renderApp';

const PRAYER = createPublicAnswer();
const ZAKAT = createPublicAnswer({
  id: 'answer-2',
  topic: 'finance',
  text: 'Quand verser la zakat ?',
  answer: 'Après une année lunaire.',
});

function listAnswers({ query: { q, topic } }) {
  const isFiltered = q === 'zakat' || topic === 'finance';
  return { items: isFiltered ? [ZAKAT] : [PRAYER, ZAKAT], nextPage: null };
}

async function renderAnswers(options = {}) {
  const testServices = await renderApp({
    screen: 'Questions',
    handlers: { 'GET /questions/public': listAnswers },
    ...options,
  });
  await screen.findByText(PRAYER.text);
  return testServices;
}

function advanceTimers() {
  return act(() => jest.advanceTimersByTimeAsync(300));
}

async function restartOffline({ adapters: { storage } }) {
  await advanceTimers();
  screen.unmount();
  await renderApp({
    screen: 'Questions',
    adapters: { storage },
    deviceState: { isOnline: false },
  });
  await advanceTimers();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('filters by topic', async () => {
  await renderAnswers();

  fireEvent.press(screen.getByRole('radio', { name: 'Finances' }));
  await advanceTimers();

  expect(screen.getByText(ZAKAT.text)).toBeOnTheScreen();
  expect(screen.queryByText(PRAYER.text)).toBeNull();
});

it('sends one search once the typing pauses', async () => {
  const { server } = await renderAnswers();

  await fillFields({ 'Rechercher une réponse': 'zak' });
  await fillFields({ 'Rechercher une réponse': 'zakat ' });
  await advanceTimers();
  await advanceTimers();

  expect(server.requests.flatMap(({ query }) => query.q ?? [])).toEqual([
    'zakat',
  ]);
  expect(screen.queryByText(PRAYER.text)).toBeNull();
});

it('opens an answer of the first page offline after a restart', async () => {
  await restartOffline(await renderAnswers());

  await pressButton(/Quand verser/);

  expect(await screen.findByText(ZAKAT.answer)).toBeOnTheScreen();
});

it('searches the stored page offline without regard to accents', async () => {
  await restartOffline(await renderAnswers());

  await fillFields({ 'Rechercher une réponse': 'priere' });
  await advanceTimers();
  await advanceTimers();

  expect(screen.getByText(PRAYER.text)).toBeOnTheScreen();
  expect(screen.queryByText(ZAKAT.text)).toBeNull();
});

it('does not show a listed answer that the server no longer publishes', async () => {
  const { server } = await renderAnswers();
  server.handlers['GET /questions/public/answer-2'] = createErrorResponse(404);

  await pressButton(/Quand verser/);

  expect(await screen.findByText(/n’est plus publiée/)).toBeOnTheScreen();
  expect(screen.queryByText(ZAKAT.answer)).toBeNull();
});

it.each([
  [
    'consent is revoked',
    ({ questions }) => questions.revokeConsent('answer-1'),
  ],
  ['the account is deleted', ({ session }) => session.deleteAccount('secret')],
])('drops the stored answers once %s', async (_name, makePrivate) => {
  const testServices = await renderAnswers({ arrange: signInMember });
  const { handlers } = testServices.server;
  delete handlers['GET /questions/public'];
  handlers['DELETE /questions/answer-1/consent'] = { id: 'answer-1' };
  handlers['DELETE /account'] = {};

  await act(() => makePrivate(testServices.services));
  await advanceTimers();

  expect(screen.queryByText(PRAYER.text)).toBeNull();
  await restartOffline(testServices);
  expect(screen.queryByText(PRAYER.text)).toBeNull();
});

it('offers no search or filter while nothing is published', async () => {
  await renderApp({
    screen: 'Questions',
    handlers: { 'GET /questions/public': { items: [], nextPage: null } },
  });

  await screen.findByText('Aucune réponse publiée pour le moment');

  expect(screen.queryByLabelText('Rechercher une réponse')).toBeNull();
});
