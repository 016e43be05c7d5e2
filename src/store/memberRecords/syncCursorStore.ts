import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from '../createPersistedStore';

interface SyncCursorState {
  /** By user id. */
  cursors: Record<string, number>;
  /** By user id, the server's epoch and the record kinds for which the cursor holds. */
  scopes: Record<string, string>;
}

export function createSyncCursorStore(
  context: StoreContext,
): PersistedStore<SyncCursorState> {
  return createPersistedStore<SyncCursorState>(context, {
    name: 'syncCursors',
    version: 2,
    initialState: { cursors: {}, scopes: {} },
    migrate: (state) => ({
      ...(state as Pick<SyncCursorState, 'cursors'>),
      scopes: {},
    }),
    validators: {
      cursors: (cursors) => Object.values(cursors).every(Number.isInteger),
    },
  });
}
