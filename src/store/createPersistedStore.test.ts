import { createMemoryStorage } from '../../dev/memory/createMemoryStorage';
import { createPersistedStore } from './createPersistedStore';

function createNotesStore(storage, options = {}) {
  const context = {
    storage,
    onReadError: jest.fn(),
    onWriteError: jest.fn(),
    trackLoading: jest.fn(),
  };
  const store = createPersistedStore(context, {
    name: 'notes',
    version: 2,
    initialState: { notes: [] },
    ...options,
  });
  return { store, context };
}

it('restores the state that an earlier run saved', async () => {
  const storage = createMemoryStorage();
  const first = createNotesStore(storage).store;
  await first.loaded;
  first.setState({ notes: ['a'] });
  await first.flush();

  const second = createNotesStore(storage).store;
  await second.loaded;

  expect(second.getState()).toEqual({ notes: ['a'] });
});

it('migrates the state of an older version', async () => {
  const storage = createMemoryStorage({
    'store:notes': '{"version":1,"state":{"note":"a"}}',
  });

  const { store } = createNotesStore(storage, {
    migrate: ({ note }) => ({ notes: [note] }),
  });
  await store.loaded;

  expect(store.getState()).toEqual({ notes: ['a'] });
});

describe.each([
  ['truncated JSON', '{"version":2,"sta'],
  ['a newer version', '{"version":3,"state":{"notes":["a"]}}'],
  ['a field of another type', '{"version":2,"state":{"notes":7}}'],
  ['a null state', '{"version":2,"state":null}'],
])('with %s in storage', (_, serialized) => {
  it('starts from the initial state', async () => {
    const storage = createMemoryStorage({ 'store:notes': serialized });

    const { store } = createNotesStore(storage);
    await store.loaded;

    expect(store.getState()).toEqual({ notes: [] });
  });

  it('keeps the data under a backup key after a later write', async () => {
    const storage = createMemoryStorage({ 'store:notes': serialized });
    const { store } = createNotesStore(storage);
    await store.loaded;

    store.setState({ notes: ['b'] });
    await store.flush();

    const keys = await storage.getAllKeys();
    const backupKey = keys.find((key) => key.startsWith('backup:store:notes'));
    expect(await storage.getItem(backupKey)).toBe(serialized);
  });
});

it.each([
  [7, 'notes must be of type array, received number'],
  [['secret'], 'notes has an invalid value'],
])('names the field when notes is %j', async (notes, reason) => {
  const storage = createMemoryStorage({
    'store:notes': JSON.stringify({ version: 2, state: { notes } }),
  });

  const { store, context } = createNotesStore(storage, {
    validators: { notes: (value) => value.length === 0 },
  });
  await store.loaded;

  expect(context.onReadError).toHaveBeenCalledWith(
    new Error(`store:notes was backed up as unreadable: ${reason}`),
  );
});

it('does not overwrite an entry that it failed to read', async () => {
  const storage = createMemoryStorage({ 'store:notes': 'earlier data' });
  const { store } = createNotesStore({
    ...storage,
    getItem: () => Promise.reject(new Error('I/O error')),
  });
  await store.loaded;

  store.setState({ notes: ['b'] });

  await expect(store.flush()).rejects.toThrow('must not be overwritten');
  expect(await storage.getItem('store:notes')).toBe('earlier data');
});

it('reports a failed write', async () => {
  const { store, context } = createNotesStore({
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('Disk full')),
  });
  await store.loaded;

  store.setState({ notes: ['a'] });

  await expect(store.flush()).rejects.toThrow('Disk full');
  expect(context.onWriteError).toHaveBeenCalled();
});
