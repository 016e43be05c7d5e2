import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  createDevice,
  createNewsItem,
  createSignedInUser,
} from '../../../test/factories.js';
import { createLesson, createSeries } from '../../../test/lessons.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { countedOpenings } from './tables.js';

const server = setUpTestServer();

function createOpening(itemType, itemId) {
  return { id: randomUUID(), itemType, itemId };
}

async function sendOpenings(...items) {
  const { headers } = await createDevice(server);
  await server.request
    .post('/openings')
    .set(headers)
    .send({ items })
    .expect(204);
}

async function readRecord(path) {
  const { headers } = await createSignedInUser(server, 'editor');
  return (await server.request.get(path).set(headers)).body;
}

it('adds up the openings of a news item, without changing its version', async () => {
  const { id, version } = await createNewsItem(server);

  await sendOpenings(createOpening('news', id), createOpening('news', id));

  expect(await readRecord(`/staff/news/${id}`)).toMatchObject({
    openingCount: 2,
    version,
  });
});

it('counts the opening of an episode', async () => {
  const { id } = await createLesson(server, (await createSeries(server)).id);

  await sendOpenings(createOpening('lesson', id));

  expect((await readRecord(`/staff/lessons/${id}`)).openingCount).toBe(1);
});

it('counts once an opening that is sent again after a lost response', async () => {
  const { id } = await createNewsItem(server);
  const opening = createOpening('news', id);

  await sendOpenings(opening);
  await sendOpenings(opening);

  expect((await readRecord(`/staff/news/${id}`)).openingCount).toBe(1);
});

it('keeps of an opening only its random id and the day', async () => {
  const opening = createOpening('news', (await createNewsItem(server)).id);

  await sendOpenings(opening);

  expect(await server.db.select().from(countedOpenings)).toEqual([
    { id: opening.id, countedOn: expect.stringMatching(/^\d{4}-\d\d-\d\d$/) },
  ]);
});
