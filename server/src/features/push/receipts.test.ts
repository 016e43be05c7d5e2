import { expect, it } from 'vitest';
import { createEditorClient } from '../../../test/editorClient.js';
import { createDevice, createSignedInUser } from '../../../test/factories.js';
import { createLesson, createSeries } from '../../../test/lessons.js';
import { publishNews } from '../../../test/news.js';
import { connectPushClient } from '../../../test/pushClient.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();

async function readReceivedCount(path = '/staff/news') {
  const { headers } = await createSignedInUser(server, 'editor');
  const { body } = await server.request.get(path).set(headers);
  return body.items[0].receivedCount;
}

function catchUp({ headers }) {
  return server.request.get('/push/messages?after=0').set(headers).expect(200);
}

it('counts the connected devices', async () => {
  await connectPushClient(server.url, (await createDevice(server)).token);
  await connectPushClient(server.url, (await createDevice(server)).token);
  await createDevice(server);

  await publishNews(server, server.request);

  await expect.poll(() => readReceivedCount(), { timeout: 15_000 }).toBe(2);
});

it('counts once a device that catches up twice', async () => {
  const device = await createDevice(server);
  await publishNews(server, server.request);

  await catchUp(device);
  await catchUp(device);

  expect(await readReceivedCount()).toBe(1);
});

it('counts the devices that received the notification of an episode', async () => {
  const lesson = await createLesson(server, (await createSeries(server)).id);
  const editor = await createEditorClient(server);
  await editor.update(`/staff/lessons/${lesson.id}`, { shouldNotify: true });

  await catchUp(await createDevice(server));

  expect(await readReceivedCount('/staff/lessons')).toBe(1);
});
