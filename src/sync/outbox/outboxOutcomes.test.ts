import {
  createErrorResponse,
  createNetworkError,
} from '../../../dev/memory/createFakeServer';
import { createMemoryStorage } from '../../../dev/memory/createMemoryStorage';
import { launchOutbox } from '../../../dev/testing/launchOutbox';
import { flushPromises } from '../../../dev/testing/launchServices';

const WITHDRAWAL_ROUTE = 'POST /withdrawals';

beforeEach(() => jest.useFakeTimers());

async function launchWithItem(handler, deviceState = {}) {
  const app = launchOutbox({ handler });
  app.device.setState(deviceState);
  await app.queue.enqueue('a', 'Texte');
  await flushPromises();
  return app;
}

function listWithdrawals({ server }) {
  return server.requests
    .filter(({ route }) => route === WITHDRAWAL_ROUTE)
    .map(({ body }) => body.id);
}

describe('discarding an item whose response was lost', () => {
  const loseResponse = () => Promise.reject(createNetworkError());

  it('withdraws it from the server', async () => {
    const app = await launchWithItem(loseResponse);
    app.server.handlers[WITHDRAWAL_ROUTE] = {};

    expect(await app.queue.discard('a')).toBe(true);

    expect(listWithdrawals(app)).toEqual(['a']);
  });

  it('hides it but does not confirm, while offline', async () => {
    const app = await launchWithItem(loseResponse);
    app.device.setState({ isOnline: false });

    expect(await app.queue.discard('a')).toBe(false);

    expect(app.queue.listItems()).toEqual([]);
  });

  it('withdraws it at the next launch, and does not send it again', async () => {
    const previous = await launchWithItem(loseResponse);
    await previous.queue.discard('a');
    previous.stop();

    const app = launchOutbox({
      handler: {},
      adapters: { storage: previous.adapters.storage },
    });
    app.server.handlers[WITHDRAWAL_ROUTE] = {};
    await flushPromises();

    expect(app.server.requests.map(({ route }) => route)).toEqual([
      WITHDRAWAL_ROUTE,
    ]);
  });

  it('also withdraws an item of version 1, which recorded no attempt', async () => {
    const item = {
      id: 'a',
      kind: 'partnerRequest',
      ownerId: 'visitor',
      payload: 'Texte',
      createdAt: '',
      state: 'queued',
    };
    const storage = createMemoryStorage({
      'store:outbox': JSON.stringify({ version: 1, state: { items: [item] } }),
    });
    const app = launchOutbox({
      handler: {},
      isOnline: false,
      adapters: { storage },
    });
    await flushPromises();

    expect(await app.queue.discard('a')).toBe(false);
  });
});

describe('a refusal', () => {
  const refusal = createErrorResponse(400, 'validation_failed', 'Trop court.');

  it('raises a notification', async () => {
    const { device } = await launchWithItem(refusal, {
      notificationPermission: 'granted',
    });

    expect(device.getState().shownNotifications).toMatchObject([
      { title: 'Refusée', body: 'Trop court.' },
    ]);
  });

  it('raises a toast when notifications are not allowed', async () => {
    const { services } = await launchWithItem(refusal, {
      notificationPermission: 'denied',
    });

    expect(JSON.stringify(services.toastStore.getState())).toContain(
      'Refusée. Trop court.',
    );
  });
});
