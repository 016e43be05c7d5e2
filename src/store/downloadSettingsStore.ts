import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

interface DownloadSettings {
  isWifiOnly: boolean;
}

export type DownloadSettingsStore = PersistedStore<DownloadSettings>;

export function createDownloadSettingsStore(
  context: StoreContext,
): DownloadSettingsStore {
  return createPersistedStore<DownloadSettings>(context, {
    name: 'downloadSettings',
    version: 1,
    initialState: { isWifiOnly: false },
  });
}
