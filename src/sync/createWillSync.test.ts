import { createNetworkError } from '../../dev/memory/createFakeServer';
import { createDeferred } from '../../dev/testing/createDeferred';
import { flushPromises } from '../../dev/testing/launchServices';
import {
  createFakeWillServer,
  createWill,
  getEditOrigin,
  launchMemberDevice,
  launchTwoDevices,
  readDebts,
  reconnectDevice,
  saveWill,
} from '../../dev/testing/wills';

jest.useFakeTimers();

const OFFLINE = { deviceState: { isOnline: false } };
let server;

beforeEach(() => {
  server = createFakeWillServer();
});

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
