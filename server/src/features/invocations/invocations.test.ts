import { beforeEach, expect, it } from 'vitest';
import {
  createEditorClient,
  createMediaRow,
} from '../../../test/editorClient.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { getContentId } from '../content/ledger.js';
import { getPassage } from '../quran/passages.js';
import { invocationsFeature } from './feature.js';
import type { Occasion } from './schemas.js';

const server = setUpTestServer();
const typedId = getContentId('invocation', 'morning-glory');
const typedPath = `/staff/invocations/${typedId}`;
const quranicId = getContentId('invocation', 'morning-ayat-al-kursi');

beforeEach(() => invocationsFeature.loadContent?.(server));

async function listOccasions(): Promise<Occasion[]> {
  return (await server.request.get('/invocations').expect(200)).body.items;
}

async function listInvocations() {
  return (await listOccasions()).flatMap(({ invocations }) => invocations);
}

async function findInvocation(id: string) {
  return (await listInvocations()).find((invocation) => invocation.id === id);
}

it('loads 15 occasions or more, morning and evening first', async () => {
  const titles = (await listOccasions()).map(({ title }) => title);

  expect(titles.length).toBeGreaterThanOrEqual(15);
  expect(titles.slice(0, 2)).toEqual(['Le matin', 'Le soir']);
});

it('loads 60 distinct invocations or more', async () => {
  const texts = (await listInvocations()).map(({ textAr }) => textAr);

  expect(new Set(texts).size).toBeGreaterThanOrEqual(60);
});

it('takes a Quranic invocation from the Quran text', async () => {
  expect(await findInvocation(quranicId)).toMatchObject({
    ...getPassage('2:255'),
    source: 'Coran 2:255 · al-Ḥākim',
    occasion: 'Le matin',
    isQuranic: true,
    audioUrl: null,
  });
});

it.each([' 112 : 1 – 4 ', 'Coran 112.1-4'])(
  'accepts the verse reference "%s"',
  async (verseReference) => {
    const editor = await createEditorClient(server);

    const response = await editor.update(`/staff/invocations/${quranicId}`, {
      verseReference,
    });

    expect(response.body.verseReference).toBe('112:1-4');
  },
);

it.each([
  [
    'a verse that does not exist',
    { verseReference: '2:287' },
    'verseReference',
  ],
  ['a whole long surah', { verseReference: '2:1-286' }, 'verseReference'],
  ['typed text beside a reference', { verseReference: '2:255' }, 'textAr'],
  ['neither text nor reference', { textFr: ' ' }, 'textFr'],
  ['a repeat count of 0', { repeatCount: 0 }, 'repeatCount'],
])('rejects %s', async (_description, changes, field) => {
  const editor = await createEditorClient(server);

  const response = await editor.update(typedPath, changes);

  expect(response.status).toBe(400);
  expect(response.body.fields).toHaveProperty(field);
});

it('serves the audio that an editor attached', async () => {
  const editor = await createEditorClient(server);
  const audio = await createMediaRow(server, 'audio');

  await editor.update(typedPath, { audioId: audio.id });

  const invocation = await findInvocation(typedId);
  expect(invocation?.audioUrl).toBe(`/media/${audio.id}/file`);
});

it('rejects an image as audio', async () => {
  const editor = await createEditorClient(server);
  const image = await createMediaRow(server, 'image');

  const response = await editor.update(typedPath, { audioId: image.id });

  expect(response.body.fields).toHaveProperty('audioId');
});

it('hides an occasion that has no invocation', async () => {
  const editor = await createEditorClient(server);
  const occasion = { title: 'Vide', group: 'life', icon: 'alarm' };

  await editor.create('/staff/occasions', occasion).expect(201);

  expect((await listOccasions()).map(({ title }) => title)).not.toContain(
    'Vide',
  );
});

it('moves an invocation within its occasion', async () => {
  const editor = await createEditorClient(server);

  await editor.create(`${typedPath}/move`, { targetIndex: 0 }).expect(204);

  expect((await listInvocations())[0]?.id).toBe(typedId);
});

it('keeps the position of an edited invocation', async () => {
  const editor = await createEditorClient(server);

  await editor.update(`/staff/invocations/${quranicId}`, { title: 'Revu' });

  expect((await listInvocations())[0]?.title).toBe('Revu');
});

it('appends an invocation that changes occasion', async () => {
  const editor = await createEditorClient(server);
  const occasionId = getContentId('occasion', 'evening');

  await editor.update(`/staff/invocations/${quranicId}`, { occasionId });

  expect((await listOccasions())[1]?.invocations.at(-1)?.id).toBe(quranicId);
});

it('refuses to delete an occasion that has invocations', async () => {
  const editor = await createEditorClient(server);

  await editor
    .remove(`/staff/occasions/${getContentId('occasion', 'morning')}`)
    .expect(409);
});

it('does not restore a deleted invocation at the next load', async () => {
  const editor = await createEditorClient(server);
  await editor.remove(typedPath).expect(204);

  await invocationsFeature.loadContent?.(server);

  expect(await findInvocation(typedId)).toBeUndefined();
});
