import { expect, it } from 'vitest';
import { createEditorClient } from '../../../test/editorClient.js';
import { createDevice, createSignedInUser } from '../../../test/factories.js';
import { createLesson, createSeries } from '../../../test/lessons.js';
import { createQuestion } from '../../../test/questions.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { questions } from '../questions/tables.js';

const server = setUpTestServer();

const TERM = {
  term: 'Adhan',
  termAr: 'أذان',
  meaningFr: 'Appel',
  definition: 'Appel à la prière.',
};

async function readVersion(url, headers = {}) {
  const response = await server.request.get(url).set(headers).expect(200);
  return response.headers.etag;
}

async function readManifest(headers = {}) {
  const response = await server.request
    .get('/manifest')
    .set(headers)
    .expect(200);
  return response.body.versions;
}

it.each([
  '/arabic',
  '/calendar-events',
  '/divine-names',
  '/glossary',
  '/guide',
  '/invocations',
  '/lessons',
  '/news?scope=latest',
  '/packs/glossary',
  '/packs/invocations',
  '/packs/names',
  '/packs/quran_text',
  '/partners',
  '/procedures',
  '/questions/public',
  '/quiz',
  '/quran/surahs',
  '/travel',
])('lists the ETag of %s', async (url) => {
  expect(await readManifest()).toContain(await readVersion(url));
});

it('gives different versions to routes that have the same body', async () => {
  expect(await readVersion('/glossary')).not.toBe(await readVersion('/travel'));
});

it('drops the version of a response that has changed', async () => {
  const version = await readVersion('/glossary');
  await readManifest();
  const editor = await createEditorClient(server);

  await editor.create('/staff/glossary-terms', TERM).expect(201);

  expect(await readManifest()).not.toContain(version);
});

it('lists a published series until it is unpublished', async () => {
  const series = await createSeries(server);
  await createLesson(server, series.id);
  const version = await readVersion(`/lessons/${series.id}`);
  expect(await readManifest()).toContain(version);
  const editor = await createEditorClient(server);

  await editor.update(`/staff/lesson-series/${series.id}`, { status: 'draft' });

  expect(await readManifest()).not.toContain(version);
});

it('lists the questions of a member until one changes', async () => {
  const member = await createSignedInUser(server, 'member');
  await createQuestion(server, { userId: member.id });
  const version = await readVersion('/questions', member.headers);
  expect(await readManifest(member.headers)).toContain(version);

  await server.db.update(questions).set({ status: 'rejected' });

  expect(await readManifest(member.headers)).not.toContain(version);
});

it('lists the partner requests of a device', async () => {
  const { headers } = await createDevice(server);

  expect(await readManifest(headers)).toContain(
    await readVersion('/partner-requests', headers),
  );
});

it('lists the public versions for an expired session', async () => {
  expect(await readManifest({ Authorization: 'Bearer expired' })).toEqual(
    await readManifest(),
  );
});
