import {
  alterCiphertext,
  createFakeWillServer,
  createWill,
  getEditOrigin,
  getLatestCode,
  getRecord,
  launchMemberDevice,
  launchTwoDevices,
  readDebts,
  readWill,
  reconnectDevice,
  saveWill,
} from '../../dev/testing/wills';

jest.useFakeTimers();

const OFFLINE = { deviceState: { isOnline: false } };
let server;

beforeEach(() => {
  server = createFakeWillServer();
});

async function readBothVersions(device) {
  const { local, conflict } = getRecord(device);
  expect(conflict).not.toBeNull();
  return [await readDebts(device, local), await readDebts(device, conflict)];
}

describe('a stale draft', () => {
  it.each([
    ['an edit', (device) => saveWill(device, { debts: 'other' }), 'other'],
    [
      'a lock',
      (device) => saveWill(device, { status: 'locked', debts: 'locked' }),
      'locked',
    ],
    ['a deletion', ({ services }) => services.will.remove(), null],
  ])('is kept beside %s', async (_, change, expectedDebts) => {
    const [first, second] = await launchTwoDevices(server);
    await change(first);
    await first.services.will.synchronize();

    await saveWill(second, { debts: 'stale' });

    expect(await readBothVersions(second)).toEqual(['stale', expectedDebts]);
    expect(await readDebts(first, server.stored)).toBe(expectedDebts);
  });

  it('is kept beside a version that arrived while the form was open', async () => {
    const [first, second] = await launchTwoDevices(server);
    const origin = getEditOrigin(second);
    await saveWill(first, { debts: 'other' });
    await second.services.will.synchronize();

    await second.services.will.save(createWill({ debts: 'stale' }), origin);
    await second.services.will.synchronize();

    expect(await readBothVersions(second)).toEqual(['stale', 'other']);
  });

  it.each([
    ['local', 'stale'],
    ['server', 'other'],
  ])(
    'ends with the %s version on both devices when it is chosen',
    async (choice, expected) => {
      const [first, second] = await launchTwoDevices(server);
      await saveWill(first, { debts: 'other' });
      await saveWill(second, { debts: 'stale' });

      await second.services.will.resolveConflict(choice);
      await second.services.will.synchronize();
      await first.services.will.synchronize();

      expect([await readDebts(first), await readDebts(second)]).toEqual([
        expected,
        expected,
      ]);
    },
  );
});

describe('edits of different sections', () => {
  const BOTH_EDITS = { debts: 'first', burialWishes: 'second' };

  it('are both kept, on both devices', async () => {
    const [first, second] = await launchTwoDevices(server);
    await saveWill(first, { debts: 'first' });

    await saveWill(second, { debts: 'initial', burialWishes: 'second' });
    await first.services.will.synchronize();

    expect(await readWill(first, getRecord(first).local)).toMatchObject(
      BOTH_EDITS,
    );
    expect(getRecord(second).local).toEqual(getRecord(first).local);
  });

  it('are both kept when one arrived while the form was open', async () => {
    const [first, second] = await launchTwoDevices(server);
    const origin = getEditOrigin(second);
    await saveWill(first, { debts: 'first' });
    await second.services.will.synchronize();

    await second.services.will.save(
      createWill({ debts: 'initial', burialWishes: 'second' }),
      origin,
    );
    await second.services.will.synchronize();

    expect(await readWill(first, server.stored)).toMatchObject(BOTH_EDITS);
  });

  it('are both kept beside the choice about a shared section', async () => {
    const [first, second] = await launchTwoDevices(server);
    await saveWill(first, { debts: 'first', place: 'Lyon' });
    await saveWill(second, {
      debts: 'initial',
      burialWishes: 'second',
      place: 'Liège',
    });

    await second.services.will.resolveSections({ testator: 'local' });
    await second.services.will.synchronize();

    expect(await readWill(first, server.stored)).toMatchObject({
      ...BOTH_EDITS,
      place: 'Liège',
    });
  });
});

it('deletes the will on the server during a postponed conflict', async () => {
  const [first, second] = await launchTwoDevices(server);
  await saveWill(first, { debts: 'other' });
  await saveWill(second, { debts: 'stale' });

  expect(await second.services.will.remove()).toBe('backedUp');

  expect(server.stored.envelope).toBeNull();
});

it('keeps the will that a stale deletion meets', async () => {
  const [first, second] = await launchTwoDevices(server);
  await saveWill(first, { debts: 'other' });

  await second.services.will.remove();
  await second.services.will.synchronize();

  expect(await readBothVersions(second)).toEqual([null, 'other']);
});

it('keeps its will when the newer ciphertext is altered', async () => {
  const [first, second] = await launchTwoDevices(server);
  await saveWill(first);
  alterCiphertext(server);

  await second.services.will.synchronize();

  expect(await readBothVersions(second)).toEqual(['initial', 'damaged']);
});

describe('another key id', () => {
  async function saveTwoFirstWills() {
    const first = await launchMemberDevice(server, OFFLINE);
    const second = await launchMemberDevice(server, OFFLINE);
    await saveWill(first, { debts: 'first' });
    await saveWill(second, { debts: 'second' });
    await reconnectDevice(first);
    await reconnectDevice(second);
    return [first, second];
  }

  it('asks for the other code after two offline first saves', async () => {
    const [, second] = await saveTwoFirstWills();

    expect(await readBothVersions(second)).toEqual(['second', 'codeMissing']);
  });

  it('reads both versions once that code is entered', async () => {
    const [first, second] = await saveTwoFirstWills();

    await second.services.will.enterCode(await getLatestCode(first));
    await second.services.will.synchronize();

    expect(await readBothVersions(second)).toEqual(['second', 'first']);
  });

  it('encrypts the chosen local version with the key of the other device', async () => {
    const [first, second] = await saveTwoFirstWills();
    await second.services.will.enterCode(await getLatestCode(first));

    await second.services.will.resolveConflict('local');
    await second.services.will.synchronize();

    expect(await readDebts(first, server.stored)).toBe('second');
  });

  async function replaceWillElsewhere() {
    const first = await launchMemberDevice(server);
    await saveWill(first, { debts: 'first' });
    const second = await launchMemberDevice(server);
    await second.services.will.restart();
    await saveWill(second);
    await second.services.will.resolveConflict('local');
    await second.services.will.synchronize();

    await first.services.will.synchronize();
    return [first, second];
  }

  it('keeps its will after a restart elsewhere', async () => {
    const [first] = await replaceWillElsewhere();

    expect(await readBothVersions(first)).toEqual(['first', 'codeMissing']);
  });

  it('keeps its will when the other one is deleted', async () => {
    const [first, second] = await replaceWillElsewhere();
    await second.services.will.remove();

    await first.services.will.synchronize();

    expect(await readBothVersions(first)).toEqual(['first', null]);
  });
});
