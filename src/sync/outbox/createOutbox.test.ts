import { AxiosError } from 'axios';
import {
  createErrorResponse,
  createNetworkError,
  FakeResponse,
} from '../../../dev/memory/createFakeServer';
import { createMemoryStorage } from '../../../dev/memory/createMemoryStorage';
import { createDeferred } from '../../../dev/testing/createDeferred';
import { launchOutbox } from '../../../dev/testing/launchOutbox';
import { flushPromises } from '../../../dev/testing/launchServices';
import { OTHER_MEMBER, signInMember } from '../../../dev/testing/members';

const UNAUTHENTICATED = createErrorResponse(401, 'unauthenticated');
const TOO_SHORT = createErrorResponse(400, 'validation_failed', 'Trop court.');

function listAttempts({ server }) {
  return server.requests.map(({ body }) => body.id);
}

function listIds({ queue }) {
  return queue.listItems().map(({ id }) => id);
}

function setHandler({ server }, handler) {
  server.handlers['POST /items'] = handler;
}

async function enqueueItem({ queue }, id, text = 'Texte') {
  await queue.enqueue(id, text);
  await flushPromises();
}

async function setOnline({ device }, isOnline) {
  device.setState({ isOnline });
  await flushPromises();
}

async function launchSignedIn(options) {
  const app = launchOutbox(options);
  await signInMember(app);
  await flushPromises();
  return app;
}

