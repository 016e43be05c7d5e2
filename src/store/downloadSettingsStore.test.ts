import { createMemoryStorage } from '../../dev/memory/createMemoryStorage';
import { launchServices } from '../../dev/testing/launchServices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  [true, 'never'],
  [false, 'manualOnly'],
])('migrates isWifiOnly = %s to "%s"', async (isWifiOnly, mobileDataPolicy) => {
  const storage = createMemoryStorage();
  await storage.setItem(
    'store:downloadSettings',
    JSON.stringify({ version: 1, state: { isWifiOnly } }),
  );

  const { services } = await launchServices({ adapters: { storage } });

  expect(services.downloads.settingsStore.getState()).toEqual({
    mobileDataPolicy,
  });
});
