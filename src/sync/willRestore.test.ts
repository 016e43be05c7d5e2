import { createErrorResponse } from '../../dev/memory/createFakeServer';
import { flushPromises } from '../../dev/testing/launchServices';
import { MEMBER, signInMember } from '../../dev/testing/members';
import {
  createFakeWillServer,
  getRecord,
  launchTwoDevices,
  readDebts,
  saveWill,
} from '../../dev/testing/wills';
import { decryptValue } from '../domain/will/envelope';
import { EMPTY_RECORD } from '../domain/will/willRecord';

jest.useFakeTimers();

let server;
let backup;
let first;
let second;

beforeEach(async () => {
  server = createFakeWillServer();
  [first, second] = await launchTwoDevices(server);
  backup = server.stored;
});

it('sends again the will that was saved after the backup', async () => {
  await saveWill(first, { debts: 'later' });
  server.stored = backup;

  await first.services.will.synchronize();

  expect(await readDebts(first, server.stored)).toBe('later');
});

it('sends again a deletion', async () => {
  await first.services.will.remove();
  server.stored = backup;

  await first.services.will.synchronize();

  expect(server.stored.envelope).toBeNull();
});

describe.each([1, 2])(
  'after %i save(s) of another device on the restored will',
  (saveCount) => {
    beforeEach(async () => {
      await saveWill(first, { debts: 'later' });
      server.stored = backup;
      for (let count = 0; count < saveCount; count += 1)
        await saveWill(second, { debts: 'other' });
    });

    it('keeps its newer will beside the other', async () => {
      await first.services.will.synchronize();

      expect(await readDebts(first)).toBe('later');
      expect(await readDebts(first, getRecord(first).conflict)).toBe('other');
    });

    it('does not overwrite the other', async () => {
      await saveWill(first, { debts: 'latest' });

      expect(await readDebts(first, server.stored)).toBe('other');
    });
  },
);

it.each([
  ['at once', async () => undefined],
  ['after a sign-out', () => first.services.session.signOut()],
])(
  'gives the will of a lost account to the one that is created %s',
  async (_, act) => {
    const { handlers } = first.server;
    server.stored = EMPTY_RECORD.base;
    handlers['GET /account'] = createErrorResponse(401, 'unauthenticated');
    handlers[`GET /accounts/${MEMBER.id}/status`] = { status: 'missing' };
    await first.device.runBackgroundFetch();
    await flushPromises();
    await act();
    server.stored = EMPTY_RECORD.base;

    await signInMember(first, { ...MEMBER, id: 'member-3' });
    await first.services.will.synchronize();

    const codes = await first.services.will.keyring.loadCodes('member-3');
    expect(decryptValue(server.stored.envelope, codes)).toMatchObject({
      value: { debts: 'initial' },
    });
  },
);
