import { screen } from '@testing-library/react-native';
import { fillFields, pressButton } from '../../../dev/testing/formActions';
import { signInMember } from '../../../dev/testing/members';
import { renderWill, typeDebts } from '../../../dev/testing/renderWill';
import {
  alterCiphertext,
  createFakeWillServer,
  getLatestCode,
  getRecord,
  launchMemberDevice,
  readDebts,
  saveWill,
} from '../../../dev/testing/wills';
import { splitRecoveryCode } from '../../domain/will/recoveryCode';

jest.useFakeTimers();

let server;

beforeEach(() => {
  server = createFakeWillServer();
});

it('shows the recovery code at the first save, offline too', async () => {
  const device = await renderWill(server, { deviceState: { isOnline: false } });
  await pressButton('Rédiger mon testament');
  await typeDebts('Aucune.');

  await pressButton('Enregistrer');

  const code = await getLatestCode(device);
  expect(await screen.findByText(new RegExp(code.slice(0, 5)))).toBeVisible();
});

describe('the confirmation of the code', () => {
  let device;

  beforeEach(async () => {
    device = await renderWill(server);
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
  await renderWill(server, {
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
    await renderWill(server);

    await submitCode('A'.repeat(30));

    expect(await screen.findByText(/Ce code n’ouvre pas/)).toBeVisible();
  });

  it('explains an altered ciphertext and sends nothing', async () => {
    alterCiphertext(server);
    await renderWill(server);

    await submitCode(await getLatestCode(first));

    expect(await screen.findByText('Testament illisible')).toBeVisible();
    expect(server.stored.revision).toBe(1);
  });

  it('starts again after an explicit confirmation', async () => {
    await renderWill(server);
    await pressButton('J’ai perdu mon code');

    await pressButton('Recommencer');

    expect(await screen.findByText('Écrivez vos volontés')).toBeOnTheScreen();
    expect(await readDebts(first, server.stored)).toBe('first');
  });

  it('replaces the unreadable will only after a second confirmation', async () => {
    await renderWill(server);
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
