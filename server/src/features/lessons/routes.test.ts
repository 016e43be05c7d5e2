import { describe, expect, it } from 'vitest';
import { createLesson, createSeries } from '../../../test/lessons.js';
import { createRecording } from '../../../test/recordings.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();

describe('GET /lessons', () => {
  it('counts the published episodes and sums their length', async () => {
    const { id } = await createSeries(server);
    await createLesson(server, id);
    await createLesson(server, id);
    await createLesson(server, id, { status: 'draft' });

    const { body } = await server.request.get('/lessons');

    expect(body.items).toMatchObject([
      { id, episodeCount: 2, totalDurationSec: 4 },
    ]);
  });

  it('lists series by position', async () => {
    const second = await createSeries(server, { position: 2 });
    const first = await createSeries(server, { position: 1 });
    await createLesson(server, first.id);
    await createLesson(server, second.id);

    const { body } = await server.request.get('/lessons');

    expect(body.items).toMatchObject([{ id: first.id }, { id: second.id }]);
  });
});

describe.each([
  ['a draft series', 'draft', 'published'],
  ['a series without a published episode', 'published', 'draft'],
])('%s', (_name, seriesStatus, lessonStatus) => {
  async function createHiddenSeries() {
    const { id } = await createSeries(server, { status: seriesStatus });
    await createLesson(server, id, { status: lessonStatus });
    return id;
  }

  it('is not listed', async () => {
    await createHiddenSeries();

    await server.request.get('/lessons').expect({ items: [] });
  });

  it('answers 404', async () => {
    const id = await createHiddenSeries();

    await server.request.get(`/lessons/${id}`).expect(404);
  });
});

describe('GET /lessons/{id}', () => {
  it('numbers the published episodes without a gap', async () => {
    const { id } = await createSeries(server);
    await createLesson(server, id, { title: 'C', position: 7 });
    await createLesson(server, id, {
      title: 'B',
      position: 2,
      status: 'draft',
    });
    await createLesson(server, id, { title: 'A', position: 1 });

    const { body } = await server.request.get(`/lessons/${id}`);

    expect(body.episodes).toMatchObject([
      { title: 'A', order: 1 },
      { title: 'C', order: 2 },
    ]);
  });

  it('describes the file of an episode', async () => {
    const { id } = await createSeries(server);
    const video = await createRecording(server, 'video.mp4');
    await createLesson(server, id, { mediaId: video.id });

    const { body } = await server.request.get(`/lessons/${id}`);

    expect(body.episodes[0]).toMatchObject({
      mediaType: 'video',
      mediaUrl: `/media/${video.id}/video.mp4`,
      mimeType: 'video/mp4',
      sizeBytes: video.sizeBytes,
      durationSec: 3,
    });
  });
});
