import { createMemoryStorage } from '../../dev/memory/createMemoryStorage';
import { launchServices } from '../../dev/testing/launchServices';
import { MEMBER } from '../../dev/testing/members';
import { listBackupKeys } from './backups';
import { createPersistedStore } from './createPersistedStore';

let storage;

/** Launches an app whose store has the format `version`, and saves `notes` if given. */
async function launchVersion(version, notes?) {
  await jest.advanceTimersByTimeAsync(1000);
  const { services } = await launchServices({ adapters: { storage } });
  const store = createPersistedStore(services.storeContext, {
    name: 'notes',
    version,
    initialState: { notes: [] },
    migrate: (state) => state,
  });
  await store.loaded;
  if (notes) {
    store.setState({ notes });
    await store.flush();
  }
  return store.getState().notes;
}

function listNotesBackups() {
  return listBackupKeys(storage, 'store:notes:');
}

beforeEach(() => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
});

describe('after a downgrade', () => {
  beforeEach(() => launchVersion(3, ['newer']));

  it('restores the backup when the older app stored nothing', async () => {
    await launchVersion(1);

    expect(await launchVersion(3)).toEqual(['newer']);
  });

  it('restores the backup when the older app stored its initial state', async () => {
    await launchVersion(1, []);

    expect(await launchVersion(3)).toEqual(['newer']);
  });

  it('restores the backup in a still newer version', async () => {
    await launchVersion(1);

    expect(await launchVersion(4)).toEqual(['newer']);
  });

  it('keeps a restored state at the next launch', async () => {
    await launchVersion(1);
    await launchVersion(3);

    expect(await launchVersion(3)).toEqual(['newer']);
  });

  it('removes a restored backup', async () => {
    await launchVersion(1);

    await launchVersion(3);

    expect(await listNotesBackups()).toEqual([]);
  });

  it('leaves a backup that is still too new', async () => {
    await launchVersion(1);

    expect(await launchVersion(2)).toEqual([]);
    expect(await listNotesBackups()).toHaveLength(1);
  });

  it('keeps both when the user stored something in the older app', async () => {
    await launchVersion(1, ['older']);

    expect(await launchVersion(3)).toEqual(['older']);
    expect(await listNotesBackups()).toHaveLength(1);
  });

  it('does not undo a later return to the initial state', async () => {
    await launchVersion(1, ['older']);
    await launchVersion(3, []);

    expect(await launchVersion(3)).toEqual([]);
  });

  it('restores the latest of two backups', async () => {
    await launchVersion(1, ['older']);
    await launchVersion(3, ['latest']);
    await launchVersion(1);

    expect(await launchVersion(3)).toEqual(['latest']);
  });

  it('keeps the entry writable when the restoration fails', async () => {
    await launchVersion(1);
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Full'));

    await launchVersion(3, ['later']);

    expect(await launchVersion(3)).toEqual(['later']);
  });
});

it('restores no earlier backup in place of a corrupt entry', async () => {
  await launchVersion(3, ['outdated']);
  await launchVersion(1, ['older']);
  await launchVersion(3, ['latest']);
  await storage.setItem('store:notes', '{');

  expect(await launchVersion(3)).toEqual([]);
});

it('does not restore a sync cursor', async () => {
  await storage.setItem(
    'backup:store:syncCursors:1',
    JSON.stringify({ version: 1, state: { cursors: { [MEMBER.id]: 7 } } }),
  );

  const { services } = await launchServices({ adapters: { storage } });

  expect(services.memberRecords.getCursor(MEMBER.id)).toBe(0);
});
