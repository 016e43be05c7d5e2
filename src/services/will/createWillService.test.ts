import { FakeResponse } from '../../../dev/memory/createFakeServer';
import {
  getRestartOptions,
  launchServices,
} from '../../../dev/testing/launchServices';
import { OTHER_MEMBER, signInMember } from '../../../dev/testing/members';
import {
  createFakeWillServer,
  createWill,
  getLatestCode,
  getRecord,
  launchMemberDevice,
  launchTwoDevices,
  readDebts,
  saveWill,
} from '../../../dev/testing/wills';
import { splitRecoveryCode } from '../../domain/will/recoveryCode';
import { toWillForm } from '../../domain/will/willForm';

jest.useFakeTimers();

const OFFLINE = { deviceState: { isOnline: false } };
const EDIT = {
  form: toWillForm(createWill({ debts: 'confidential' })),
  baseChangeId: null,
};
let server;

beforeEach(() => {
  server = createFakeWillServer();
});

async function readAllValues(storage) {
  const keys = await storage.getAllKeys();
  return (await Promise.all(keys.map(storage.getItem))).join('\n');
}

async function launchSecondDevice() {
  const first = await launchMemberDevice(server);
  await saveWill(first, { debts: 'first' });
  return {
    code: await getLatestCode(first),
    second: await launchMemberDevice(server),
  };
}

it('stores and sends neither the text nor the code', async () => {
  const device = await launchMemberDevice(server);

  await saveWill(device, { debts: 'confidential' });
  await device.services.will.autosave(EDIT);

  const secrets = new RegExp(`confidential|${await getLatestCode(device)}`);
  expect(await readAllValues(device.adapters.storage)).not.toMatch(secrets);
  expect(JSON.stringify(device.server.requests)).not.toMatch(secrets);
});

it('uses a new nonce for each save', async () => {
  const device = await launchMemberDevice(server);
  await saveWill(device);
  const { nonce } = server.stored.envelope;

  await saveWill(device);

  expect(server.stored.envelope.nonce).not.toBe(nonce);
});

it('generates one code when an autosave and a save run together', async () => {
  const { services } = await launchMemberDevice(server);

  await Promise.all([
    services.will.autosave(EDIT),
    services.will.save(createWill(), EDIT),
  ]);

  expect(await services.will.keyring.loadCodes('member-1')).toHaveLength(1);
});

it('keeps an autosave whose code is missing from the keychain', async () => {
  const { services } = await launchMemberDevice(server);
  await services.will.autosave(EDIT);
  await services.will.keyring.removeCodes('member-1');

  await services.will.autosave(null);

  expect(services.will.autosaveStore.getState().byUserId).toHaveProperty(
    'member-1',
  );
});

it('saves nothing when the keychain refuses the code', async () => {
  const device = await launchMemberDevice(server);
  device.adapters.secureStorage.setItem = () =>
    Promise.reject(new Error('locked'));

  await expect(saveWill(device)).rejects.toThrow('locked');

  expect(getRecord(device).local.envelope).toBeNull();
});

it('reads the will offline after a restart', async () => {
  const device = await launchMemberDevice(server, OFFLINE);
  await saveWill(device, { debts: 'offline' });

  const restarted = await launchServices(getRestartOptions(device));

  expect(await readDebts(restarted)).toBe('offline');
});

it('reads the will after a reinstall that kept the keychain', async () => {
  const device = await launchMemberDevice(server);
  await saveWill(device, { debts: 'first' });
  const { secureStorage } = device.adapters;

  const reinstalled = await launchMemberDevice(server, {
    adapters: { secureStorage },
  });

  expect(await readDebts(reinstalled)).toBe('first');
});

