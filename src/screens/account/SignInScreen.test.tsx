import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  createErrorResponse,
  FakeResponse,
} from '../../../dev/memory/createFakeServer';
import { createDeferred } from '../../../dev/testing/createDeferred';
import { fillFields, pressButton } from '../../../dev/testing/formActions';
import { MEMBER } from '../../../dev/testing/members';
import { renderApp } from '../../../dev/testing/renderApp';

const SESSION = { token: 'token', user: MEMBER };
const CREDENTIALS = {
  'Adresse e-mail': MEMBER.email,
  'Mot de passe': 'dattes et lait',
};

function renderSignIn(handlers = {}, options = {}) {
  return renderApp({ screen: 'SignIn', handlers, ...options });
}

async function renderVerification(verifyHandler = SESSION) {
  const app = await renderSignIn(
    {
      'POST /auth/signup': new FakeResponse(204),
      'POST /auth/verify': verifyHandler,
    },
    { params: { step: 'signUp' } },
  );
  await fillFields({ 'Votre nom': 'Amina', ...CREDENTIALS });
  await pressButton('Recevoir mon code');
  await screen.findByText('Vérifiez vos e-mails');
  return app;
}

function listBodies({ server }, route) {
  return server.requests
    .filter((request) => request.route === route)
    .map(({ body }) => body);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('sign-in', () => {
  it('returns to the screen that asked for it', async () => {
    await renderApp({
      screen: 'Account',
      handlers: { 'POST /auth/signin': SESSION },
    });
    await pressButton('Se connecter');
    await fillFields(CREDENTIALS);

    await pressButton('Se connecter');

    expect(await screen.findByText('Modifier mon nom')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Mot de passe')).toBeNull();
  });

  it('explains an invalid address until it is edited', async () => {
    await renderSignIn();
    await fillFields({ ...CREDENTIALS, 'Adresse e-mail': 'amina@' });
    await pressButton('Se connecter');
    expect(screen.getByRole('alert')).toHaveTextContent(/est incorrecte/);

    await fillFields({ 'Adresse e-mail': 'amina@o' });

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    [createErrorResponse(401, 'invalid_credentials', 'Refusé.'), 'Refusé.'],
    [undefined, /Pas de connexion/],
  ])('shows a failure and keeps the text', async (handler, message) => {
    await renderSignIn({ 'POST /auth/signin': handler });
    await fillFields(CREDENTIALS);

    await pressButton('Se connecter');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Mot de passe')).toHaveDisplayValue(
      'dattes et lait',
    );
  });

  it('sends one request when the return key is pressed twice', async () => {
    const app = await renderSignIn({
      'POST /auth/signin': () => createDeferred().promise,
    });
    await fillFields(CREDENTIALS);
    const field = screen.getByLabelText('Mot de passe');

    await act(async () => {
      fireEvent(field, 'submitEditing');
      fireEvent(field, 'submitEditing');
    });

    expect(listBodies(app, 'POST /auth/signin')).toHaveLength(1);
  });
});

describe('sign-up', () => {
  it('submits a pasted code with the form', async () => {
    const app = await renderVerification();

    await fillFields({ 'Code à 6 chiffres': '482 193' });

    expect(await screen.findByText('Bienvenue, Amina.')).toBeOnTheScreen();
    expect(listBodies(app, 'POST /auth/verify')).toEqual([
      {
        displayName: 'Amina',
        email: MEMBER.email,
        password: 'dattes et lait',
        code: '482193',
      },
    ]);
  });

  it('shows the refusal of a code', async () => {
    const fields = { code: 'Code refusé.' };
    await renderVerification(new FakeResponse(400, { fields }));

    await fillFields({ 'Code à 6 chiffres': '482193' });

    expect(await screen.findByText('Code refusé.')).toBeOnTheScreen();
  });

  it('goes back from the code to the filled form', async () => {
    await renderVerification();

    await pressButton('Retour');

    expect(screen.getByLabelText('Votre nom')).toHaveDisplayValue('Amina');
  });

  it('offers a new code after 30 seconds', async () => {
    const app = await renderVerification();
    expect(screen.queryByRole('button', { name: /Renvoyer/ })).toBeNull();

    await act(() => jest.advanceTimersByTimeAsync(30_000));
    await pressButton('Renvoyer le code');

    await screen.findByText('Un nouveau code est en route.');
    expect(listBodies(app, 'POST /auth/signup')).toHaveLength(2);
  });
});
