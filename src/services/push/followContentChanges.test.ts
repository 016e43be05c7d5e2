import {
  createNewsHandler,
  createNewsItem,
} from '../../../dev/testing/factories/news';
import {
  flushPromises,
  launchServices,
} from '../../../dev/testing/launchServices';
import { createLatestNewsQuery } from '../queries/newsQueries';
import { createSocketPushGateway } from './createSocketPushGateway';
import { followContentChanges } from './followContentChanges';

const storedItem = createNewsItem();
const newItem = createNewsItem({
  id: 'new',
  publishedAt: '2027-01-11T10:00:00.000Z',
});
const READY = { type: 'ready', maxDelayMs: 0 };

/** A phone with one stored item, whose real gateway is connected to fake sockets. */
async function connectPhone() {
  const sockets = [];
  globalThis.WebSocket = jest.fn(() => {
    sockets.push({ close: jest.fn() });
    return sockets.at(-1);
  });
  const { services, server } = await launchServices({
    handlers: {
      'GET /news': createNewsHandler([storedItem]),
      'GET /push/messages': { items: [], cursor: 0 },
    },
  });
  await services.content.revalidate();
  const gateway = createSocketPushGateway(services, services.device);
  followContentChanges(services, gateway);
  gateway.connect();
  await flushPromises();
  server.requests.length = 0;
  server.handlers['GET /news'] = createNewsHandler([newItem, storedItem]);
  return {
    server,
    sockets,
    async receiveFrame(frame) {
      sockets.at(-1).onmessage({ data: JSON.stringify(frame) });
      await jest.advanceTimersByTimeAsync(1);
    },
    getItems: () =>
      services.queryClient.getQueryData(
        createLatestNewsQuery(services.api).queryKey,
      ),
    countManifestRequests: () =>
      server.requests.filter(({ route }) => route === 'GET /manifest').length,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('shows a published item without a request', async () => {
  const phone = await connectPhone();

  await phone.receiveFrame({ type: 'newsItem', id: newItem.id, item: newItem });

  expect(phone.getItems()).toEqual([newItem, storedItem]);
  expect(phone.server.requests).toEqual([]);
});

it('revalidates once, after its share of the delay, for several changes', async () => {
  const phone = await connectPhone();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);

  await phone.receiveFrame({ type: 'contentChanged', maxDelayMs: 20_000 });
  await phone.receiveFrame({ type: 'contentChanged', maxDelayMs: 20_000 });

  await jest.advanceTimersByTimeAsync(9_000);
  expect(phone.countManifestRequests()).toBe(0);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(phone.countManifestRequests()).toBe(1);
});

it('does not revalidate at its first connection, as the launch does', async () => {
  const phone = await connectPhone();

  await phone.receiveFrame(READY);

  expect(phone.countManifestRequests()).toBe(0);
});

it('fetches what was published while its socket was closed', async () => {
  const phone = await connectPhone();
  phone.sockets[0].onclose({ code: 1006 });
  await jest.advanceTimersByTimeAsync(2_000);

  await phone.receiveFrame(READY);

  expect(phone.getItems()).toEqual([newItem, storedItem]);
});

it('fetches the item of a push message that it catches up', async () => {
  const phone = await connectPhone();
  const message = {
    id: 1,
    topic: 'alms',
    title: 'Collecte',
    body: '',
    link: 'oulfa://',
  };
  phone.server.handlers['GET /push/messages'] = { items: [message], cursor: 1 };

  await phone.receiveFrame(READY);

  expect(phone.getItems()).toEqual([newItem, storedItem]);
});
