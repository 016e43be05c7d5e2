import { getTypeName } from '../domain/storage/hasFields';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

/** The values of unfinished forms, by form name. */
export type Drafts = Record<string, object | undefined>;

/** It outlasts the process, which the system may end while a form is open. */
export type DraftStore = PersistedStore<{
  byOwnerId: Record<string, Drafts | undefined>;
}>;

export function createDraftStore(context: StoreContext): DraftStore {
  return createPersistedStore(context, {
    name: 'drafts',
    version: 1,
    initialState: { byOwnerId: {} as Record<string, Drafts | undefined> },
    validators: {
      byOwnerId: (owners) =>
        Object.values(owners).every(
          (drafts) => getTypeName(drafts) === 'object',
        ),
    },
  });
}

export function getDrafts(store: DraftStore, ownerId: string): Drafts {
  return store.getState().byOwnerId[ownerId] ?? {};
}

export function setDrafts(
  store: DraftStore,
  ownerId: string,
  drafts: Drafts,
): void {
  const { [ownerId]: previous, ...others } = store.getState().byOwnerId;
  if (Object.values(drafts).some(Boolean))
    store.setState({ byOwnerId: { ...others, [ownerId]: drafts } });
  else if (previous) store.setState({ byOwnerId: others });
}
