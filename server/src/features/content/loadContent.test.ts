import { eq } from 'drizzle-orm';
import { beforeAll, expect, it } from 'vitest';
import names from '../../../content/divine-names.json' with { type: 'json' };
import {
  createEditorClient,
  createMediaRow,
} from '../../../test/editorClient.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { divineNames } from '../divineNames/tables.js';
import { getContentId } from './ledger.js';
import { loadContent } from './loadContent.js';
import { contentKeys } from './tables.js';

const server = setUpTestServer({ keepsData: true });

beforeAll(() => loadContent(server), 180_000);

/** Makes the database hold a name as an earlier version shipped it, with a wrong meaning. */
async function restoreEarlierName(index) {
  const key = `divineName/${names[index].key}`;
  const id = getContentId('divineName', names[index].key);
  const shippedValues = { meaningFr: 'Faute' };
  await server.db
    .update(divineNames)
    .set(shippedValues)
    .where(eq(divineNames.id, id));
  await server.db
    .update(contentKeys)
    .set({ sourceHash: 'earlier', shippedValues })
    .where(eq(contentKeys.key, key));
  return { key, id, path: `/staff/divine-names/${id}` };
}

async function readName(index) {
  const { body } = await server.request.get('/divine-names');
  return body.items[index];
}

it('reports nothing when nothing has changed', async () => {
  expect(await loadContent(server)).toEqual({
    newItemCount: 0,
    correctedKeys: [],
    skippedKeys: [],
  });
});

it('reports a corrected item', async () => {
  const { key } = await restoreEarlierName(0);

  expect((await loadContent(server)).correctedKeys).toEqual([key]);
});

it('corrects an item to which an editor attached audio, and keeps the audio', async () => {
  const { path } = await restoreEarlierName(1);
  const editor = await createEditorClient(server);
  const audio = await createMediaRow(server, 'audio');
  await editor.update(path, { audioId: audio.id });

  await loadContent(server);

  expect(await readName(1)).toMatchObject({
    meaningFr: names[1].meaningFr,
    audioUrl: expect.stringContaining(audio.id),
  });
});

it('overwrites a reported item on request', async () => {
  const { key, path } = await restoreEarlierName(2);
  const editor = await createEditorClient(server);
  await editor.update(path, { meaningFr: 'Revu' });
  const { skippedKeys } = await loadContent(server);
  expect(skippedKeys).toEqual([key]);

  await loadContent(server, skippedKeys);

  expect((await readName(2)).meaningFr).toBe(names[2].meaningFr);
});

it('refuses to overwrite an item that was not reported', async () => {
  await expect(loadContent(server, ['divineName/typo'])).rejects.toThrow(
    'divineName/typo has no skipped correction',
  );
});
