import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createNewsItem, createPngImage } from '../../../test/factories.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { storeImage } from '../media/images.js';
import { newsItems } from './tables.js';

const server = setUpTestServer();
const HIDDEN_STATUSES = ['draft', 'scheduled', 'archived'];

/** Creates items titled "0" (newest) to `count - 1`. */
function createFeed(count, intervalMs = 60_000) {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      createNewsItem(server, {
        title: String(index),
        publishedAt: new Date(Date.UTC(2026, 0, 1) - index * intervalMs),
      }),
    ),
  );
}

async function getPage(query = {}) {
  const { body } = await server.request.get('/news').query(query).expect(200);
  return { ...body, titles: body.items.map(({ title }) => title) };
}

describe('GET /news', () => {
  it('pages by 20, newest first', async () => {
    const items = await createFeed(22);

    expect(await getPage()).toMatchObject({
      titles: items.slice(0, 20).map(({ title }) => title),
      nextPage: 2,
    });
    expect(await getPage({ page: 2 })).toMatchObject({
      titles: ['20', '21'],
      nextPage: null,
    });
  });

  it('has no next page after exactly 20 items', async () => {
    await createFeed(20);

    expect((await getPage()).nextPage).toBeNull();
  });

  it('filters by category', async () => {
    await createNewsItem(server, { title: 'Don', category: 'alms' });
    await createNewsItem(server, { category: 'prayer' });

    expect((await getPage({ category: 'alms' })).titles).toEqual(['Don']);
  });

  it('treats an empty parameter as absent', async () => {
    await createFeed(1);

    expect((await getPage('page=&category=&before=')).titles).toEqual(['0']);
  });

  it.each(HIDDEN_STATUSES)('leaves out a %s item', async (status) => {
    await createNewsItem(server, { status });

    expect((await getPage()).items).toEqual([]);
  });

  it('repeats nothing when an item is published between pages', async () => {
    const items = await createFeed(21);
    await createNewsItem(server);

    expect((await getPage({ page: 2, before: items[19].id })).titles).toEqual([
      '20',
    ]);
  });

  it('skips nothing when the last item of a page is archived', async () => {
    const items = await createFeed(21);
    await server.db
      .update(newsItems)
      .set({ status: 'archived' })
      .where(eq(newsItems.id, items[19].id));

    expect((await getPage({ page: 2, before: items[19].id })).titles).toEqual([
      '20',
    ]);
  });

  it('uses the page number when the `before` item was deleted', async () => {
    const items = await createFeed(22);
    await server.db.delete(newsItems).where(eq(newsItems.id, items[19].id));

    expect((await getPage({ page: 2, before: items[19].id })).titles).toEqual([
      '21',
    ]);
  });

  it('pages through items that share one date', async () => {
    await createFeed(25, 0);

    const first = await getPage();
    const second = await getPage({ page: 2, before: first.items.at(-1).id });

    expect(new Set([...first.titles, ...second.titles]).size).toBe(25);
  });

  it.each([
    'page=0',
    'page=1e30',
    'page=a',
    'page=1&page=2',
    'category=sport',
    'before=1',
  ])('refuses %s', async (query) => {
    await server.request.get(`/news?${query}`).expect(400);
  });

  it('serves the cached page when the URL has an undeclared parameter', async () => {
    await server.request.get('/news');
    await server.db.insert(newsItems).values({
      category: 'alms',
      title: 'Sans invalidation',
      body: 'Texte',
      status: 'published',
    });

    const { body } = await server.request.get('/news?anything=1&page=1');

    expect(body.items).toEqual([]);
  });

  it('answers 304 to a matching ETag', async () => {
    const { headers } = await server.request.get('/news');

    await server.request
      .get('/news')
      .set('If-None-Match', headers.etag)
      .expect(304);
  });

  it.each([
    ['gzip, br', 'gzip'],
    ['identity', undefined],
    ['gzip;q=0', undefined],
  ])(
    'encodes the response for Accept-Encoding: %s',
    async (accepted, expected) => {
      const response = await server.request
        .get('/news')
        .set('Accept-Encoding', accepted);

      expect(response.headers['content-encoding']).toBe(expected);
      expect(response.body).toEqual({ items: [], nextPage: null });
    },
  );
});

describe('GET /news/{id}', () => {
  it('returns only the public fields', async () => {
    const image = await storeImage(server, await createPngImage());
    const item = await createNewsItem(server, { imageId: image.id });

    const response = await server.request.get(`/news/${item.id}`);

    expect(response.body).toEqual({
      id: item.id,
      category: item.category,
      collection: null,
      pinnedUntil: null,
      recording: null,
      title: item.title,
      body: item.body,
      imageUrl: `/media/${image.id}/large.webp`,
      thumbnailUrl: `/media/${image.id}/thumbnail.webp`,
      publishedAt: item.publishedAt.toISOString(),
      status: 'published',
    });
  });

  it.each(HIDDEN_STATUSES)('answers 404 for a %s item', async (status) => {
    const { id } = await createNewsItem(server, { status });

    await server.request.get(`/news/${id}`).expect(404);
  });

  it('answers 404 for a malformed id', async () => {
    await server.request.get('/news/42').expect(404);
  });
});

describe('GET /share/news/{id}', () => {
  it('has a preview card and a link to the app', async () => {
    const image = await storeImage(server, await createPngImage());
    const { id } = await createNewsItem(server, { imageId: image.id });

    const { text } = await server.request
      .get(`/share/news/${id}`)
      .expect('Content-Type', /html/);

    expect(text).toContain('og:title" content="Portes ouvertes"');
    expect(text).toContain(
      'og:description" content="La mosquée vous accueille samedi."',
    );
    expect(text).toContain(
      `og:image" content="https://api.oulfa.test/share/news/${id}/preview"`,
    );
    expect(text).toContain(`href="oulfa://news/${id}"`);
  });

  it.each([
    [
      'a cover',
      async () => (await storeImage(server, await createPngImage())).id,
    ],
    ['no cover', async () => null],
  ])('has a JPEG preview for an item with %s', async (_, getImageId) => {
    const { id } = await createNewsItem(server, {
      imageId: await getImageId(),
    });

    const { body } = await server.request.get(`/share/news/${id}/preview`);

    expect(await sharp(body).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1200,
      height: 630,
    });
  });

  it('shows the whole article, with its links', async () => {
    const body = `${'Un long texte. '.repeat(100)}\n\n[S’inscrire](https://example.org/a)`;
    const { id } = await createNewsItem(server, { body });

    const { text } = await server.request.get(`/share/news/${id}`);

    expect(text).toMatch(/<a href="https:\/\/example.org\/a".*>S’inscrire</);
  });

  it('keeps markup in the title and body as text', async () => {
    const markup = '"><script>alert(1)</script>';
    const { id } = await createNewsItem(server, {
      title: markup,
      body: markup,
    });

    const { text } = await server.request.get(`/share/news/${id}`);

    expect(text).not.toContain('<script');
    expect(text).toContain('<h1>&quot;&gt;&lt;script&gt;');
  });

  it('says that a draft is no longer available', async () => {
    const { id, title } = await createNewsItem(server, { status: 'draft' });

    const { text } = await server.request.get(`/share/news/${id}`).expect(404);

    expect(text).toContain('n’est plus disponible');
    expect(text).not.toContain(title);
  });
});
