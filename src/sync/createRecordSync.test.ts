import { createErrorResponse } from '../../dev/memory/createFakeServer';
import { createDeferred } from '../../dev/testing/createDeferred';
import { createSyncHandlers } from '../../dev/testing/createSyncHandlers';
import {
  flushPromises,
  getRestartOptions,
  launchServices,
} from '../../dev/testing/launchServices';
import { OTHER_MEMBER, signInMember } from '../../dev/testing/members';
import {
  isTopicEnabled,
  savePlaybackProgress,
  saveQuizAttempt,
  setBookmarked,
  setTopicEnabled,
} from '../store/memberRecords/accessors';

const PROGRESS = {
  targetType: 'lesson',
  targetId: 'a',
  positionSec: 42,
  durationSec: 600,
  isFinished: false,
};

let handlers;

async function launchSignedIn() {
  const app = await launchServices({ handlers });
  await signInMember(app);
  await syncDevices(app);
  return app;
}

async function syncDevices(...apps) {
  for (const { services } of apps) await services.recordSync.run();
}

function setBookmark({ services }, targetId, isBookmarked = true) {
  jest.advanceTimersByTime(10);
  const target = { targetType: 'verse', targetId };
  setBookmarked(services.memberRecords, target, isBookmarked);
}

function listValues({ services }, kind) {
  const collection = services.memberRecords.getCollection(kind);
  return Object.values(collection).flatMap(({ value }) => value ?? []);
}

function listBookmarks(app) {
  return listValues(app, 'bookmark')
    .map(({ targetId }) => targetId)
    .sort();
}

function listRequests({ server }, route) {
  return server.requests.filter((request) => request.route === route);
}

beforeEach(() => {
  jest.useFakeTimers();
  handlers = createSyncHandlers(2);
});
afterEach(() => jest.useRealTimers());

it('carries progress, quiz attempts and preferences to another device', async () => {
  const phone = await launchSignedIn();
  const { memberRecords } = phone.services;
  savePlaybackProgress(memberRecords, PROGRESS);
  saveQuizAttempt(memberRecords, { theme: 'prayer', score: 7 });
  setTopicEnabled(memberRecords, 'alms', false);
  await syncDevices(phone);

  const tablet = await launchSignedIn();

  expect(listValues(tablet, 'progress')).toEqual([PROGRESS]);
  expect(listValues(tablet, 'attempt')).toMatchObject([{ score: 7 }]);
  expect(isTopicEnabled(tablet.services.memberRecords, 'alms')).toBe(false);
});

it('gives the union of two devices’ additions', async () => {
  const [phone, tablet] = [await launchSignedIn(), await launchSignedIn()];
  setBookmark(phone, '1:1');
  setBookmark(tablet, '2:255');

  await syncDevices(phone, tablet, phone);

  expect(listBookmarks(phone)).toEqual(['1:1', '2:255']);
  expect(listBookmarks(tablet)).toEqual(['1:1', '2:255']);
});

it('lets no stale device bring back a removed bookmark', async () => {
  const [phone, tablet] = [await launchSignedIn(), await launchSignedIn()];
  setBookmark(tablet, '1:1');
  setBookmark(phone, '1:1');
  setBookmark(phone, '1:1', false);

  await syncDevices(phone, tablet, phone);

  expect([listBookmarks(phone), listBookmarks(tablet)]).toEqual([[], []]);
});

it('merges a visitor’s records into the first account only', async () => {
  const phone = await launchServices({ handlers });
  setBookmark(phone, '1:1');
  await signInMember(phone);
  await syncDevices(phone);

  await phone.services.session.signOut();
  await signInMember(phone, OTHER_MEMBER);
  await syncDevices(phone);

  expect(listBookmarks(phone)).toEqual([]);
  expect(listBookmarks(await launchSignedIn())).toEqual(['1:1']);
});

it('does not apply a visitor’s removal to the account', async () => {
  const tablet = await launchSignedIn();
  setBookmark(tablet, '1:1');
  await syncDevices(tablet);
  const phone = await launchServices({ handlers });
  setBookmark(phone, '1:1');
  setBookmark(phone, '1:1', false);

  await signInMember(phone);
  await syncDevices(phone);

  expect(listBookmarks(phone)).toEqual(['1:1']);
});

it('restores the records when the member signs in again', async () => {
  const phone = await launchSignedIn();
  setBookmark(phone, '1:1');
  await syncDevices(phone);
  await phone.services.session.signOut();
  expect(listBookmarks(phone)).toEqual([]);

  await signInMember(phone);
  await syncDevices(phone);

  expect(listBookmarks(phone)).toEqual(['1:1']);
});

