import { once } from 'node:events';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createDevice, createSignedInUser } from '../../../test/factories.js';
import { waitUntilQueryBlocks } from '../../../test/locks.js';
import { connectPushClient, openPushSocket } from '../../../test/pushClient.js';
import { startSecondInstance } from '../../../test/secondInstance.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { invalidateCache } from '../../http/responseCache.js';
import { HEARTBEAT_INTERVAL_MS } from './gateway.js';
import { sendPushMessage } from './messages.js';

const server = setUpTestServer();
const message = {
  topic: 'questions',
  title: 'Réponse',
  body: 'À lire',
  link: 'oulfa://',
};

async function connectDevice(userId = null) {
  return connectPushClient(
    server.url,
    (await createDevice(server, userId)).token,
  );
}

it.each([
  '{"type":"authenticate","deviceToken":"unknown"}',
  '{"type":"other"}',
  'not JSON',
])('closes with 4401 after the first frame %s', async (frame) => {
  const { socket } = await openPushSocket(server.url);

  socket.send(frame);

  expect((await once(socket, 'close'))[0]).toBe(4401);
});

it('closes a socket that sends an oversized frame', async () => {
  const { socket } = await openPushSocket(server.url);

  socket.send('a'.repeat(2000));

  expect((await once(socket, 'close'))[0]).toBe(1009);
});

it('sends a message to authenticated sockets only', async () => {
  const anonymousClient = await openPushSocket(server.url);
  const client = await connectDevice();

  await sendPushMessage(server.db, message);

  expect(await client.waitForFrame('message')).toEqual({
    type: 'message',
    message: { ...message, id: expect.any(Number) },
  });
  expect(anonymousClient.frames).toEqual([]);
});

it('sends a private message only to the devices of its member', async () => {
  const member = await createSignedInUser(server, 'member');
  const memberClient = await connectDevice(member.id);
  const visitorClient = await connectDevice();

  await sendPushMessage(server.db, {
    ...message,
    title: 'Privé',
    userId: member.id,
  });
  await sendPushMessage(server.db, { ...message, title: 'Public' });

  expect((await memberClient.waitForFrame('message')).message.title).toBe(
    'Privé',
  );
  expect((await visitorClient.waitForFrame('message')).message.title).toBe(
    'Public',
  );
});

it('sends nothing for a transaction that rolls back', async () => {
  const client = await connectDevice();
  const transaction = server.db.transaction(async (db) => {
    await sendPushMessage(db, { ...message, title: 'Annulé' });
    throw new Error('rolled back');
  });
  await expect(transaction).rejects.toThrow('rolled back');

  await sendPushMessage(server.db, message);

  expect((await client.waitForFrame('message')).message.title).toBe('Réponse');
});

it('sends a message whose first delivery lost its connection, before the next heartbeat', async () => {
  const member = await createSignedInUser(server, 'member');
  const client = await connectDevice(member.id);
  const lockHolder = await server.pool.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('begin; lock table devices');
  await sendPushMessage(server.db, { ...message, userId: member.id });
  await waitUntilQueryBlocks(server);

  await server.pool.query(`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);
  await lockHolder.query('commit');

  await client.waitForFrame('message');
  expect(client.frames.map(({ type }) => type)).toEqual(['ready', 'message']);
});

describe('newsChanged, for the app 1.0.0', () => {
  function saveNews(editor, status) {
    return server.request
      .post('/staff/news')
      .set(editor.headers)
      .send({ category: 'alms', title: 'Collecte', body: 'Samedi.', status })
      .expect(201);
  }

  it('follows a publication without a notification', async () => {
    const client = await connectDevice();

    await saveNews(await createSignedInUser(server, 'editor'), 'published');

    await client.waitForFrame('newsChanged');
    expect(client.frames.map(({ type }) => type)).toEqual([
      'ready',
      'newsChanged',
    ]);
  });

  it('does not follow a draft or other content', async () => {
    const client = await connectDevice();

    await saveNews(await createSignedInUser(server, 'editor'), 'draft');
    await invalidateCache(server.db, ['lessons']);
    await sendPushMessage(server.db, message);

    await client.waitForFrame('message');
    expect(client.frames.map(({ type }) => type)).toEqual(['ready', 'message']);
  });
});

describe('heartbeat', () => {
  async function connectWithFakeClock(options) {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const { url } = await startSecondInstance(server);
    onTestFinished(() => void vi.useRealTimers());
    return connectPushClient(url, (await createDevice(server)).token, options);
  }

  it('keeps a socket that answers pings', async () => {
    const client = await connectWithFakeClock();
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    await client.waitForFrame('heartbeat');
    // The round trip proves that the server has read the earlier pong.
    client.socket.ping();
    await once(client.socket, 'pong');

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    await expect.poll(() => client.frames.length, { timeout: 15_000 }).toBe(3);
  });

  it('drops a socket that does not answer', async () => {
    const { socket } = await connectWithFakeClock({ autoPong: false });

    vi.advanceTimersByTime(2 * HEARTBEAT_INTERVAL_MS);

    expect((await once(socket, 'close'))[0]).toBe(1006);
  });
});
