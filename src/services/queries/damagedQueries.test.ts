import { createMemoryStorage } from '../../../dev/memory/createMemoryStorage';
import {
  createNewsHandler,
  createNewsItem,
} from '../../../dev/testing/factories/news';
import {
  flushPromises,
  launchServices,
} from '../../../dev/testing/launchServices';
import { signInMember } from '../../../dev/testing/members';
import {
  NEWS_STORAGE_KEY,
  serializeNewsQuery,
} from '../../../dev/testing/storedNews';
import { listBackupKeys } from '../../store/backups';
import { OFFLINE_KEY } from './createQueryClient';
import { createLatestNewsQuery } from './newsQueries';
import { removeStoredQueries } from './storedQueries';

const storedItem = createNewsItem({ title: 'Stored' });
const serverItem = createNewsItem({ title: 'Fetched' });

async function fetchNews(storage) {
  const { services } = await launchServices({
    adapters: { storage },
    handlers: { 'GET /news': createNewsHandler([serverItem]) },
  });
  const items = await services.queryClient.fetchQuery(
    createLatestNewsQuery(services.api),
  );
  await flushPromises();
  return items;
}

async function readBackups(storage) {
  const keys = await listBackupKeys(storage, 'query-');
  return Promise.all(keys.map(storage.getItem));
}

beforeEach(() => jest.useFakeTimers());

it('reads a valid stored query', async () => {
  const storage = createMemoryStorage({
    [NEWS_STORAGE_KEY]: serializeNewsQuery([storedItem]),
  });

  expect(await fetchNews(storage)).toEqual([storedItem]);
});

describe.each([
  ['is truncated', '{"buster":"1","sta'],
  ['is null', 'null'],
  ['has no state', serializeNewsQuery([storedItem], { state: null })],
  ['has a newer format', serializeNewsQuery([storedItem], { buster: '99' })],
  ['holds an object for a list', serializeNewsQuery({ pages: [] })],
  ['holds a null item', serializeNewsQuery([storedItem, null])],
  ['lacks a field', serializeNewsQuery([{ ...storedItem, body: undefined }])],
  [
    'holds an unknown category',
    serializeNewsQuery([{ ...storedItem, category: 'sport' }]),
  ],
])('a stored query that %s', (_, text) => {
  it('is fetched again', async () => {
    const storage = createMemoryStorage({ [NEWS_STORAGE_KEY]: text });

    expect(await fetchNews(storage)).toEqual([serverItem]);
  });

  it('is backed up', async () => {
    const storage = createMemoryStorage({ [NEWS_STORAGE_KEY]: text });

    await fetchNews(storage);

    expect(await readBackups(storage)).toEqual([text]);
  });
});

it('keeps only the latest backup of a query', async () => {
  const storage = createMemoryStorage({ [NEWS_STORAGE_KEY]: 'first' });
  await fetchNews(storage);
  await jest.advanceTimersByTimeAsync(1000);
  await storage.setItem(NEWS_STORAGE_KEY, 'second');

  await fetchNews(storage);

  expect(await readBackups(storage)).toEqual(['second']);
});

it('does not delete a stored query that the storage failed to read', async () => {
  const text = serializeNewsQuery([storedItem]);
  const storage = createMemoryStorage({ [NEWS_STORAGE_KEY]: text });
  const getItem = () => Promise.reject(new Error('Storage is locked'));
  const { services } = await launchServices({
    adapters: { storage: { ...storage, getItem } },
  });

  await services.queryClient.prefetchQuery(createLatestNewsQuery(services.api));

  expect(await storage.getItem(NEWS_STORAGE_KEY)).toBe(text);
});

it('removes the backup of a query together with the query', async () => {
  const storage = createMemoryStorage({
    [`backup:${NEWS_STORAGE_KEY}:1`]: 'text',
  });
  const { services } = await launchServices({ adapters: { storage } });

  await removeStoredQueries(services, 'news');

  expect(await readBackups(storage)).toEqual([]);
});

it('has a shape for each offline query that a refresh fetches', async () => {
  const app = await launchServices();
  await signInMember(app);

  await app.device.runBackgroundFetch();

  const queries = app.services.queryClient
    .getQueryCache()
    .findAll({ queryKey: [OFFLINE_KEY] });
  expect(queries).not.toEqual([]);
  expect(queries.filter(({ meta }) => !meta?.shape)).toEqual([]);
});