function throwTimeout() {
  throw new AxiosError('timeout', AxiosError.ECONNABORTED);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('delivery', () => {
  it('stores an item before it sends it', async () => {
    let storedOutbox;
    const app = launchOutbox({
      async handler() {
        storedOutbox = await app.adapters.storage.getItem('store:outbox');
        return {};
      },
    });

    await enqueueItem(app, 'a', 'Ma demande');

    expect(storedOutbox).toContain('Ma demande');
  });

  it('removes and cleans up a sent item', async () => {
    const app = launchOutbox({ handler: {} });

    await enqueueItem(app, 'a');

    expect(app.services.outbox.store.getState().items).toEqual([]);
    expect(app.cleanedUpIds).toEqual(['a']);
  });

  it('sends queued items in order on reconnection', async () => {
    const app = launchOutbox({ handler: {}, isOnline: false });
    await enqueueItem(app, 'a');
    await enqueueItem(app, 'b');

    await setOnline(app, true);

    expect(listAttempts(app)).toEqual(['a', 'b']);
  });

  it('publishes upload progress', async () => {
    const app = launchOutbox({ handler: {} });
    const queue = app.services.outbox.createQueue({
      kind: 'question',
      send(_item, { onUploadProgress }) {
        onUploadProgress({ progress: 0.4 });
        return createDeferred().promise;
      },
    });

    await enqueueItem({ queue }, 'a');

    expect(app.services.outbox.attemptStore.getState()).toEqual({
      a: { status: 'sending', uploadRatio: 0.4 },
    });
  });

  it('does not delay one kind behind a slow upload of another', async () => {
    const app = launchOutbox({ handler: () => createDeferred().promise });
    const send = jest.fn(async () => undefined);
    const queue = app.services.outbox.createQueue({ kind: 'question', send });
    await enqueueItem(app, 'upload');

    await enqueueItem({ queue }, 'question');

    expect(send).toHaveBeenCalledTimes(1);
  });

  it('cleans up a discarded item and never sends it', async () => {
    const app = launchOutbox({ handler: {}, isOnline: false });
    await enqueueItem(app, 'a');

    await app.queue.discard('a');
    await setOnline(app, true);

    expect([app.cleanedUpIds, listAttempts(app)]).toEqual([['a'], []]);
  });
});

describe('one row on the server', () => {
  it('repeats the id after a lost response', async () => {
    const app = await launchSignedIn({
      handler: () => Promise.reject(createNetworkError()),
    });
    await enqueueItem(app, 'a');
    setHandler(app, {});

    await jest.advanceTimersByTimeAsync(2_000);

    expect([listAttempts(app), listIds(app)]).toEqual([['a', 'a'], []]);
  });

  it('sends a double tap once', async () => {
    const app = launchOutbox({ handler: {} });

    await Promise.all([enqueueItem(app, 'a'), enqueueItem(app, 'a')]);

    expect(listAttempts(app)).toEqual(['a']);
  });

  it('repeats the id after the process died during the request', async () => {
    const killed = launchOutbox({ handler: () => createDeferred().promise });
    await enqueueItem(killed, 'a');

    const { storage } = killed.adapters;
    const app = launchOutbox({ handler: {}, adapters: { storage } });
    await flushPromises();

    expect([listAttempts(app), listIds(app)]).toEqual([['a'], []]);
  });
});

describe('storage', () => {
  it('loses nothing when an item is queued before it has loaded', async () => {
    const previous = launchOutbox({ handler: {}, isOnline: false });
    await enqueueItem(previous, 'a');
    const loading = createDeferred();
    const { storage } = previous.adapters;
    const getItem = (key) => loading.promise.then(() => storage.getItem(key));
    const app = launchOutbox({
      handler: {},
      isOnline: false,
      adapters: { storage: { ...storage, getItem } },
    });

    const stored = app.queue.enqueue('b', 'Texte');
    loading.resolve();
    await stored;

    expect(listIds(app)).toEqual(['a', 'b']);
  });

  it('refuses an item that it cannot store', async () => {
    const setItem = () => Promise.reject(new Error('disk is full'));
    const storage = { ...createMemoryStorage(), setItem };
    const app = launchOutbox({ handler: {}, adapters: { storage } });

    await expect(app.queue.enqueue('a', 'Texte')).rejects.toThrow('disk');
    await flushPromises();

    expect([listAttempts(app), listIds(app)]).toEqual([[], []]);
  });
});

describe('failures', () => {
  it.each([
    ['429', createErrorResponse(429)],
    ['500', createErrorResponse(500)],
    ['507, from a full disk', createErrorResponse(507)],
    ['a proxy’s 502 page', new FakeResponse(502, '<html>')],
    ['a timeout', throwTimeout],
    ['a captive portal', new FakeResponse(200, '<html>')],
  ])('keeps the item queued after %s', async (_name, handler) => {
    const app = launchOutbox({ handler });

    await enqueueItem(app, 'a');

    expect(app.queue.listItems()).toMatchObject([{ id: 'a', state: 'queued' }]);
  });

  it('keeps the text and the message of a refused item, and sends the next', async () => {
    const app = launchOutbox({
      handler: ({ body }) => (body.id === 'a' ? TOO_SHORT : {}),
      isOnline: false,
    });
    await enqueueItem(app, 'a', 'Bref');
    await enqueueItem(app, 'b');

    await setOnline(app, true);
    await jest.advanceTimersByTimeAsync(600_000);

    expect(listAttempts(app)).toEqual(['a', 'b']);
    expect(app.queue.listItems()).toMatchObject([
      { payload: 'Bref', rejection: { message: 'Trop court.' } },
    ]);
  });

  it('sends a refused item once it is edited', async () => {
    const app = launchOutbox({ handler: TOO_SHORT });
    await enqueueItem(app, 'a', 'Bref');
    setHandler(app, {});

    await enqueueItem(app, 'a', 'Plus long');

    expect(app.server.requests.at(-1).body.text).toBe('Plus long');
    expect(listIds(app)).toEqual([]);
  });
});

describe('members', () => {
  it('expires the session on 401, and sends once the same member is back', async () => {
    const app = await launchSignedIn({ handler: UNAUTHENTICATED });
    await enqueueItem(app, 'a');
    await jest.advanceTimersByTimeAsync(600_000);
    expect(app.services.session.getStatus()).toBe('expired');
    setHandler(app, {});

    await signInMember(app);
    await flushPromises();

    expect([listAttempts(app), listIds(app)]).toEqual([['a', 'a'], []]);
  });

  it('keeps an expired member’s item from the next member', async () => {
    const app = await launchSignedIn({ handler: UNAUTHENTICATED });
    await enqueueItem(app, 'a');

    await signInMember(app, OTHER_MEMBER);
    await jest.advanceTimersByTimeAsync(600_000);

    expect([listAttempts(app), listIds(app)]).toEqual([['a'], []]);
  });

  it('declares an unsent item, so that sign-out warns', async () => {
    const app = await launchSignedIn({ handler: {}, isOnline: false });

    await enqueueItem(app, 'a');

    expect(app.services.session.hasUnsentData()).toBe(true);
  });

  it.each([
    ['success', {}],
    ['refusal', TOO_SHORT],
    ['401', UNAUTHENTICATED],
  ])('drops a late %s of the previous member', async (_name, lateResponse) => {
    const response = createDeferred();
    const app = await launchSignedIn({ handler: () => response.promise });
    await enqueueItem(app, 'a');
    await enqueueItem(app, 'b');

    await app.services.session.signOut();
    await signInMember(app, OTHER_MEMBER);
    response.resolve(lateResponse);
    await flushPromises();

    expect(listAttempts(app)).toEqual(['a']);
    expect(app.services.outbox.store.getState().items).toEqual([]);
    expect(app.services.session.getStatus()).toBe('signedIn');
  });

  it('gives a visitor’s item to the member who signs in', async () => {
    const app = launchOutbox({ handler: {}, isOnline: false });
    await enqueueItem(app, 'a');

    await signInMember(app);
    await setOnline(app, true);

    expect(app.server.requests).toMatchObject([
      { headers: { Authorization: 'Bearer token-member-1' } },
    ]);
  });
});
