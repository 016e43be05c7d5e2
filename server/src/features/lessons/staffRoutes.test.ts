import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { beforeEach, describe, expect, it } from 'vitest';
import { createPngImage, createSignedInUser } from '../../../test/factories.js';
import {
  createLesson,
  createSeries,
  SERIES_FIELDS,
} from '../../../test/lessons.js';
import { createRecording } from '../../../test/recordings.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { storeImage } from '../media/images.js';
import { getPublicMediaDirectory } from '../media/storage.js';
import { pushMessages } from '../push/tables.js';

const server = setUpTestServer();
let editor;
let series;

beforeEach(async () => {
  editor = await createSignedInUser(server, 'editor');
  series = await createSeries(server);
});

function send(method, path, body?) {
  return server.request[method](`/staff${path}`).set(editor.headers).send(body);
}

async function postLesson(fields = {}) {
  return send('post', '/lessons', {
    seriesId: series.id,
    title: 'Les ablutions',
    mediaId: (await createRecording(server)).id,
    status: 'published',
    ...fields,
  });
}

async function listPublishedTitles() {
  const { body } = await server.request.get(`/lessons/${series.id}`);
  return body.episodes.map(({ title }) => title);
}

async function listStoredMediaIds() {
  await server.runJobs();
  return readdir(getPublicMediaDirectory(server.config));
}

function listPushMessages() {
  return server.db.select().from(pushMessages);
}

describe('editing', () => {
  it('appends a new episode to its series', async () => {
    await createLesson(server, series.id, { title: 'A', position: 9 });

    await postLesson({ title: 'B' });

    expect(await listPublishedTitles()).toEqual(['A', 'B']);
  });

  it('gives a series its uploaded cover', async () => {
    const cover = await storeImage(server, await createPngImage());

    const { body } = await send('post', '/lesson-series', {
      ...SERIES_FIELDS,
      coverId: cover.id,
    });

    expect(body.coverUrl).toContain(cover.id);
  });

  it('counts the drafts of a series', async () => {
    await postLesson({ status: 'draft' });

    const { body } = await send('get', `/lesson-series/${series.id}`);

    expect(body).toMatchObject({ episodeCount: 0, draftCount: 1 });
  });

  it.each([
    ['seriesId', randomUUID(), 'Cette série n’existe plus.'],
    ['mediaId', randomUUID(), 'Ajoutez un fichier audio ou vidéo.'],
    ['mediaId', null, 'Ajoutez un fichier audio ou vidéo.'],
  ])('names the field when %s is %s', async (field, value, message) => {
    const { body } = await postLesson({ [field]: value });

    expect(body.fields).toEqual({ [field]: message });
  });

  it('refuses an image as the file of an episode', async () => {
    const image = await storeImage(server, await createPngImage());

    const { status } = await postLesson({ mediaId: image.id });

    expect(status).toBe(400);
  });
});

describe('reordering', () => {
  it.each([
    ['C', 0, ['C', 'A', 'B']],
    ['A', 1, ['B', 'A', 'C']],
    ['A', 99, ['B', 'C', 'A']],
  ])('moves %s to index %i', async (movedTitle, targetIndex, expected) => {
    const ids = {};
    for (const title of ['A', 'B', 'C']) {
      ids[title] = (await postLesson({ title })).body.id;
    }
    await listPublishedTitles();

    await send('post', `/lessons/${ids[movedTitle]}/move`, { targetIndex });

    expect(await listPublishedTitles()).toEqual(expected);
  });

  it('counts the index within the series of the episode', async () => {
    await createLesson(server, (await createSeries(server)).id, {
      position: 0,
    });
    const { body } = await postLesson({ title: 'A' });
    await postLesson({ title: 'B' });

    await send('post', `/lessons/${body.id}/move`, { targetIndex: 1 });

    expect(await listPublishedTitles()).toEqual(['B', 'A']);
  });

  it('moves a series', async () => {
    const { id } = await createSeries(server, { position: 2 });

    await send('post', `/lesson-series/${id}/move`, { targetIndex: 0 });

    const { body } = await send('get', '/lesson-series?sort=position');
    expect(body.items).toMatchObject([{ id }, { id: series.id }]);
  });

  it('answers 404 for a deleted episode', async () => {
    await send('post', `/lessons/${randomUUID()}/move`, {
      targetIndex: 0,
    }).expect(404);
  });
});

describe('media files', () => {
  it('deletes the file that an episode no longer uses', async () => {
    const { body: lesson } = await postLesson();
    const { id: mediaId } = await createRecording(server);

    await send('put', `/lessons/${lesson.id}`, { ...lesson, mediaId });

    expect(await listStoredMediaIds()).toEqual([mediaId]);
  });

  it('deletes the file of a deleted episode', async () => {
    const { body: lesson } = await postLesson();

    await send('delete', `/lessons/${lesson.id}`);

    expect(await listStoredMediaIds()).toEqual([]);
  });

  it('deletes the files of a deleted series', async () => {
    await createLesson(server, series.id);
    await postLesson();

    await send('delete', `/lesson-series/${series.id}`);

    expect(await listStoredMediaIds()).toEqual([]);
  });
});

describe('notification', () => {
  it('announces a published episode with a link to its series', async () => {
    await postLesson({ shouldNotify: true });

    expect(await listPushMessages()).toMatchObject([
      {
        topic: 'lessons',
        title: 'Apprendre la prière',
        body: 'Nouvel épisode\u00a0: Les ablutions',
        link: `oulfa://lessons/${series.id}`,
      },
    ]);
  });

  it('does not announce an episode again when it is edited', async () => {
    const { body: lesson } = await postLesson({ shouldNotify: true });

    await send('put', `/lessons/${lesson.id}`, lesson).expect(200);

    expect(await listPushMessages()).toHaveLength(1);
  });

  it.each([
    ['a draft', { status: 'draft', shouldNotify: true }],
    ['an episode that does not ask for it', { shouldNotify: false }],
  ])('does not announce %s', async (_name, fields) => {
    await postLesson(fields);

    expect(await listPushMessages()).toEqual([]);
  });

  it('announces the episodes of a draft series together, when it is published', async () => {
    series = await createSeries(server, { status: 'draft' });
    await postLesson({ shouldNotify: true });
    await postLesson({ shouldNotify: true });

    await send('put', `/lesson-series/${series.id}`, {
      ...series,
      status: 'published',
    });

    expect(await listPushMessages()).toMatchObject([
      { body: '2 nouveaux épisodes sont disponibles.' },
    ]);
  });
});
