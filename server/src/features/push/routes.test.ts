import { expect, it } from 'vitest';
import {
  createDevice,
  createNewsItem,
  createSignedInUser,
} from '../../../test/factories.js';
import { waitUntilQueryBlocks } from '../../../test/locks.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { HOUR_MS } from '../../durations.js';
import { devices } from '../devices/tables.js';
import { getLatestMessageId, sendPushMessage } from './messages.js';

const server = setUpTestServer();
const message = {
  topic: 'lessons',
  title: 'Cours',
  body: 'Un épisode',
  link: 'oulfa://',
};

function sendMessage(values) {
  return server.db.transaction((transaction) =>
    sendPushMessage(transaction, { ...message, ...values }),
  );
}

async function catchUp(device, after) {
  return (
    await server.request
      .get('/push/messages')
      .query({ after })
      .set(device.headers)
      .expect(200)
  ).body;
}

it('refuses an unknown device', async () => {
  const response = await server.request
    .get('/push/messages')
    .set('X-Device-Token', 'unknown')
    .expect(401);

  expect(response.body.code).toBe('unknown_device');
});

it('records the contact of a device that was last seen yesterday', async () => {
  const device = await createDevice(server);
  const yesterday = Date.now() - 24 * 60 * 60_000;
  await server.db.update(devices).set({ lastSeenAt: new Date(yesterday) });

  await catchUp(device);

  const [{ lastSeenAt }] = await server.db.select().from(devices);
  expect(lastSeenAt.getTime()).toBeGreaterThan(yesterday);
});

it('gives only the cursor without `after`', async () => {
  await sendMessage();

  const { items, cursor } = await catchUp(await createDevice(server));

  expect(items).toEqual([]);
  expect(cursor).toBeGreaterThan(0);
});

it('gives the messages after the cursor, oldest first', async () => {
  const device = await createDevice(server);
  await sendMessage({ title: 'A' });
  const { cursor } = await catchUp(device);
  await sendMessage({ title: 'B' });
  await sendMessage({ title: 'C' });

  expect(await catchUp(device, cursor)).toEqual({
    items: [
      { ...message, id: expect.any(Number), title: 'B' },
      { ...message, id: expect.any(Number), title: 'C' },
    ],
    cursor: await getLatestMessageId(server.db),
  });
});

it('leaves out a message older than 3 days', async () => {
  await sendMessage({
    title: 'A',
    createdAt: new Date(Date.now() - 73 * HOUR_MS),
  });
  await sendMessage({
    title: 'B',
    createdAt: new Date(Date.now() - 71 * HOUR_MS),
  });

  expect((await catchUp(await createDevice(server), 0)).items).toMatchObject([
    { title: 'B' },
  ]);
});

it('leaves out a message whose news item is archived', async () => {
  const item = await createNewsItem(server, { status: 'archived' });
  await sendMessage({ newsItemId: item.id });

  expect((await catchUp(await createDevice(server), 0)).items).toEqual([]);
});

it('gives a private message only to the devices of its member', async () => {
  const member = await createSignedInUser(server, 'member');
  const otherMember = await createSignedInUser(server, 'member');
  await sendMessage({ userId: member.id });

  const itemCounts = [];
  for (const userId of [member.id, otherMember.id, null]) {
    itemCounts.push(
      (await catchUp(await createDevice(server, userId), 0)).items.length,
    );
  }

  expect(itemCounts).toEqual([1, 0, 0]);
});

it('does not move the cursor past an uncommitted message', async () => {
  const device = await createDevice(server);

  let laterSend;

  const { cursor } = await server.db.transaction(async (transaction) => {
    await sendPushMessage(transaction, { ...message, title: 'A' });
    laterSend = sendMessage({ title: 'B' });
    await waitUntilQueryBlocks(server);
    return catchUp(device);
  });
  await laterSend;

  expect((await catchUp(device, cursor)).items).toMatchObject([
    { title: 'A' },
    { title: 'B' },
  ]);
});