describe('the recovery code', () => {
  it.each([
    ['as it is', (code) => code],
    ['in lower case', (code) => code.toLowerCase()],
    ['with hyphens', (code) => splitRecoveryCode(code).join('-')],
    [
      'with spaces and line breaks',
      (code) => ` ${splitRecoveryCode(code).join(' –\n')}`,
    ],
    [
      'with O for 0 and l for 1',
      (code) => code.replace(/0/g, 'O').replace(/1/g, 'l'),
    ],
  ])('opens the will when typed %s', async (_, formatCode) => {
    const { code, second } = await launchSecondDevice();

    await second.services.will.enterCode(formatCode(code));

    expect(await readDebts(second)).toBe('first');
  });

  it.each([
    ['A'.repeat(30), 'codeWrong'],
    ['ABCDE', 'codeLength'],
  ])('refuses %s with %s and stores nothing', async (text, expected) => {
    const { second } = await launchSecondDevice();

    expect(await second.services.will.enterCode(text)).toBe(expected);

    expect(await second.services.will.keyring.loadCodes('member-1')).toEqual(
      [],
    );
  });

  it('opens the will when it is found after a restart', async () => {
    const { code, second } = await launchSecondDevice();
    await second.services.will.restart();
    await second.services.will.synchronize();

    await second.services.will.enterCode(code);

    expect(await readDebts(second)).toBe('first');
  });

  it('leaves the will on the server when a new one is saved after a restart', async () => {
    const { second } = await launchSecondDevice();
    await second.services.will.restart();

    await saveWill(second);

    expect(server.stored.revision).toBe(1);
  });

  it('is still to be confirmed after a sign-out', async () => {
    const device = await launchMemberDevice(server);
    await saveWill(device);
    await device.services.session.signOut();

    await signInMember(device);
    await device.services.will.synchronize();

    expect(getRecord(device).isCodePending).toBe(true);
  });

  it('is still to be shown after a crash that follows the first save', async () => {
    const device = await launchMemberDevice(server);
    await saveWill(device);

    const restarted = await launchServices(getRestartOptions(device));

    expect(getRecord(restarted).isCodePending).toBe(true);
  });
});

describe('the export of a locked will', () => {
  const LOCKED = { status: 'locked' };

  it('is refused when another device has changed it', async () => {
    const [first, second] = await launchTwoDevices(server);
    await saveWill(first, { debts: 'newer' });

    expect(await second.services.will.sharePdf(createWill(LOCKED))).toBe(
      'outdated',
    );

    expect(second.adapters.pdfPrinter.files.size).toBe(0);
  });

  it('is marked as a draft during a conflict', async () => {
    const [first, second] = await launchTwoDevices(server);
    await saveWill(first, { debts: 'newer' });
    await saveWill(second, LOCKED);

    await second.services.will.sharePdf(createWill(LOCKED));

    expect([...second.adapters.pdfPrinter.files.values()].join()).toContain(
      'Brouillon',
    );
  });
});

describe('the session', () => {
  it('removes a synchronized will at sign-out', async () => {
    const device = await launchMemberDevice(server);
    await saveWill(device);

    await device.services.session.signOut();

    expect(await readDebts(device)).toBeNull();
  });

  it('opens the will without its code at the next sign-in', async () => {
    const device = await launchMemberDevice(server);
    await saveWill(device, { debts: 'first' });
    await device.services.session.signOut();

    await signInMember(device);
    await device.services.will.synchronize();

    expect(await readDebts(device)).toBe('first');
  });

  it('warns of an unsent will before sign-out', async () => {
    const device = await launchMemberDevice(server, OFFLINE);

    await saveWill(device);

    expect(device.services.session.hasUnsentData()).toBe(true);
  });

  it('sends an unsent will when its member signs in again', async () => {
    const device = await launchMemberDevice(server, OFFLINE);
    await saveWill(device, { debts: 'unsent' });
    await device.services.session.signOut();
    device.device.setState({ isOnline: true });

    await signInMember(device);
    await device.services.will.synchronize();

    expect(await readDebts(device, server.stored)).toBe('unsent');
  });

  it('does not send an unsent will as another member', async () => {
    const device = await launchMemberDevice(server, OFFLINE);
    await saveWill(device);
    await device.services.session.signOut();
    device.device.setState({ isOnline: true });

    await signInMember(device, OTHER_MEMBER);
    await device.services.will.synchronize();

    expect(server.stored.revision).toBe(0);
  });

  it('removes the will, the autosave and the code with the account', async () => {
    const device = await launchMemberDevice(server);
    device.server.handlers['DELETE /account'] = new FakeResponse(204);
    await saveWill(device);
    await device.services.will.autosave(EDIT);

    await device.services.session.deleteAccount('password');

    expect(await readAllValues(device.adapters.storage)).not.toContain(
      'ciphertext',
    );
    expect(await readAllValues(device.adapters.secureStorage)).not.toMatch(
      /[0-9A-Z]{30}/,
    );
  });
});
