import { describe, expect, it } from 'vitest';
import {
  createEditorClient,
  createMediaRow,
} from '../../../test/editorClient.js';
import { createNewsItem } from '../../../test/factories.js';
import { createRecording } from '../../../test/recordings.js';
import { setUpTestServer } from '../../../test/testServer.js';

const server = setUpTestServer();

const NEWS = {
  category: 'alms',
  title: 'Collecte',
  body: 'Samedi.',
  status: 'published',
};
const COLLECTION = {
  donationUrl: 'https://www.dons.example.org/hiver?a=1&b=2',
  goalAmount: 6000,
  raisedAmount: 4080,
  collectionEndDate: '2999-01-31',
};

async function saveNews(fields) {
  const editor = await createEditorClient(server);
  return editor.create('/staff/news', { ...NEWS, ...fields });
}

async function publishNews(fields) {
  const { id } = (await saveNews(fields)).body;
  return (await server.request.get(`/news/${id}`).expect(200)).body;
}

describe('a collection', () => {
  it('names the site of its link', async () => {
    expect((await publishNews(COLLECTION)).collection).toMatchObject({
      donationUrl: COLLECTION.donationUrl,
      siteName: 'dons.example.org',
    });
  });

  it.each([
    'http://example.org',
    'javascript:alert(1)',
    'example.org',
    'https://',
  ])('refuses the link %s', async (donationUrl) => {
    const { body } = await saveNews({ ...COLLECTION, donationUrl });

    expect(body.fields).toEqual({
      donationUrl: 'L’adresse doit commencer par https://',
    });
  });

  it.each([
    ['6\u202f000 €', 6000],
    ['6.000', 6000],
    ['4080,50', 4080],
    ['1.250,5 euros', 1250],
    ['', 0],
  ])('reads the amount %j', async (raisedAmount, expected) => {
    const { collection } = await publishNews({ ...COLLECTION, raisedAmount });

    expect(collection.raisedAmount).toBe(expected);
  });

  it.each(['six mille', '6,000', '-5', 1e12])(
    'refuses the amount %j',
    async (goalAmount) => {
      const { body } = await saveNews({ ...COLLECTION, goalAmount });

      expect(body.fields).toEqual({
        goalAmount: expect.stringContaining('montant'),
      });
    },
  );

  it('asks for each missing field', async () => {
    const { body } = await saveNews({ raisedAmount: 10 });

    expect(Object.keys(body.fields)).toEqual([
      'donationUrl',
      'goalAmount',
      'collectionEndDate',
    ]);
  });

  it('exists only in the alms category', async () => {
    const item = await publishNews({ ...COLLECTION, category: 'general' });

    expect(item.collection).toBeNull();
  });

  it('keeps the date of its amount when only the title changes', async () => {
    const { id, collection } = await publishNews(COLLECTION);
    const editor = await createEditorClient(server);

    await editor.update(`/staff/news/${id}`, { title: 'Collecte d’hiver' });

    const { body } = await server.request.get(`/news/${id}`);
    expect(body).toMatchObject({ title: 'Collecte d’hiver', collection });
  });

  it.each([
    ['2999-01-31', true],
    ['2020-01-31', false],
  ])(
    'ending on %s, offers a donation on the shared page: %s',
    async (collectionEndDate, expected) => {
      const { id } = await publishNews({ ...COLLECTION, collectionEndDate });

      const { text } = await server.request.get(`/share/news/${id}`);

      expect(
        text.includes('href="https://www.dons.example.org/hiver?a=1&amp;b=2"'),
      ).toBe(expected);
    },
  );
});

it.each([
  ['a collection', COLLECTION],
  ['a pinned item', { pinnedUntil: '2999-01-31' }],
])(
  'lists among the latest news %s that 50 items have followed',
  async (_, fields) => {
    const { id } = await publishNews(fields);
    for (let index = 1; index <= 51; index += 1) {
      await createNewsItem(server, {
        publishedAt: new Date(Date.now() + index),
      });
    }

    const { body } = await server.request.get('/news?scope=latest');

    expect(body.items.map((item) => item.id).indexOf(id)).toBe(50);
  },
);

describe('a recording', () => {
  it('is published with its item', async () => {
    const { id: mediaId } = await createRecording(server);

    expect((await publishNews({ mediaId })).recording).toMatchObject({
      mediaType: 'audio',
      durationSec: 2,
    });
  });

  it('is not deleted as unused media', async () => {
    const { recording } = await publishNews({
      mediaId: (await createRecording(server)).id,
    });

    await server.runJobs();

    await server.request.get(recording.mediaUrl).expect(200);
  });

  it('cannot be an image', async () => {
    const { body } = await saveNews({
      mediaId: (await createMediaRow(server, 'image')).id,
    });

    expect(Object.keys(body.fields)).toEqual(['mediaId']);
  });
});
