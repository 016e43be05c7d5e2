import { createMemoryStorage } from '../../../dev/memory/createMemoryStorage';
import { getPlaybackProgress, savePlaybackProgress } from './accessors';
import { createMemberRecords } from './createMemberRecords';

function createRecords(storage) {
  const ignore = () => undefined;
  return createMemberRecords({
    storage,
    onReadError: ignore,
    onWriteError: ignore,
    trackLoading: ignore,
  });
}

async function loadRecords(storage = createMemoryStorage()) {
  const records = createRecords(storage);
  await records.loaded;
  return records;
}

function createProgress(targetId, positionSec = 5) {
  return {
    targetType: 'lesson',
    targetId,
    positionSec,
    durationSec: 600,
    isFinished: false,
  };
}

function createChange(targetId, changedAt = 1) {
  const value = createProgress(targetId);
  return { kind: 'progress', key: `lesson:${targetId}`, value, changedAt };
}

it('keeps the stored records and a write made before they loaded', async () => {
  const storage = createMemoryStorage();
  const previous = await loadRecords(storage);
  savePlaybackProgress(previous, createProgress('a'));
  await previous.flush();

  const records = createRecords(storage);
  savePlaybackProgress(records, createProgress('b'));
  await records.loaded;

  expect(Object.keys(records.getCollection('progress'))).toEqual([
    'lesson:a',
    'lesson:b',
  ]);
});

it('rewrites one entry of under 50 KB among 5,000 records', async () => {
  const storage = createMemoryStorage();
  const records = await loadRecords(storage);
  records.setOwner('member');
  const changes = Array.from({ length: 5000 }, (_, id) =>
    createChange(`${id}`),
  );
  await records.applyRemoteChanges('member', changes, 0);
  const setItem = jest.spyOn(storage, 'setItem');

  savePlaybackProgress(records, createProgress('7', 10));
  await records.flush();

  expect(setItem).toHaveBeenCalledTimes(1);
  expect(setItem.mock.calls[0][1].length).toBeLessThan(50_000);
});

it('keeps the other collections identical after a write', async () => {
  const records = await loadRecords();
  records.writeRecord('preference', 'alms', { isEnabled: false });
  const preferences = records.getCollection('preference');

  savePlaybackProgress(records, createProgress('a'));

  expect(records.getCollection('preference')).toBe(preferences);
});

it('dates a change after the one it replaces when the clock is behind', async () => {
  const records = await loadRecords();
  const changedAt = Date.now() + 3_600_000;
  records.setOwner('member');
  await records.applyRemoteChanges('member', [createChange('a', changedAt)], 1);

  savePlaybackProgress(records, createProgress('a', 10));

  expect(getPlaybackProgress(records, 'lesson', 'a').updatedAt).toBe(
    changedAt + 1,
  );
});

it.each([NaN, Infinity, -1])(
  'stores the position %d as 0',
  async (position) => {
    const records = await loadRecords();

    savePlaybackProgress(records, createProgress('a', position));

    expect(getPlaybackProgress(records, 'lesson', 'a').positionSec).toBe(0);
  },
);

it('resets the cursor when an entry is unreadable', async () => {
  const storage = createMemoryStorage();
  const previous = await loadRecords(storage);
  previous.setOwner('member');
  await previous.applyRemoteChanges('member', [createChange('a')], 1);
  await previous.flush();
  expect((await loadRecords(storage)).getCursor('member')).toBe(1);
  await storage.setItem('store:memberRecords:0', '{');

  expect((await loadRecords(storage)).getCursor('member')).toBe(0);
});
