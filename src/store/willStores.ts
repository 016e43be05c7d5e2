import { hasFields } from '../domain/storage/hasFields';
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

function createMemberStore<Value>(
  context: StoreContext,
  name: string,
  isValidValue: (value: Value | undefined) => boolean,
): MemberStore<Value> {
  return createPersistedStore(context, {
    name,
    version: 1,
    initialState: { byUserId: {} as Record<string, Value | undefined> },
    validators: {
      byUserId: (values) => Object.values(values).every(isValidValue),
    },
  });
}

function isValidRecord(record: WillRecord | undefined): boolean {
  return hasFields(record, {
    local: 'object',
    baseRevision: 'number',
    isUnsent: 'boolean',
    sentChangeIds: 'array',
  });
}

function isValidEnvelope(envelope: Envelope | undefined): boolean {
  return hasFields(envelope, {
    keyId: 'string',
    nonce: 'string',
    ciphertext: 'string',
  });
}

export function createWillStores(context: StoreContext): {
  store: WillStore;
  autosaveStore: WillAutosaveStore;
} {
  return {
    store: createMemberStore(context, 'will', isValidRecord),
    autosaveStore: createMemberStore(context, 'willAutosave', isValidEnvelope),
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
