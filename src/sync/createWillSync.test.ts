import { createNetworkError } from '../../dev/memory/createFakeServer';
import { createDeferred } from '../../dev/testing/createDeferred';
import { flushPromises } from '../../dev/testing/launchServices';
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
  saveWill,
} from '../../dev/testing/wills';

jest.useFakeTimers();

const OFFLINE = { deviceState: { isOnline: false } };
let server;

beforeEach(() => {
  server = createFakeWillServer();
});

async function reconnectDevice({ device, services }) {
  device.setState({ isOnline: true });
  await services.will.synchronize();
}

async function readBothVersions(device) {
  const { local, conflict } = getRecord(device);
  expect(conflict).not.toBeNull();
  return [await readDebts(device, local), await readDebts(device, conflict)];
}

it('sends a will that was saved offline after the reconnection', async () => {
  const device = await launchMemberDevice(server, OFFLINE);
  await saveWill(device, { debts: 'offline' });

  await reconnectDevice(device);

  expect(await readDebts(device, server.stored)).toBe('offline');
});

it('sends nothing from a second device that lacks the code', async () => {
  await saveWill(await launchMemberDevice(server));

  const second = await launchMemberDevice(server);

  expect(await readDebts(second)).toBe('codeMissing');
  expect(server.stored.revision).toBe(1);
});

it('takes the newer version of another device', async () => {
  const [first, second] = await launchTwoDevices(server);
  await saveWill(first, { debts: 'newer' });

  await second.services.will.synchronize();

  expect(await readDebts(second)).toBe('newer');
});

it('takes the deletion of another device', async () => {
  const [first, second] = await launchTwoDevices(server);
  await first.services.will.remove();
  await first.services.will.synchronize();

  await second.services.will.synchronize();

  expect(await readDebts(second)).toBeNull();
});

it('sends an edit that was made while a sync was in flight', async () => {
  const device = await launchMemberDevice(server);
  const response = createDeferred();
  const putWill = server.handlers['PUT /will'];
  device.server.handlers['PUT /will'] = (request) =>
    response.promise.then(() => putWill(request));
  await device.services.will.save(
    createWill({ debts: 'first' }),
    getEditOrigin(device),
  );
  await flushPromises();

  await device.services.will.save(
    createWill({ debts: 'second' }),
    getEditOrigin(device),
  );
  response.resolve();
  await flushPromises();

  expect(server.stored.revision).toBe(2);
  expect(await readDebts(device, server.stored)).toBe('second');
});

it('does not conflict with its own change after a lost response', async () => {
  const device = await launchMemberDevice(server);
  const putWill = server.handlers['PUT /will'];
  device.server.handlers['PUT /will'] = (request) => {
    putWill(request);
    throw createNetworkError();
  };
  await saveWill(device, { debts: 'first' });
  device.server.handlers['PUT /will'] = putWill;

  await saveWill(device, { debts: 'second' });

  expect(await readDebts(device, server.stored)).toBe('second');
});

it('takes an edit that another device made on top of its unconfirmed change', async () => {
  const [first, second] = await launchTwoDevices(server);
  first.server.handlers['PUT /will'] = (request) => {
    server.handlers['PUT /will'](request);
    throw createNetworkError();
  };
  await saveWill(first, { debts: 'unconfirmed' });
  first.server.handlers['PUT /will'] = server.handlers['PUT /will'];
  await second.services.will.synchronize();
  await saveWill(second, { debts: 'corrected' });

  await first.services.will.synchronize();

  expect(await readDebts(first)).toBe('corrected');
});

it('sends a first will over the deletion of one that it never had', async () => {
  const first = await launchMemberDevice(server);
  await saveWill(first);
  await first.services.will.remove();
  await first.services.will.synchronize();
  const second = await launchMemberDevice(server, OFFLINE);
  await saveWill(second, { debts: 'new' });

  await reconnectDevice(second);

  expect(await readDebts(second, server.stored)).toBe('new');
});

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
