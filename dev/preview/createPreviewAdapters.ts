import type { PlatformAdapters } from '../../src/platform/PlatformAdapters';
import { createSimulatedAdapters } from '../device/createSimulatedAdapters';
import type { SimulatedDevice } from '../device/createSimulatedDevice';
import { createBrowserStorage } from './createBrowserStorage';

export function createPreviewAdapters(
  device: SimulatedDevice,
): PlatformAdapters {
  return {
    ...createSimulatedAdapters(device),
    errorReporter: { report: (error) => console.error(error) },
    secureStorage: createBrowserStorage('keychain'),
    storage: createBrowserStorage('storage'),
  };
}
