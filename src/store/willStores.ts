import type { Envelope } from '../domain/will/envelope';
import { EMPTY_RECORD, type WillRecord } from '../domain/will/willRecord';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

type MemberStore<Value> = PersistedStore<{
  byUserId: Record<string, Value | undefined>;
}>;

export type WillStore = MemberStore<WillRecord>;

/** Unsaved edits, which a crash would otherwise lose. They never leave the device. */
export type WillAutosaveStore = MemberStore<Envelope>;

export function createWillStores(context: StoreContext): {
  store: WillStore;
  autosaveStore: WillAutosaveStore;
} {
  const format = { version: 1, initialState: { byUserId: {} } };
  return {
    store: createPersistedStore(context, { name: 'will', ...format }),
    autosaveStore: createPersistedStore(context, {
      name: 'willAutosave',
      ...format,
    }),
  };
}

/** Resolves once the value is stored. `undefined` removes the member's entry. */
export function setMemberValue<Value>(
  store: MemberStore<Value>,
  userId: string,
  value: Value | undefined,
): Promise<void> {
  const { [userId]: previous, ...others } = store.getState().byUserId;
  if (value !== previous) {
    store.setState({
      byUserId: value ? { ...others, [userId]: value } : others,
    });
  }
  return store.flush();
}

export function getWillRecord(store: WillStore, userId: string): WillRecord {
  return store.getState().byUserId[userId] ?? EMPTY_RECORD;
}

export function updateWillRecord(
  store: WillStore,
  userId: string,
  update: (record: WillRecord) => WillRecord,
): Promise<void> {
  return setMemberValue(store, userId, update(getWillRecord(store, userId)));
}
