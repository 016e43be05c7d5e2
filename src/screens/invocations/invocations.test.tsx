import { act, screen, userEvent } from '@testing-library/react-native';
import {
  createInvocation,
  createOccasion,
} from '../../../dev/testing/factories/invocations';
import { pressButton, pressControl } from '../../../dev/testing/formActions';
import { renderApp } from '../../../dev/testing/renderApp';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T10:00') }));
afterEach(() => jest.useRealTimers());

async function renderInvocation(overrides = {}) {
  const occasion = createOccasion([createInvocation(overrides)]);
  const testServices = await renderApp({
    screen: 'Occasion',
    params: { id: occasion.id },
    handlers: { 'GET /invocations': { items: [occasion] } },
  });
  await screen.findByText('Gloire à Allah.');
  return testServices;
}

function pressCounter() {
  return userEvent.press(screen.getByRole('button', { name: /^Compter/ }));
}

it('shows no counter and no play control without repetition and audio', async () => {
  await renderInvocation();

  expect(
    screen.queryByRole('button', { name: /^(Compter|Écouter)/ }),
  ).toBeNull();
});

it('stops the counter at the repeat count', async () => {
  await renderInvocation({ repeatCount: 2 });

  await pressCounter();
  await pressCounter();
  await pressCounter();

  expect(screen.getByText('2/2')).toBeOnTheScreen();
});

it('resets the counter', async () => {
  await renderInvocation({ repeatCount: 3 });
  await pressCounter();

  await userEvent.press(
    screen.getByRole('button', { name: /^Remettre à zéro/ }),
  );

  expect(screen.getByText('0/3')).toBeOnTheScreen();
});

it('says that the audio is available online while offline', async () => {
  const { device } = await renderInvocation({ audioUrl: '/media/a.mp3' });

  await act(async () => device.setState({ isOnline: false }));

  expect(await screen.findByText('Disponible en ligne')).toBeOnTheScreen();
});

it('finds an invocation by its occasion and its transliteration', async () => {
  const other = createInvocation({
    id: 'other',
    title: 'Autre',
    transliteration: 'Āmīn',
  });
  await renderApp({
    screen: 'Invocations',
    handlers: {
      'GET /invocations': {
        items: [createOccasion([other, createInvocation()])],
      },
    },
  });

  await userEvent.paste(
    await screen.findByLabelText('Rechercher une invocation'),
    'matin SUBHANA',
  );

  expect(await screen.findByText('Glorifier Allah')).toBeOnTheScreen();
  expect(screen.queryByText('Autre')).toBeNull();
});

it('says when a linked occasion no longer exists', async () => {
  await renderApp({
    screen: 'Occasion',
    params: { id: 'deleted' },
    handlers: { 'GET /invocations': { items: [createOccasion()] } },
  });

  expect(await screen.findByText('Contenu retiré')).toBeOnTheScreen();
});

describe('turning the reminders on', () => {
  async function enableReminders() {
    const testServices = await renderApp({
      screen: 'Invocations',
      handlers: { 'GET /invocations': { items: [createOccasion()] } },
    });
    await pressButton('Rappels des invocations');
    await pressControl('switch', 'Le matin et le soir');
    return testServices;
  }

  it('asks for the notification permission', async () => {
    const { device } = await enableReminders();

    expect(device.getState().notificationPermission).toBe('granted');
  });

  it('says that they need a place', async () => {
    await enableReminders();

    expect(screen.getByText('Choisir mon lieu')).toBeOnTheScreen();
  });
});
