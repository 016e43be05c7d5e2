import { screen } from '@testing-library/react-native';
import {
  createErrorResponse,
  FakeResponse,
} from '../../../dev/memory/createFakeServer';
import { fillFields, pressButton } from '../../../dev/testing/formActions';
import { MEMBER, signInMember } from '../../../dev/testing/members';
import { renderApp } from '../../../dev/testing/renderApp';
import { setTopicEnabled } from '../../store/memberRecords/accessors';

const WRONG_PASSWORD = new FakeResponse(400, {
  fields: { password: 'Mot de passe incorrect.' },
});

function renderAccount(handlers = {}, arrange = signInMember) {
  return renderApp({ screen: 'Account', handlers, arrange });
}

async function requestDeletion() {
  await pressButton('Supprimer mon compte');
  await fillFields({ 'Mot de passe': 'secret' });
  await pressButton('Supprimer définitivement');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('shows the new name once it is saved', async () => {
  await renderAccount({
    'PATCH /account': ({ body }) => ({ ...MEMBER, ...body }),
  });
  await pressButton('Modifier mon nom');
  await fillFields({ 'Votre nom': 'Oum Salama' });

  await pressButton('Enregistrer');

  expect(await screen.findByText('Oum Salama')).toBeOnTheScreen();
});

it('changes the password', async () => {
  const { server } = await renderAccount({
    'PUT /account/password': new FakeResponse(204),
  });
  await pressButton('Changer le mot de passe');
  await fillFields({
    'Mot de passe actuel': 'ancien',
    'Nouveau mot de passe': 'dattes et lait',
  });

  await pressButton('Enregistrer');

  await screen.findByText('Votre mot de passe est modifié.');
  expect(server.requests.at(-1).body).toEqual({
    password: 'ancien',
    newPassword: 'dattes et lait',
  });
});

it('signs out after a confirmation', async () => {
  const { services } = await renderAccount();
  await pressButton('Se déconnecter');
  await screen.findByText(/Vos données quittent ce téléphone/);

  await pressButton('Se déconnecter');

  expect(services.session.getStatus()).toBe('visitor');
});

it('warns before signing out with unsent data', async () => {
  await renderAccount({}, async (app) => {
    await signInMember(app);
    setTopicEnabled(app.services.memberRecords, 'alms', false);
  });

  await pressButton('Se déconnecter');

  expect(
    await screen.findByText('Des données n’ont pas été envoyées'),
  ).toBeOnTheScreen();
});

it('returns to visitor mode once the account is deleted', async () => {
  await renderAccount({ 'DELETE /account': new FakeResponse(204) });

  await requestDeletion();

  expect(await screen.findByText('Rejoignez Oulfa')).toBeOnTheScreen();
});

it('keeps the account when the password is wrong', async () => {
  const { services } = await renderAccount({
    'DELETE /account': WRONG_PASSWORD,
  });

  await requestDeletion();

  expect(await screen.findByText('Mot de passe incorrect.')).toBeOnTheScreen();
  expect(services.session.getStatus()).toBe('signedIn');
});

it('offers no deletion to staff', async () => {
  await renderAccount({}, (app) =>
    signInMember(app, { ...MEMBER, role: 'editor' }),
  );

  await screen.findByText('Rédaction');

  expect(screen.queryByText('Supprimer mon compte')).toBeNull();
});

it('asks to sign in again after a 401, with the address filled in', async () => {
  await renderAccount({
    'GET /account': createErrorResponse(401, 'unauthenticated'),
  });
  await screen.findByText('Reconnectez-vous');

  await pressButton('Se reconnecter');

  expect(await screen.findByLabelText('Adresse e-mail')).toHaveDisplayValue(
    MEMBER.email,
  );
});
