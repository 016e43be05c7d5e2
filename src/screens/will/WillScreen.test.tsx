import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  fillFields,
  pressButton,
  pressControl,
} from '../../../dev/testing/formActions';
import { getRestartOptions } from '../../../dev/testing/launchServices';
import { signInMember } from '../../../dev/testing/members';
import { renderApp } from '../../../dev/testing/renderApp';
import {
  alterCiphertext,
  createFakeWillServer,
  getLatestCode,
  getRecord,
  launchMemberDevice,
  readDebts,
  readWill,
  saveWill,
} from '../../../dev/testing/wills';
import { splitRecoveryCode } from '../../domain/will/recoveryCode';

jest.useFakeTimers();

const DEBTS = 'Vos dettes et créances';
let server;

beforeEach(() => {
  server = createFakeWillServer();
});

function renderWill(options = {}) {
  const { handlers } = server;
  return renderApp({
    screen: 'Will',
    handlers,
    arrange: signInMember,
    ...options,
  });
}

/** Returns the rendered device, and another one that holds the same code. */
async function renderSavedWill(overrides?) {
  const other = await launchMemberDevice(server);
  await saveWill(other, overrides);
  const { secureStorage } = other.adapters;
  return { other, device: await renderWill({ adapters: { secureStorage } }) };
}

async function typeDebts(text) {
  await pressButton(/^Dettes/);
  await fillFields({ [DEBTS]: text });
}

function advanceTime() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

it('invites a visitor to sign in', async () => {
  await renderApp({ screen: 'Will' });

  expect(screen.getByRole('button', { name: 'Se connecter' })).toBeVisible();
});

it('shows the recovery code at the first save, offline too', async () => {
  const device = await renderWill({ deviceState: { isOnline: false } });
  await pressButton('Rédiger mon testament');
  await typeDebts('Aucune.');

  await pressButton('Enregistrer');

  const code = await getLatestCode(device);
  expect(await screen.findByText(new RegExp(code.slice(0, 5)))).toBeVisible();
});

it('refuses to save an empty will', async () => {
  await renderWill();
  await pressButton('Rédiger mon testament');

  await pressButton('Enregistrer');

  expect(await screen.findByText(/au moins une rubrique/)).toBeOnTheScreen();
  expect(server.stored.revision).toBe(0);
});

it('opens the section that prevents a lock', async () => {
  await renderSavedWill({ witnesses: [{ name: 'Karim', date: '2026-03-14' }] });

  await pressButton('Verrouiller');

  expect(screen.getByText('Indiquez le nom de ce témoin.')).toBeVisible();
});

it('unlocks only after a confirmation', async () => {
  await renderSavedWill({ status: 'locked' });
  await pressButton('Déverrouiller');
  expect(screen.getByText('Verrouillé · chiffré')).toBeOnTheScreen();

  await pressButton('Déverrouiller');

  expect(await screen.findByText('Brouillon · chiffré')).toBeOnTheScreen();
});

it('deletes the will after a confirmation', async () => {
  await renderSavedWill();
  await pressButton('Autres actions');
  await pressButton('Supprimer le testament');
  await advanceTime();

  await pressButton('Supprimer définitivement');

  expect(await screen.findByText('Écrivez vos volontés')).toBeOnTheScreen();
  expect(server.stored.envelope).toBeNull();
});

it('asks before leaving with unsaved changes', async () => {
  await renderSavedWill();
  await typeDebts('Modifiées');

  await pressButton('Retour');

  expect(
    await screen.findByText(/modifications seront perdues/),
  ).toBeOnTheScreen();
});

it('drops the autosave when the member leaves without saving', async () => {
  const { device } = await renderSavedWill();
  await typeDebts('Modifiées');
  await advanceTime();
  await pressButton('Retour');

  await pressButton('Quitter sans enregistrer');
  await advanceTime();

  expect(device.services.will.autosaveStore.getState().byUserId).toEqual({});
});

it('restores unsaved text after a crash', async () => {
  const { device } = await renderSavedWill();
  await typeDebts('Modifiées');
  await advanceTime();
  screen.unmount();

  await renderApp({ screen: 'Will', ...getRestartOptions(device) });
  await pressButton(/^Dettes/);

  expect(screen.getByLabelText(DEBTS)).toHaveDisplayValue('Modifiées');
});

it('stores unsaved text as soon as the app leaves the foreground', async () => {
  const { device } = await renderSavedWill();
  await typeDebts('Modifiées');

  const [, listener] = AppState.addEventListener.mock.lastCall;
  await act(async () => listener('background'));

  expect(device.services.will.autosaveStore.getState().byUserId).not.toEqual(
    {},
  );
});

