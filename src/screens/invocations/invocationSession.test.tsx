import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createInvocation,
  createOccasion,
} from '../../../dev/testing/factories/invocations';
import { pressButton, pressControl } from '../../../dev/testing/formActions';
import { renderApp } from '../../../dev/testing/renderApp';
import { HOUR_MS } from '../../domain/time/isoDate';

const occasion = createOccasion([
  createInvocation({
    id: 'first',
    title: 'Première',
    transliteration: 'Bismi llāh.',
    repeatCount: 2,
  }),
  createInvocation({ id: 'second', title: 'Seconde' }),
]);

function renderSession(options = {}) {
  return renderApp({
    screen: 'InvocationSession',
    params: { id: occasion.id },
    handlers: { 'GET /invocations': { items: [occasion] } },
    ...options,
  });
}

async function pressCounter(tapCount = 1) {
  for (let index = 0; index < tapCount; index++) await pressButton(/^Compter/);
}

function findCounter(text) {
  return screen.findByRole('button', { name: `Compter\u00a0: ${text}` });
}

async function restartApp({ adapters }, options = {}) {
  screen.unmount();
  await renderSession({ adapters: { storage: adapters.storage }, ...options });
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 11, 23, 59) }));
afterEach(() => jest.useRealTimers());

it('stays on an invocation below its repeat count', async () => {
  await renderSession();

  await pressCounter();

  expect(await findCounter('Première, 1 sur 2')).toBeOnTheScreen();
});

it('advances at the repeat count', async () => {
  await renderSession();

  await pressCounter(2);

  expect(await findCounter('Seconde, 0 sur 1')).toBeOnTheScreen();
});

it('does not count the next invocation on one rapid tap too many', async () => {
  await renderSession();
  const counter = await findCounter('Première, 0 sur 2');

  for (const timestamp of [1000, 1150, 1300]) {
    fireEvent.press(counter, {
      nativeEvent: { pageX: 195, pageY: 760, timestamp },
    });
  }

  expect(await findCounter('Seconde, 0 sur 1')).toBeOnTheScreen();
});

it('returns to a skipped invocation before it finishes', async () => {
  await renderSession();
  await pressButton('Liste des invocations');
  await pressButton(/Seconde/);

  await pressCounter();

  expect(await findCounter('Première, 0 sur 2')).toBeOnTheScreen();
});

it('shows the finished state after the last count', async () => {
  await renderSession();

  await pressCounter(3);

  expect(screen.getByText('Terminé pour aujourd’hui')).toBeOnTheScreen();
});

it('restarts a finished occasion', async () => {
  await renderSession();
  await pressCounter(3);

  await pressButton('Recommencer');

  expect(await findCounter('Première, 0 sur 2')).toBeOnTheScreen();
});

it('resumes after a restart on the same day', async () => {
  const app = await renderSession();
  await pressCounter(2);

  await restartApp(app);

  expect(await findCounter('Seconde, 0 sur 1')).toBeOnTheScreen();
});

it('starts again on the next day', async () => {
  const app = await renderSession();
  await pressCounter(2);
  jest.setSystemTime(new Date(2027, 0, 12, 7));

  await restartApp(app);

  expect(await findCounter('Première, 0 sur 2')).toBeOnTheScreen();
});

it.each([
  ['keeps its counts just after midnight', 0.1, 'Seconde, 0 sur 1'],
  ['starts again when left open overnight', 7, 'Première, 0 sur 2'],
])('%s', async (_, hourCount, expectedCounter) => {
  await renderSession();
  await pressCounter(2);

  jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
  await act(async () => jest.advanceTimersByTime(60_000));

  expect(await findCounter(expectedCounter)).toBeOnTheScreen();
});

it('shares its counts with the list', async () => {
  const app = await renderSession();
  await pressCounter(2);

  await restartApp(app, { screen: 'Occasion' });

  expect(await screen.findByText('2/2')).toBeOnTheScreen();
});

it('hides the transliteration', async () => {
  await renderSession();
  await pressButton('Affichage');

  await pressControl('switch', 'Phonétique');

  expect(screen.queryByText('Bismi llāh.')).toBeNull();
});

it('enlarges the text', async () => {
  await renderSession();
  await pressButton('Affichage');

  await pressButton(/^Augmenter/);

  expect(screen.getByText('Bismi llāh.')).toHaveStyle({ fontSize: 18 });
});