it('exchanges only what changed, also after a restart', async () => {
  const previous = await launchSignedIn();
  ['1:1', '1:2', '1:3'].forEach((targetId) => setBookmark(previous, targetId));
  await syncDevices(previous);
  await flushPromises();
  const phone = await launchServices(getRestartOptions(previous));

  setBookmark(phone, '1:4');
  await syncDevices(phone);

  expect(phone.server.requests).toMatchObject([
    { route: 'PUT /bookmarks', body: { items: [{ key: 'verse:1:4' }] } },
    { route: 'GET /sync', query: { cursor: 3 } },
  ]);
});

it('sends a change made while a sync is in flight', async () => {
  const phone = await launchSignedIn();
  setBookmark(phone, '1:1');
  phone.server.handlers['PUT /bookmarks'] = (request) => {
    phone.server.handlers['PUT /bookmarks'] = handlers['PUT /bookmarks'];
    setBookmark(phone, '1:1', false);
    return handlers['PUT /bookmarks'](request);
  };

  await syncDevices(phone, phone);

  expect(listBookmarks(await launchSignedIn())).toEqual([]);
});

it('sends 1,200 records in batches of 500', async () => {
  const phone = await launchSignedIn();
  phone.server.handlers['PUT /bookmarks'] = {};
  for (let index = 0; index < 1200; index += 1)
    setBookmark(phone, `2:${index}`);

  await syncDevices(phone);

  const batches = listRequests(phone, 'PUT /bookmarks');
  expect(batches.map(({ body }) => body.items.length)).toEqual([500, 500, 200]);
});

it('sends progress every 30 seconds during playback', async () => {
  const phone = await launchSignedIn();
  phone.services.lifecycle.start();
  await flushPromises();

  for (let positionSec = 0; positionSec < 60; positionSec += 5) {
    const progress = { ...PROGRESS, positionSec };
    savePlaybackProgress(phone.services.memberRecords, progress);
    await jest.advanceTimersByTimeAsync(5_000);
  }

  expect(listRequests(phone, 'PUT /progress')).toHaveLength(2);
});

it('syncs the other kinds when the server refuses one', async () => {
  const phone = await launchSignedIn();
  phone.server.handlers['PUT /bookmarks'] = createErrorResponse(400);
  setBookmark(phone, '1:1');
  savePlaybackProgress(phone.services.memberRecords, PROGRESS);

  await syncDevices(phone);

  expect(listValues(await launchSignedIn(), 'progress')).toEqual([PROGRESS]);
});

it('stores nothing from a response that arrives after sign-out', async () => {
  const phone = await launchSignedIn();
  const response = createDeferred();
  phone.server.handlers['GET /sync'] = () => response.promise;
  const syncRun = syncDevices(phone);
  await flushPromises();

  await phone.services.session.signOut();
  const item = { kind: 'progress', key: 'a', value: PROGRESS, changedAt: 1 };
  response.resolve({ items: [item], cursor: 1, hasMore: false });
  await syncRun;

  expect(phone.services.memberRecords.store.getState().collections).toEqual({});
});

it('sends again what two devices hold after a restore', async () => {
  const [phone, tablet] = [await launchSignedIn(), await launchSignedIn()];
  ['1:1', '1:2', '1:3'].forEach((targetId) => setBookmark(phone, targetId));
  await syncDevices(phone, tablet);
  setBookmark(phone, '1:3', false);
  await syncDevices(phone);
  handlers = createSyncHandlers(2);
  for (const { server } of [phone, tablet])
    Object.assign(server.handlers, handlers);

  setBookmark(tablet, '2:1');
  await syncDevices(tablet, phone, tablet);

  expect(listBookmarks(phone)).toEqual(['1:1', '1:2', '2:1']);
  expect(listBookmarks(tablet)).toEqual(['1:1', '1:2', '2:1']);
});

it('reads from the start with the cursor of version 1.0, which skipped the later kinds', async () => {
  const previous = await launchSignedIn();
  const state = { cursors: { 'member-1': 40 } };
  await previous.adapters.storage.setItem(
    'store:syncCursors',
    JSON.stringify({ version: 1, state }),
  );
  const phone = await launchServices(getRestartOptions(previous));

  await syncDevices(phone);

  expect(
    listRequests(phone, 'GET /sync').map(({ query }) => query.cursor),
  ).toEqual([40, 0]);
});

describe('a muted topic', () => {
  async function signOutWithMutedTopic() {
    const phone = await launchSignedIn();
    setTopicEnabled(phone.services.memberRecords, 'alms', false);
    await phone.services.session.signOut();
    return phone;
  }

  it('stays muted after a sign-out', async () => {
    const { services } = await signOutWithMutedTopic();

    expect(isTopicEnabled(services.memberRecords, 'alms')).toBe(false);
  });

  it('does not move to the account of the next member', async () => {
    const phone = await signOutWithMutedTopic();

    await signInMember(phone, OTHER_MEMBER);

    expect(isTopicEnabled(phone.services.memberRecords, 'alms')).toBe(true);
  });
});
