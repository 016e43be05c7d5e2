import { act, screen } from '@testing-library/react-native';
import { createMemoryFileSystem } from '../dev/memory/createMemoryFileSystem';
import { createMemoryStorage } from '../dev/memory/createMemoryStorage';
import {
  createNewsHandler,
  createNewsItem,
} from '../dev/testing/factories/news';
import { flushPromises, launchServices } from '../dev/testing/launchServices';
import { renderApp } from '../dev/testing/renderApp';
import {
  NEWS_STORAGE_KEY,
  serializeNewsQuery,
} from '../dev/testing/storedNews';
import { DEFAULT_PRAYER_SETTINGS } from './domain/prayer/prayerSettings';
import { t } from './i18n';
import { listBackupKeys } from './store/backups';

/** For each persisted store, a state of the current version that the app cannot use. */
const INVALID_STATES = {
  accountStatus: { missingUserIds: {}, deletionTimes: { token: 'now' } },
  automaticDownloads: { declinedIds: null },
  checklists: { checkedKeys: { 'travel:MA': 1 } },
  device: { id: 'id', pushCursor: 'last' },
  drafts: { byOwnerId: { id: null } },
  downloadSettings: { isWifiOnly: 'yes' },
  followedSeries: { knownEpisodeIds: { id: null } },
  recitation: { verseRepeatCount: 'often' },
  invocations: { countsByOccasion: { id: {} } },
  procedureSettings: { countryCode: 33 },
  'memberRecords:0': { records: { key: null } },
  openings: { unsentOpenings: [null] },
  outbox: { items: [null] },
  playbackRates: { speech: null, recitation: 1 },
  playerQueue: { tracks: [{}], currentIndex: 0 },
  prayerSettings: { ...DEFAULT_PRAYER_SETTINGS, place: {} },
  quranReader: {
    lastPosition: {},
  },
  session: {
    user: { id: 'id' },
    isExpired: false,
    isDeviceLinked: false,
    pendingRemovals: {},
  },
  syncCursors: { cursors: { id: 'last' } },
  will: { byUserId: { id: {} } },
  willAutosave: { byUserId: { id: null } },
};

const DAMAGE_CASES = [
  ['truncated', () => '{"version":1,"sta'],
  ['of a newer format', (state) => JSON.stringify({ version: 99, state })],
  ['of another shape', (state) => JSON.stringify({ version: 1, state })],
] as const;

beforeEach(() => jest.useFakeTimers());

it('has an invalid state for every persisted store', async () => {
  const storage = createMemoryStorage();
  const getItem = jest.spyOn(storage, 'getItem');

  await launchServices({ adapters: { storage } });

  const storeNames = getItem.mock.calls
    .filter(([key]) => key.startsWith('store:'))
    .map(([key]) => key.replace('store:', '').replace(/:\d+$/, ':0'));
  expect(new Set(storeNames)).toEqual(new Set(Object.keys(INVALID_STATES)));
});

describe.each(DAMAGE_CASES)('stored data that is %s', (_, serializeState) => {
  const entries = Object.entries(INVALID_STATES).map(([name, state]) => [
    `store:${name}`,
    serializeState(state),
  ]);

  it.each(entries)('is backed up from %s', async (key, text) => {
    const storage = createMemoryStorage({ [key]: text });

    await launchServices({ adapters: { storage } });

    const [backupKey] = await listBackupKeys(storage, `${key}:`);
    expect(await storage.getItem(backupKey)).toBe(text);
  });

  it('does not stop Home from showing', async () => {
    const storage = createMemoryStorage(Object.fromEntries(entries));

    await renderApp({ adapters: { storage } });

    expect(screen.getByText(t('home.invitation.title'))).toBeOnTheScreen();
  });
});

it.each([
  ['truncated', '{"buster":"1","sta'],
  ['of a newer format', serializeNewsQuery([], { buster: '99' })],
  ['of another shape', serializeNewsQuery([null])],
])('fetches again a stored query that is %s', async (_, text) => {
  const item = createNewsItem();

  await renderApp({
    adapters: {
      storage: createMemoryStorage({ [NEWS_STORAGE_KEY]: text }),
    },
    handlers: { 'GET /news': createNewsHandler([item]) },
  });
  await act(flushPromises);

  expect(await screen.findByText(item.title)).toBeOnTheScreen();
});

it('shows Home when a loading step rejects', async () => {
  await renderApp({
    arrange: ({ services }) =>
      services.storeContext.trackLoading(Promise.reject(new Error('Failed'))),
  });

  expect(screen.getByText(t('home.invitation.title'))).toBeOnTheScreen();
});

it('shows Home before the downloaded files are listed', async () => {
  const fileSystem = createMemoryFileSystem();
  fileSystem.listFiles = () => new Promise(() => {});

  await renderApp({ adapters: { fileSystem } });

  expect(screen.getByText(t('home.invitation.title'))).toBeOnTheScreen();
});
