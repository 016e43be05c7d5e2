import { beforeEach, expect, it } from 'vitest';
import { createSignedInUser } from '../../../test/factories.js';
import { waitUntilQueryBlocks } from '../../../test/locks.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { MAX_RECORD_COUNT, saveChanges } from './queries.js';
import { syncCounters } from './tables.js';

const server = setUpTestServer();

let member;

beforeEach(async () => {
  member = await createSignedInUser(server, 'member');
});

function createBookmark(targetId, changedAt = 1000) {
  const value = { targetType: 'verse', targetId };
  return { key: `verse:${targetId}`, value, changedAt };
}

function createTombstone(targetId, changedAt) {
  return { ...createBookmark(targetId, changedAt), value: null };
}

function push(items, path = '/bookmarks') {
  return server.request.put(path).set(member.headers).send({ items });
}

async function pull(cursor = 0, { headers } = member) {
  const response = await server.request
    .get('/sync')
    .query({ cursor })
    .set(headers);
  return response.body;
}

it.each([
  ['/bookmarks', 'bookmark', { targetType: 'lesson', targetId: 'a' }],
  [
    '/progress',
    'progress',
    {
      targetType: 'lesson',
      targetId: 'a',
      positionSec: 12.5,
      durationSec: 60,
      isFinished: false,
    },
  ],
  [
    '/attempts',
    'attempt',
    { theme: 'prayer', score: 7, takenAt: '2027-01-10T10:00:00.000Z' },
  ],
  ['/notification-preferences', 'preference', { isEnabled: false }],
])('returns a record sent to %s', async (path, kind, value) => {
  const change = { key: 'a', value, changedAt: 1000 };

  await push([change], path).expect(204);

  expect((await pull()).items).toEqual([{ kind, ...change }]);
});

it('gives the union of two devices’ additions', async () => {
  const bookmarks = [createBookmark('1:1'), createBookmark('2:255')];

  await Promise.all(bookmarks.map((bookmark) => push([bookmark])));

  const keys = (await pull()).items.map(({ key }) => key);
  expect(keys.sort()).toEqual(['verse:1:1', 'verse:2:255']);
});

it('answers a stale addition with the tombstone that beat it', async () => {
  await push([createTombstone('1:1', 2000)]);
  const { cursor } = await pull();

  await push([createBookmark('1:1', 1000)]);

  expect((await pull(cursor)).items).toMatchObject([
    createTombstone('1:1', 2000),
  ]);
});

it('clamps a future change time, so that a later change still wins', async () => {
  await push([createBookmark('1:1', Date.now() + 1e12)]);

  await push([createTombstone('1:1', Date.now())]);

  expect((await pull()).items).toMatchObject([{ value: null }]);
});

it('keeps the latest of two changes to one record in a batch', async () => {
  await push([createTombstone('1:1', 2000), createBookmark('1:1', 1000)]);

  expect((await pull()).items).toMatchObject([{ value: null }]);
});

it('returns only what changed after the cursor', async () => {
  await push([createBookmark('1:1'), createBookmark('1:2')]);
  const { cursor } = await pull();

  await push([createBookmark('1:3')]);

  const page = await pull(cursor);
  expect(page.items).toMatchObject([createBookmark('1:3')]);
  expect((await pull(page.cursor)).items).toEqual([]);
});

it('returns a long history in pages', async () => {
  await push(Array.from({ length: 500 }, (_, n) => createBookmark(`2:${n}`)));
  await push([createBookmark('3:1')]);

  const firstPage = await pull();
  const secondPage = await pull(firstPage.cursor);

  expect([firstPage.items.length, firstPage.hasMore]).toEqual([500, true]);
  expect([secondPage.items.length, secondPage.hasMore]).toEqual([1, false]);
});

it('does not move the cursor past a write that has yet to commit', async () => {
  let laterPush;
  const earlyPage = await server.db.transaction(async (transaction) => {
    const changes = [createBookmark('1:1')];
    await saveChanges(transaction, member.id, 'bookmark', changes);
    laterPush = push([createBookmark('1:2')]).then();
    await waitUntilQueryBlocks(server);
    return pull();
  });
  await laterPush;

  const { items } = await pull(earlyPage.cursor);

  expect(items.map(({ key }) => key)).toEqual(['verse:1:1', 'verse:1:2']);
});

it('ignores a userId in the request', async () => {
  const other = await createSignedInUser(server, 'member');

  await push([{ ...createBookmark('1:1'), userId: other.id }]).expect(204);

  expect((await pull(0, other)).items).toEqual([]);
});

it('refuses a score above 10', async () => {
  const value = { theme: 'prayer', score: 11, takenAt: '2027-01-10T10:00:00Z' };

  await push([{ key: 'a', value, changedAt: 1 }], '/attempts').expect(400);
});

it('refuses a record beyond the member’s limit', async () => {
  await server.db
    .insert(syncCounters)
    .values({ userId: member.id, lastSequenceNumber: MAX_RECORD_COUNT });
  await server.pool.query(
    `insert into member_records (user_id, kind, key, changed_at, sequence_number)
     select $1, 'bookmark', n, now(), n from generate_series(1, $2) n`,
    [member.id, MAX_RECORD_COUNT],
  );

  await push([createBookmark('1:1')]).expect(409);
});

it.each([
  [undefined, ['bookmark']],
  ['bookmark,answerRead,future', ['bookmark', 'answerRead']],
])('lists for the kinds %s only %j', async (kinds, expected) => {
  await push([createBookmark('1:1')]);
  await push(
    [{ key: 'a', value: { digest: 'b' }, changedAt: 1 }],
    '/answer-reads',
  );

  const { body } = await server.request
    .get('/sync')
    .query({ kinds })
    .set(member.headers);

  expect(body.items.map(({ kind }) => kind)).toEqual(expected);
});

it.each([
  [undefined, []],
  ['readingPlan,pageRead', ['readingPlan', 'pageRead']],
])('lists a reading plan for the kinds %s as %j', async (kinds, expected) => {
  const id = crypto.randomUUID();
  const date = '2027-02-08';
  const plan = {
    id,
    startDate: date,
    endDate: date,
    ramadanYear: null,
    initialPageCount: 0,
  };
  await push([{ key: 'current', value: plan, changedAt: 1 }], '/reading-plans');
  await push(
    [{ key: '1', value: { planId: id, page: 1, date }, changedAt: 1 }],
    '/page-reads',
  );

  const { body } = await server.request
    .get('/sync')
    .query({ kinds })
    .set(member.headers);

  expect(body.items.map(({ kind }) => kind)).toEqual(expected);
});

it('starts again for a cursor that is past the counter', async () => {
  await push([createBookmark('1:1')]);

  expect(await pull(40)).toMatchObject({
    items: [{ key: 'verse:1:1' }],
    cursor: 1,
  });
});

it('keeps its epoch across writes', async () => {
  const { epoch } = await pull();

  await push([createBookmark('1:1')]);

  expect(await pull()).toMatchObject({ epoch });
});
