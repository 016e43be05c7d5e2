import { expect, it } from 'vitest';
import { createEditorClient } from '../../../test/editorClient.js';
import { createDevice } from '../../../test/factories.js';
import { connectPushClient } from '../../../test/pushClient.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { invalidateCache } from '../../http/responseCache.js';

const server = setUpTestServer();

const NEWS = {
  category: 'alms',
  title: 'Collecte',
  body: 'Samedi.',
  status: 'published',
};

async function connectDevice() {
  const { token } = await createDevice(server);
  return connectPushClient(server.url, token, { protocolVersion: 2 });
}

it('sends a published item as GET /news/{id} gives it', async () => {
  const client = await connectDevice();
  const editor = await createEditorClient(server);

  const { id } = (await editor.create('/staff/news', NEWS)).body;

  const { body: item } = await server.request.get(`/news/${id}`);
  expect(await client.waitForFrame('newsItem')).toEqual({
    type: 'newsItem',
    id,
    item,
  });
});

it.each([
  ['archived', (editor, path) => editor.update(path, { status: 'archived' })],
  ['deleted', (editor, path) => editor.remove(path)],
])('sends no text for an item that was %s', async (_, withdraw) => {
  const editor = await createEditorClient(server);
  const earlierClient = await connectDevice();
  const { id } = (await editor.create('/staff/news', NEWS)).body;
  await earlierClient.waitForFrame('newsItem');
  const client = await connectDevice();

  await withdraw(editor, `/staff/news/${id}`);

  expect(await client.waitForFrame('newsItem')).toEqual({
    type: 'newsItem',
    id,
    item: null,
  });
});

it('sends nothing about a draft', async () => {
  const client = await connectDevice();
  const editor = await createEditorClient(server);

  await editor.create('/staff/news', { ...NEWS, status: 'draft' });
  await invalidateCache(server.db, ['glossary']);

  await client.waitForFrame('contentChanged');
  expect(client.frames.map(({ type }) => type)).toEqual([
    'ready',
    'contentChanged',
  ]);
});

it('spreads the revalidation over a period that grows with the number of devices', async () => {
  const firstClient = await connectDevice();
  await connectDevice();

  await invalidateCache(server.db, ['glossary']);

  const { maxDelayMs } = await firstClient.waitForFrame('contentChanged');
  expect(maxDelayMs).toBeGreaterThan(firstClient.frames[0].maxDelayMs);
});
