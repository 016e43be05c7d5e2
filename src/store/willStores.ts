import { hasFields } from '../domain/storage/hasFields';
import type { Envelope } from '../domain/will/envelope';
import {
  EMPTY_RECORD,
  type ServerVersion,
  type WillRecord,
} from '../domain/will/willRecord';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

interface MemberValues<Value> {
  byUserId: Record<string, Value | undefined>;
}

type MemberStore<Value> = PersistedStore<MemberValues<Value>>;

export type WillStore = MemberStore<WillRecord>;

/** Unsaved edits, which a crash would otherwise lose. They never leave the device. */
export type WillAutosaveStore = MemberStore<Envelope>;

interface RecordVersion1 extends Omit<WillRecord, 'base' | 'conflict'> {
  baseRevision: number;
  conflict: Omit<ServerVersion, 'previousChangeIds'> | null;
}

/** Version 1 kept no base under an unsent change, and let a stray tap confirm the code. */
function migrateRecord({
  baseRevision,
  conflict,
  ...record
}: RecordVersion1): WillRecord {
  const base = record.isUnsent ? EMPTY_RECORD.local : record.local;
  return {
    ...record,
    base: { ...base, revision: baseRevision, previousChangeIds: [] },
    conflict: conflict && { ...conflict, previousChangeIds: [] },
    isCodePending: record.local.envelope !== null,
  };
}

function isValidRecord(record: WillRecord | undefined): boolean {
  return (
    hasFields(record, {
      local: 'object',
      isUnsent: 'boolean',
      sentChangeIds: 'array',
    }) &&
    hasFields(record?.base, { revision: 'number', previousChangeIds: 'array' })
  );
}

function isValidEnvelope(envelope: Envelope | undefined): boolean {
  return hasFields(envelope, {
    keyId: 'string',
    nonce: 'string',
    ciphertext: 'string',
  });
}

export function createWillStore(context: StoreContext): WillStore {
  return createPersistedStore<MemberValues<WillRecord>>(context, {
    name: 'will',
    version: 2,
    initialState: { byUserId: {} },
    migrate(state) {
      const { byUserId } = state as {
        byUserId: Record<string, RecordVersion1>;
      };
      const entries = Object.entries(byUserId).map(
        ([userId, record]) => [userId, migrateRecord(record)] as const,
      );
      return { byUserId: Object.fromEntries(entries) };
    },
    validators: {
      byUserId: (records) => Object.values(records).every(isValidRecord),
    },
  });
}

export function createWillAutosaveStore(
  context: StoreContext,
): WillAutosaveStore {
  return createPersistedStore<MemberValues<Envelope>>(context, {
    name: 'willAutosave',
    version: 1,
    initialState: { byUserId: {} },
    validators: {
      byUserId: (edits) => Object.values(edits).every(isValidEnvelope),
    },
  });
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
