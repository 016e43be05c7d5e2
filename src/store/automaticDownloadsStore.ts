import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

interface AutomaticDownloadsState {
  /** The downloads that the user cancelled or removed, which the app must not request again. */
  declinedIds: string[];
}

export type AutomaticDownloadsStore = PersistedStore<AutomaticDownloadsState>;

export function createAutomaticDownloadsStore(
  context: StoreContext,
): AutomaticDownloadsStore {
  return createPersistedStore<AutomaticDownloadsState>(context, {
    name: 'automaticDownloads',
    version: 1,
    initialState: { declinedIds: [] },
  });
}
