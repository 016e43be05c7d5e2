import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createEditorClient } from '../../../test/editorClient.js';
import { createLesson, createSeries } from '../../../test/lessons.js';
import { createRecording } from '../../../test/recordings.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { deleteConversion } from '../media/conversion/conversionJob.js';
import { media, recordingConversions } from '../media/tables.js';
import { pushMessages } from '../push/tables.js';
import { queueFileAttachment } from './episodeFiles.js';

const server = setUpTestServer();
const PUBLICATION = { status: 'published', shouldNotify: true };
let editor, seriesId;

beforeEach(async () => {
  editor = await createEditorClient(server);
  seriesId = (await createSeries(server)).id;
});

/** A conversion without a job, which the test ends. */
async function startConversion() {
  const id = randomUUID();
  await server.db
    .insert(recordingConversions)
    .values({ id, mediaType: 'audio', isRecitation: false });
  return id;
}

async function completeConversion(id) {
  await server.db
    .insert(media)
    .values({ ...(await createRecording(server)), id });
  await deleteConversion(server.db, id);
  await server.runJobs();
}

async function failConversion(id) {
  await server.db
    .update(recordingConversions)
    .set({ status: 'failed', failureMessage: 'Endommagé.' })
    .where(eq(recordingConversions.id, id));
  await queueFileAttachment(server.db);
  await server.runJobs();
}

async function listVisibleEpisodes() {
  server.clearCache();
  return (await server.request.get(`/lessons/${seriesId}`)).body.episodes ?? [];
}

const listVisibleTitles = async () =>
  (await listVisibleEpisodes()).map(({ title }) => title);

describe('a new episode whose file is being converted', () => {
  let mediaId;

  beforeEach(async () => {
    mediaId = await startConversion();
    await editor
      .create('/staff/lessons', {
        seriesId,
        title: 'Un',
        mediaId,
        ...PUBLICATION,
      })
      .expect(201);
    await server.runJobs();
  });

  it('is neither listed nor announced', async () => {
    expect((await server.request.get('/lessons')).body.items).toEqual([]);
    expect(await server.db.$count(pushMessages)).toBe(0);
  });

  it('appears and is announced when the conversion ends', async () => {
    await completeConversion(mediaId);

    expect(await listVisibleTitles()).toEqual(['Un']);
    expect(await server.db.$count(pushMessages)).toBe(1);
  });
});

describe('a replaced file', () => {
  let episode, mediaId;

  beforeEach(async () => {
    episode = await createLesson(server, seriesId);
    mediaId = await startConversion();
    await editor.update(`/staff/lessons/${episode.id}`, { mediaId });
    await server.runJobs();
  });

  it('plays while the new one is converted', async () => {
    const [{ mediaUrl }] = await listVisibleEpisodes();

    expect(mediaUrl).toContain(episode.mediaId);
    await server.request.get(mediaUrl).expect(200);
  });

  it('is deleted once the new one is ready', async () => {
    await completeConversion(mediaId);

    expect((await listVisibleEpisodes())[0].mediaUrl).toContain(mediaId);
    expect(await server.db.$count(media, eq(media.id, episode.mediaId))).toBe(
      0,
    );
  });

  it('stays when the conversion fails, whose cause the editor gets', async () => {
    await failConversion(mediaId);

    const { body } = await editor.update(`/staff/lessons/${episode.id}`, {
      title: 'Revu',
    });

    expect(body).toMatchObject({
      playingMediaId: episode.mediaId,
      upload: { failureMessage: 'Endommagé.' },
    });
  });
});

describe('an import', () => {
  function postImport(episodes) {
    return editor.create(`/staff/lesson-series/${seriesId}/episodes`, {
      episodes,
      ...PUBLICATION,
    });
  }

  function createEpisodes(mediaIds) {
    return mediaIds.map((mediaId, index) => ({
      id: randomUUID(),
      title: `Partie ${index + 1}`,
      mediaId,
    }));
  }

  it('appends its episodes in order, once, with one notification', async () => {
    await createLesson(server, seriesId, { title: 'Ancien' });
    const { id } = await createRecording(server);
    const episodes = createEpisodes([id, id]);

    await postImport(episodes).expect(204);
    await postImport(episodes).expect(204);

    expect(await listVisibleTitles()).toEqual([
      'Ancien',
      'Partie 1',
      'Partie 2',
    ]);
    expect(await server.db.select().from(pushMessages)).toMatchObject([
      { body: '2 nouveaux épisodes sont disponibles.' },
    ]);
  });

  it('shows no episode before its last conversion has ended', async () => {
    const mediaIds = [await startConversion(), await startConversion()];
    await postImport(createEpisodes(mediaIds));

    await completeConversion(mediaIds[0]);

    expect(await listVisibleTitles()).toEqual([]);
  });

  it('publishes the other episodes when one file fails', async () => {
    const mediaIds = [
      await startConversion(),
      await startConversion(),
      await startConversion(),
    ];
    await postImport(createEpisodes(mediaIds));

    await completeConversion(mediaIds[0]);
    await completeConversion(mediaIds[2]);
    await failConversion(mediaIds[1]);

    expect(await listVisibleTitles()).toEqual(['Partie 1', 'Partie 3']);
    expect(await server.db.$count(pushMessages)).toBe(1);
  });

  it('names the episode whose file is unknown', async () => {
    const { body } = await postImport(
      createEpisodes([await startConversion(), randomUUID()]),
    );

    expect(Object.keys(body.fields)).toEqual(['episodes.1.mediaId']);
  });
});
