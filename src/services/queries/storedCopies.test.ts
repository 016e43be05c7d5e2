import { createMemoryStorage } from '../../../dev/memory/createMemoryStorage';
import { createNewsItem } from '../../../dev/testing/factories/news';
import { launchServices } from '../../../dev/testing/launchServices';
import {
  NEWS_STORAGE_KEY,
  serializeNewsQuery,
} from '../../../dev/testing/storedNews';
import { createGuideQuery } from './guideQueries';
import { createStoredQuery } from './createStoredQuery';
import { createLatestNewsQuery } from './newsQueries';

const storedItem = createNewsItem({ title: 'Stored' });
const serverItem = createNewsItem({ title: 'Fetched' });

/** Reads a query at a new launch. Without `handlers`, the server is unreachable. */
async function readQuery(storage, createQuery, handlers = {}) {
  const { services } = await launchServices({
    adapters: { storage },
    handlers,
  });
  return services.queryClient.fetchQuery(createQuery(services.api));
}

function createTermsQuery(options = {}) {
  return (api) =>
    createStoredQuery({
      key: ['terms'],
      request: () => api.getVersioned('/glossary'),
      select: ({ items }) => items,
      ...options,
    });
}

function storeTerms(storage, items, options) {
  return readQuery(storage, createTermsQuery(options), {
    'GET /glossary': { items },
  });
}

it('reads a copy that 1.0.0 stored', async () => {
  const storage = createMemoryStorage({
    [NEWS_STORAGE_KEY]: serializeNewsQuery([storedItem]),
  });

  expect(await readQuery(storage, createLatestNewsQuery)).toEqual([storedItem]);
});

it('migrates a copy of an earlier format without a network', async () => {
  const storage = createMemoryStorage();
  const addFirst = (terms) => [...terms, 'first'];
  const addSecond = (terms) => [...terms, 'second'];
  await storeTerms(storage, ['stored'], { migrations: [addFirst] });

  const query = createTermsQuery({ migrations: [addFirst, addSecond] });

  expect(await readQuery(storage, query)).toEqual(['stored', 'second']);
});

it.each([
  ['is truncated', '{"buster":"1","sta'],
  ['is null', 'null'],
  ['has no state', serializeNewsQuery([storedItem], { state: null })],
  ['has a newer format', serializeNewsQuery([storedItem], { buster: '99' })],
  ['holds an object for a list', serializeNewsQuery({ pages: [] })],
  ['lacks a chunk', 'chunks:["chunk:missing"]'],
])('fetches again a copy that %s', async (_, text) => {
  const storage = createMemoryStorage({ [NEWS_STORAGE_KEY]: text });

  const items = await readQuery(storage, createLatestNewsQuery, {
    'GET /news': { items: [serverItem] },
  });

  expect(items).toEqual([serverItem]);
});

it('does not delete a copy that the storage failed to read', async () => {
  const text = serializeNewsQuery([storedItem]);
  const storage = createMemoryStorage({ [NEWS_STORAGE_KEY]: text });
  const getItem = () => Promise.reject(new Error('Storage is locked'));

  await expect(
    readQuery({ ...storage, getItem }, createLatestNewsQuery),
  ).rejects.toThrow();

  expect(await storage.getItem(NEWS_STORAGE_KEY)).toBe(text);
});

it('deletes at launch the query backups of 1.0.0', async () => {
  const backupKey = `backup:${NEWS_STORAGE_KEY}:1`;
  const storage = createMemoryStorage({ [backupKey]: 'text' });
  const { services } = await launchServices({ adapters: { storage } });
  jest.useFakeTimers();

  const stop = services.lifecycle.start();
  await jest.advanceTimersByTimeAsync(0);
  stop();

  expect(await storage.getItem(backupKey)).toBeNull();
});

describe('a value that the app does not know', () => {
  it('gives a news item the general category', async () => {
    const storage = createMemoryStorage({
      [NEWS_STORAGE_KEY]: serializeNewsQuery([
        { ...storedItem, category: 'sport' },
      ]),
    });

    expect(await readQuery(storage, createLatestNewsQuery)).toEqual([
      storedItem,
    ]);
  });

  it('hides only the guide item of that type', async () => {
    const items = ['reminder', 'game'].map((type) => ({
      type,
      topic: 'prayer',
    }));

    const shownItems = await readQuery(
      createMemoryStorage(),
      createGuideQuery,
      { 'GET /guide': { items } },
    );

    expect(shownItems.map(({ type }) => type)).toEqual(['reminder']);
  });

  it('stays in the copy, for a later version of the app', async () => {
    const storage = createMemoryStorage();

    await storeTerms(storage, ['unknown'], { normalize: () => [] });

    expect(await readQuery(storage, createTermsQuery())).toEqual(['unknown']);
  });
});

describe('a response above the 2 MB of a storage entry', () => {
  const largeItems = ['a' + '𝄞'.repeat(1_500_000)];

  it('is readable offline', async () => {
    const storage = createMemoryStorage();

    await storeTerms(storage, largeItems);

    expect(await readQuery(storage, createTermsQuery())).toEqual(largeItems);
  });

  it('leaves nothing behind once removed', async () => {
    const storage = createMemoryStorage();
    await storeTerms(storage, largeItems);
    const { services } = await launchServices({ adapters: { storage } });

    await services.content.remove('terms');

    expect(
      (await storage.getAllKeys()).filter((key) => key.includes('terms')),
    ).toEqual([]);
  });
});
