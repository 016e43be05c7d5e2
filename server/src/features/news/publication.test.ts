import { beforeEach, describe, expect, it } from 'vitest';
import { createSignedInUser } from '../../../test/factories.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { DAY_MS } from '../../durations.js';
import { pushMessages } from '../push/tables.js';
import { newsItems } from './tables.js';

const server = setUpTestServer();
const tomorrow = new Date(Date.now() + DAY_MS).toISOString();
let editor;

beforeEach(async () => {
  editor = await createSignedInUser(server, 'editor');
});

function postItem(values) {
  return server.request
    .post('/staff/news')
    .set(editor.headers)
    .send({
      category: 'alms',
      title: 'Collecte',
      body: 'Venez **samedi**.',
      ...values,
    });
}

async function createItem(values) {
  return (await postItem(values).expect(201)).body;
}

async function updateItem(item, change) {
  const response = await server.request
    .put(`/staff/news/${item.id}`)
    .set(editor.headers)
    .send({ ...item, ...change })
    .expect(200);
  return response.body;
}

function requestNotification({ id }) {
  return server.request.post(`/staff/news/${id}/notify`).set(editor.headers);
}

async function listFeedTitles() {
  return (await server.request.get('/news')).body.items.map(
    ({ title }) => title,
  );
}

async function runJobsNow() {
  await server.pool.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
  );
  await server.runJobs();
}

async function reachScheduledTime() {
  await server.db
    .update(newsItems)
    .set({ publishedAt: new Date(Date.now() - 1000) });
  await runJobsNow();
}

describe('publication', () => {
  it.each([
    ['a publication', 'draft', { status: 'published' }, ['Collecte']],
    ['a correction', 'published', { title: 'Corrigée' }, ['Corrigée']],
    ['an archiving', 'published', { status: 'archived' }, []],
  ])(
    'shows %s at once in a cached feed',
    async (_name, status, change, expected) => {
      const item = await createItem({ status });
      await listFeedTitles();

      await updateItem(item, change);

      expect(await listFeedTitles()).toEqual(expected);
    },
  );

  it('keeps the date of an item that is archived and published again', async () => {
    const item = await createItem({ status: 'published' });
    const archivedItem = await updateItem(item, { status: 'archived' });

    const { publishedAt } = await updateItem(archivedItem, {
      status: 'published',
    });

    expect(publishedAt).toBe(item.publishedAt);
  });
});

describe('scheduling', () => {
  const scheduled = {
    status: 'scheduled',
    publishedAt: tomorrow,
    shouldNotify: true,
  };

  it('queues the publication for the chosen time', async () => {
    await createItem(scheduled);

    const { rows } = await server.pool.query(
      `select run_at from graphile_worker.jobs where task_identifier = 'publishScheduledNews'`,
    );

    expect(rows).toEqual([{ run_at: new Date(tomorrow) }]);
  });

  it('neither shows nor notifies the item before that time', async () => {
    await createItem(scheduled);

    await runJobsNow();

    expect(await listFeedTitles()).toEqual([]);
    expect(await server.db.$count(pushMessages)).toBe(0);
  });

  it('shows and notifies the item at that time', async () => {
    await createItem(scheduled);
    await listFeedTitles();

    await reachScheduledTime();

    await expect
      .poll(listFeedTitles, { timeout: 15_000 })
      .toEqual(['Collecte']);
    expect(await server.db.$count(pushMessages)).toBe(1);
  });

  it('does not publish an item that went back to draft', async () => {
    await updateItem(await createItem(scheduled), { status: 'draft' });

    await reachScheduledTime();

    expect(await listFeedTitles()).toEqual([]);
  });

  it('dates an item from now when it is published ahead of its time', async () => {
    const item = await updateItem(await createItem(scheduled), {
      status: 'published',
    });

    expect(Date.parse(item.publishedAt)).toBeLessThanOrEqual(Date.now());
  });

  it.each([
    null,
    '2020-01-01T10:00:00Z',
    'demain',
    '9999-12-31T23:59:59-12:00',
  ])('refuses the date %s', async (publishedAt) => {
    const response = await postItem({ ...scheduled, publishedAt }).expect(400);

    expect(Object.keys(response.body.fields)).toEqual(['publishedAt']);
  });
});

describe('notification', () => {
  it('carries the category, the title, a plain excerpt and the link', async () => {
    const { id } = await createItem({
      status: 'published',
      shouldNotify: true,
    });

    expect(await server.db.select().from(pushMessages)).toMatchObject([
      {
        topic: 'alms',
        title: 'Collecte',
        body: 'Venez samedi.',
        link: `oulfa://news/${id}`,
      },
    ]);
  });

  it('is not sent unless the editor asks', async () => {
    await createItem({ status: 'published' });

    expect(await server.db.$count(pushMessages)).toBe(0);
  });

  it('is sent once for ten concurrent requests', async () => {
    const item = await createItem({ status: 'published' });

    await Promise.all(
      Array.from({ length: 10 }, () => requestNotification(item).expect(200)),
    );

    expect(await server.db.$count(pushMessages)).toBe(1);
  });

  it('is not sent again by a correction', async () => {
    const item = await createItem({ status: 'published', shouldNotify: true });

    await updateItem(item, { title: 'Corrigée', notifiedAt: null });

    expect(await server.db.$count(pushMessages)).toBe(1);
  });

  it('is refused for a draft', async () => {
    const response = await requestNotification(
      await createItem({ status: 'draft' }),
    ).expect(409);

    expect(response.body.code).toBe('not_published');
  });
});
