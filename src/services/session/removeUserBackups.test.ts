import { FakeResponse } from '../../../dev/memory/createFakeServer';
import { createMemoryStorage } from '../../../dev/memory/createMemoryStorage';
import { launchServices } from '../../../dev/testing/launchServices';
import {
  MEMBER,
  OTHER_MEMBER,
  signInMember,
} from '../../../dev/testing/members';
import { listBackupKeys } from '../../store/backups';

const MEMBER_KEYS = [
  'store:session',
  'store:memberRecords:7',
  'store:syncCursors',
  'store:outbox',
  'store:playerQueue',
];
const WILL_KEYS = ['store:will', 'store:willAutosave'];

const signOut = (session) => session.signOut();
const deleteAccount = (session) => session.deleteAccount('secret');

function serializeWills({ id }) {
  return JSON.stringify({ version: 99, state: { byUserId: { [id]: {} } } });
}

/** Resolves to the number of backups that `endSession` leaves, out of one. */
async function countBackupsAfter(endSession, key, text = '{"version":1,"sta') {
  const storage = createMemoryStorage({ [`backup:${key}:1`]: text });
  const app = await launchServices({
    adapters: { storage },
    handlers: { 'DELETE /account': new FakeResponse(204) },
  });
  await signInMember(app);
  await endSession(app.services.session);
  return (await listBackupKeys(storage, '')).length;
}

beforeEach(() => jest.useFakeTimers());

describe.each([
  ['a sign-out', signOut],
  ['an account deletion', deleteAccount],
])('%s', (_, endSession) => {
  it.each(MEMBER_KEYS)('removes the backup of %s', async (key) => {
    expect(await countBackupsAfter(endSession, key)).toBe(0);
  });

  it('keeps the backup of a device setting', async () => {
    expect(await countBackupsAfter(endSession, 'store:prayerSettings')).toBe(1);
  });
});

describe.each(WILL_KEYS)('the backup of %s', (key) => {
  it('stays after a sign-out', async () => {
    const text = serializeWills(MEMBER);

    expect(await countBackupsAfter(signOut, key, text)).toBe(1);
  });

  it('is removed with the account', async () => {
    const text = serializeWills(MEMBER);

    expect(await countBackupsAfter(deleteAccount, key, text)).toBe(0);
  });

  it('stays when it belongs to another account', async () => {
    const text = serializeWills(OTHER_MEMBER);

    expect(await countBackupsAfter(deleteAccount, key, text)).toBe(1);
  });
});
