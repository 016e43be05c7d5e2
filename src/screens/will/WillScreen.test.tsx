import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../../../dev/testing/formActions';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  advanceTimers,
  renderSavedWill,
  renderWill,
} from '../../../dev/testing/renderWill';
import { createFakeWillServer } from '../../../dev/testing/wills';

jest.useFakeTimers();

let server;

beforeEach(() => {
  server = createFakeWillServer();
});

it('invites a visitor to sign in', async () => {
  await renderApp({ screen: 'Will' });

  expect(screen.getByRole('button', { name: 'Se connecter' })).toBeVisible();
});

it('refuses to save an empty will', async () => {
  await renderWill(server);
  await pressButton('Rédiger mon testament');

  await pressButton('Enregistrer');

  expect(await screen.findByText(/au moins une rubrique/)).toBeOnTheScreen();
  expect(server.stored.revision).toBe(0);
});

it('opens the section that prevents a lock', async () => {
  await renderSavedWill(server, {
    witnesses: [{ name: 'Karim', date: '2026-03-14' }],
  });

  await pressButton('Verrouiller');

  expect(screen.getByText('Indiquez le nom de ce témoin.')).toBeVisible();
});

it('unlocks only after a confirmation', async () => {
  await renderSavedWill(server, { status: 'locked' });
  await pressButton('Déverrouiller');
  expect(screen.getByText('Verrouillé · chiffré')).toBeOnTheScreen();

  await pressButton('Déverrouiller');

  expect(await screen.findByText('Brouillon · chiffré')).toBeOnTheScreen();
});

it('deletes the will after a confirmation', async () => {
  await renderSavedWill(server);
  await pressButton('Autres actions');
  await pressButton('Supprimer le testament');
  await advanceTimers();

  await pressButton('Supprimer définitivement');

  expect(await screen.findByText('Écrivez vos volontés')).toBeOnTheScreen();
  expect(server.stored.envelope).toBeNull();
});

it('says that an offline deletion has not reached the account', async () => {
  const { device } = await renderSavedWill(server);
  await pressButton('Autres actions');
  act(() => device.device.setState({ isOnline: false }));
  await pressButton('Supprimer le testament');
  await advanceTimers();

  await pressButton('Supprimer définitivement');

  expect(
    await screen.findByText(/Il reste dans votre compte/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Testament supprimé')).toBeNull();
});

it('dates a will with the day of its lock', async () => {
  jest.setSystemTime(new Date('2027-01-11T12:00:00Z'));
  await renderSavedWill(server);

  await pressButton('Verrouiller');
  await pressButton('Verrouiller');

  expect(
    await screen.findByText('Bruxelles, 11 janvier 2027'),
  ).toBeOnTheScreen();
});

it('shares the burial wishes alone', async () => {
  const { device } = await renderSavedWill(server, { status: 'locked' });

  await pressButton('Envoyer ces souhaits seuls');

  expect(device.device.getState().sharedItems).toMatchObject([
    {
      message:
        'Mes souhaits pour l’inhumation\n\nAu carré musulman.\n\nAmina Benali',
    },
  ]);
});
