import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';
import { createSimulatedAdapters } from '../device/createSimulatedAdapters';
import type { SimulatedDevice } from '../device/createSimulatedDevice';
import { createBrowserStorage } from './createBrowserStorage';
import { BrowserPager } from './BrowserPager';

export function createPreviewAdapters(
  device: SimulatedDevice,
): PlatformAdapters {
  return {
    ...createSimulatedAdapters(device),
    errorReporter: { report: (error) => console.error(error) },
    Pager: BrowserPager,
    secureStorage: createBrowserStorage('keychain'),
    storage: createBrowserStorage('storage'),
  };
}
