import {
  MOBILE_DATA_POLICIES,
  type MobileDataPolicy,
} from '../domain/downloads/downloadState';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

interface DownloadSettings {
  mobileDataPolicy: MobileDataPolicy;
}

export type DownloadSettingsStore = PersistedStore<DownloadSettings>;

/** Version 1 had only `isWifiOnly`, and no automatic downloads. */
function migrateSettings(storedState: unknown): DownloadSettings {
  const { isWifiOnly } = storedState as { isWifiOnly: unknown };
  if (typeof isWifiOnly !== 'boolean') {
    throw new TypeError('isWifiOnly must be a boolean');
  }
  return { mobileDataPolicy: isWifiOnly ? 'never' : 'manualOnly' };
}

export function createDownloadSettingsStore(
  context: StoreContext,
): DownloadSettingsStore {
  return createPersistedStore<DownloadSettings>(context, {
    name: 'downloadSettings',
    version: 2,
    initialState: { mobileDataPolicy: 'manualOnly' },
    migrate: migrateSettings,
    validators: {
      mobileDataPolicy: (policy) => MOBILE_DATA_POLICIES.includes(policy),
    },
  });
}
