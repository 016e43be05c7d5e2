import { mkdir, readdir, utimes } from 'node:fs/promises';
import path from 'node:path';
import { randomUUID } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { beforeEach, expect, it } from 'vitest';
import { createPngImage, createSignedInUser } from '../../../test/factories.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { HOUR_MS } from '../../durations.js';
import { features } from '../index.js';
import { storeImage } from './images.js';
import { deleteOrphanFilesJob } from './staleFiles.js';
import { getMediaUrl, getPublicMediaDirectory } from './storage.js';
import { media } from './tables.js';
import { queueMediaCleanup } from './usage.js';

const server = setUpTestServer();
const twoDaysAgo = new Date(Date.now() - 48 * HOUR_MS);
let editor;
let image;

beforeEach(async () => {
  editor = await createSignedInUser(server, 'editor');
  image = await storeImage(server, await createPngImage());
});

function sendNews(method, pathSuffix, values) {
  return server.request[method](`/staff/news${pathSuffix}`)
    .set(editor.headers)
    .send({
      category: 'alms',
      title: 'Collecte',
      body: 'Samedi.',
      version: 1,
      ...values,
    });
}

async function listFilesAfterJobs() {
  await server.runJobs();
  return readdir(getPublicMediaDirectory(server.config));
}

it('deletes a replaced image', async () => {
  const { body: item } = await sendNews('post', '', { imageId: image.id });
  const replacement = await storeImage(server, await createPngImage());

  await sendNews('put', `/${item.id}`, { imageId: replacement.id }).expect(200);

  expect(await listFilesAfterJobs()).toEqual([replacement.id]);
});

it('deletes an image removed from the Markdown', async () => {
  const { body: item } = await sendNews('post', '', {
    body: `![](${getMediaUrl(image)})`,
  });

  await sendNews('put', `/${item.id}`).expect(200);

  expect(await listFilesAfterJobs()).toEqual([]);
});

it('deletes the image of a deleted record', async () => {
  const { body: item } = await sendNews('post', '', { imageId: image.id });

  await sendNews('delete', `/${item.id}`).expect(204);

  expect(await listFilesAfterJobs()).toEqual([]);
});

it('keeps an image that the Markdown of another record still shows', async () => {
  const { body: item } = await sendNews('post', '', { imageId: image.id });
  await sendNews('post', '', { body: `![](${getMediaUrl(image)})` });

  await sendNews('delete', `/${item.id}`).expect(204);

  expect(await listFilesAfterJobs()).toEqual([image.id]);
});

it('keeps an unsaved upload for a day only', async () => {
  await server.db.update(media).set({ createdAt: twoDaysAgo });
  const recentImage = await storeImage(server, await createPngImage());

  await queueMediaCleanup(server.db);

  expect(await listFilesAfterJobs()).toEqual([recentImage.id]);
});

it('deletes old files that have no row', async () => {
  const directory = getPublicMediaDirectory(server.config);
  await mkdir(path.join(directory, 'orphan'));
  for (const name of ['orphan', image.id])
    await utimes(path.join(directory, name), twoDaysAgo, twoDaysAgo);

  await deleteOrphanFilesJob.run(server);

  expect(await readdir(directory)).toEqual([image.id]);
});

it('refuses a reference to a deleted image on its field', async () => {
  const response = await sendNews('post', '', { imageId: randomUUID() }).expect(
    400,
  );

  expect(Object.keys(response.body.fields)).toEqual(['imageId']);
});

it('refuses Markdown that shows a deleted image', async () => {
  const body = `![](${getMediaUrl(image)})`;
  const { body: item } = await sendNews('post', '', { body });
  await sendNews('put', `/${item.id}`);
  await server.runJobs();

  const response = await sendNews('post', '', { body }).expect(400);

  expect(Object.keys(response.body.fields)).toEqual(['body']);
});

it('knows every foreign key to the media table', async () => {
  const declaredColumns = features
    .flatMap(({ mediaColumns = [] }) => mediaColumns)
    .map(
      (column) => `${getTableName(column.table)}.${toSnakeCase(column.name)}`,
    );

  const { rows } = await server.pool.query(`
    select conrelid::regclass || '.' || attname as name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'media'::regclass`);

  expect(declaredColumns).toEqual(
    expect.arrayContaining(rows.map(({ name }) => name)),
  );
});
