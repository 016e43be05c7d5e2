import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createEditorClient } from '../../../test/editorClient.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { listInputSchema } from '../arabic/schemas.js';
import { vocabularyLists } from '../arabic/tables.js';
import { getContentId } from './ledger.js';
import { loadItems } from './loadItems.js';
import { contentKeys } from './tables.js';

const server = setUpTestServer();

const target = {
  table: vocabularyLists,
  namespace: 'list',
  schema: listInputSchema,
};
const ROW_PATH = `/staff/vocabulary-lists/${getContentId('list', 'a')}`;

function loadTitles(titlesByKey) {
  const items = Object.entries(titlesByKey).map(([key, title]) => ({
    key,
    title,
    titleAr: 'قائمة',
  }));
  return loadItems(server.db, target, items);
}

async function readTitles() {
  const rows = await server.db
    .select()
    .from(vocabularyLists)
    .orderBy(vocabularyLists.position);
  return rows.map(({ title }) => title);
}

async function editRow(fields) {
  const editor = await createEditorClient(server);
  await editor.update(ROW_PATH, fields);
}

function countSkippedItems() {
  return server.db.$count(
    contentKeys,
    eq(contentKeys.isCorrectionSkipped, true),
  );
}

describe.each([
  ['this version', loadTitles],
  [
    '1.0.0, which recorded only the keys',
    async (titlesByKey) => {
      await loadTitles(titlesByKey);
      await server.db
        .update(contentKeys)
        .set({ sourceHash: null, shippedValues: null });
    },
  ],
])('on a database loaded by %s', (_, loadFirstTitles) => {
  it('applies each correction', async () => {
    await loadFirstTitles({ a: 'Faute' });

    await loadTitles({ a: 'Correction' });
    await loadTitles({ a: 'Seconde correction' });

    expect(await readTitles()).toEqual(['Seconde correction']);
  });

  it('keeps the text of an editor', async () => {
    await loadFirstTitles({ a: 'Faute' });
    await editRow({ title: 'Revu' });

    await loadTitles({ a: 'Correction' });

    expect(await readTitles()).toEqual(['Revu']);
  });

  it('records the correction that it skips', async () => {
    await loadFirstTitles({ a: 'Faute' });
    await editRow({ title: 'Revu' });

    await loadTitles({ a: 'Correction' });

    expect(await countSkippedItems()).toBe(1);
  });

  it('records nothing once the editor has made the same correction', async () => {
    await loadFirstTitles({ a: 'Faute' });
    await editRow({ title: 'Revu' });
    await loadTitles({ a: 'Correction' });
    await editRow({ title: 'Correction' });

    await loadTitles({ a: 'Correction' });

    expect(await countSkippedItems()).toBe(0);
  });

  it('does not restore a deleted item', async () => {
    await loadFirstTitles({ a: 'Faute' });
    await server.db.delete(vocabularyLists);

    await loadTitles({ a: 'Correction' });

    expect(await readTitles()).toEqual([]);
  });
});

it('corrects an item that an editor saved unchanged', async () => {
  await loadTitles({ a: 'Faute' });
  await editRow({});

  await loadTitles({ a: 'Correction' });

  expect(await readTitles()).toEqual(['Correction']);
});

it('records nothing for an edited item that has no correction', async () => {
  await loadTitles({ a: 'Texte' });
  await editRow({ title: 'Revu' });

  await loadTitles({ a: 'Texte' });

  expect(await countSkippedItems()).toBe(0);
});

it('inserts a new item after its predecessor, and keeps the order of an editor', async () => {
  await loadTitles({ a: 'A', c: 'C' });
  const editor = await createEditorClient(server);
  await editor.create(`${ROW_PATH}/move`, { targetIndex: 1 }).expect(204);

  await loadTitles({ first: 'Premier', a: 'A', b: 'B', c: 'C' });

  expect(await readTitles()).toEqual(['Premier', 'C', 'A', 'B']);
});