it('keeps the text when the device cannot store it', async () => {
  const { device } = await renderSavedWill();
  await typeDebts('Modifiées');
  device.adapters.storage.setItem = () =>
    Promise.reject(new Error('disk full'));

  await pressButton('Enregistrer');

  expect(
    await screen.findByText(/Enregistrement impossible/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(DEBTS)).toHaveDisplayValue('Modifiées');
});

it('offers both versions when another device saved during the edit', async () => {
  const { device, other } = await renderSavedWill();
  await typeDebts('Écrit ici');
  await saveWill(other, { debts: 'Écrit ailleurs' });
  await act(device.services.will.synchronize);

  await pressButton('Enregistrer');

  expect(await screen.findByText('Écrit ici')).toBeVisible();
  expect(screen.getByText('Écrit ailleurs')).toBeVisible();
});

describe('during a conflict', () => {
  let other;

  beforeEach(async () => {
    ({ other } = await renderSavedWill());
    await typeDebts('Écrit ici');
    await saveWill(other, { debts: 'Écrit ailleurs', burialWishes: 'À Lyon' });
    await pressButton('Enregistrer');
  });

  it('keeps the chosen text with the other changes', async () => {
    await pressControl('radio', /^Ce téléphone/);
    await pressButton('Garder mon choix');
    await pressButton('Confirmer');

    expect(await readWill(other, server.stored)).toMatchObject({
      debts: 'Écrit ici',
      burialWishes: 'À Lyon',
    });
  });

  it('does not call a postponed version backed up', async () => {
    await pressButton('Plus tard');

    expect(screen.getByText(/sur ce téléphone seulement/)).toBeOnTheScreen();
  });
});

it('says that an offline deletion has not reached the account', async () => {
  const { device } = await renderSavedWill();
  await pressButton('Autres actions');
  act(() => device.device.setState({ isOnline: false }));
  await pressButton('Supprimer le testament');
  await advanceTime();

  await pressButton('Supprimer définitivement');

  expect(
    await screen.findByText(/Il reste dans votre compte/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Testament supprimé')).toBeNull();
});

it('dates a will with the day of its lock', async () => {
  jest.setSystemTime(new Date('2027-01-11T12:00:00Z'));
  await renderSavedWill();

  await pressButton('Verrouiller');
  await pressButton('Verrouiller');

  expect(
    await screen.findByText('Bruxelles, 11 janvier 2027'),
  ).toBeOnTheScreen();
});

it('shares the burial wishes alone', async () => {
  const { device } = await renderSavedWill({ status: 'locked' });

  await pressButton('Envoyer ces souhaits seuls');

  expect(device.device.getState().sharedItems).toMatchObject([
    {
      message:
        'Mes souhaits pour l’inhumation\n\nAu carré musulman.\n\nAmina Benali',
    },
  ]);
});

describe('the confirmation of the code', () => {
  let device;

  beforeEach(async () => {
    device = await renderWill();
    await pressButton('Rédiger mon testament');
    await typeDebts('Aucune.');
    await pressButton('Enregistrer');
  });

  async function submitGroup(getText) {
    await pressButton('J’ai noté mon code');
    const label = screen.getByLabelText(/^Groupe/).props['aria-label'];
    const groups = splitRecoveryCode(await getLatestCode(device));
    await fillFields({ [label]: getText(groups[Number(label.at(-1)) - 1]) });
    await pressButton('Confirmer');
  }

  it.each([
    ['the group in lower case', (group) => group.toLowerCase(), false],
    ['another text', (group) => `${group}A`, true],
  ])('with %s', async (_, getText, isCodePending) => {
    await submitGroup(getText);

    expect(getRecord(device)).toMatchObject({ isCodePending });
  });

  it('is asked for again after the next save', async () => {
    await pressButton('Plus tard');
    await typeDebts('Modifiées');

    await pressButton('Enregistrer');

    expect(await screen.findByText('Notez votre code')).toBeOnTheScreen();
  });
});

it('offers a retry when the keychain cannot be read', async () => {
  await renderWill({
    async arrange(device) {
      device.adapters.secureStorage.getItem = () =>
        Promise.reject(new Error('locked'));
      await signInMember(device);
    },
  });

  expect(
    await screen.findByRole('button', { name: 'Réessayer' }),
  ).toBeVisible();
});

describe('on a second device', () => {
  let first;

  beforeEach(async () => {
    first = await launchMemberDevice(server);
    await saveWill(first, { debts: 'first' });
  });

  async function submitCode(code) {
    await fillFields({ 'Code de récupération': code });
    await pressButton('Ouvrir le testament');
  }

  it('explains a wrong code', async () => {
    await renderWill();

    await submitCode('A'.repeat(30));

    expect(await screen.findByText(/Ce code n’ouvre pas/)).toBeVisible();
  });

  it('explains an altered ciphertext and sends nothing', async () => {
    alterCiphertext(server);
    await renderWill();

    await submitCode(await getLatestCode(first));

    expect(await screen.findByText('Testament illisible')).toBeVisible();
    expect(server.stored.revision).toBe(1);
  });

  it('starts again after an explicit confirmation', async () => {
    await renderWill();
    await pressButton('J’ai perdu mon code');

    await pressButton('Recommencer');

    expect(await screen.findByText('Écrivez vos volontés')).toBeOnTheScreen();
    expect(await readDebts(first, server.stored)).toBe('first');
  });

  it('replaces the unreadable will only after a second confirmation', async () => {
    await renderWill();
    await pressButton('J’ai perdu mon code');
    await pressButton('Recommencer');
    await pressButton('Rédiger mon testament');
    await typeDebts('Nouvelles');
    await pressButton('Enregistrer');
    await pressButton('Remplacer l’autre version');
    expect(await readDebts(first, server.stored)).toBe('first');

    await pressButton('Remplacer l’autre version');

    expect(await readDebts(first, server.stored)).toBe('codeMissing');
  });
});
