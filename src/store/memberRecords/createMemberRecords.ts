import { createStore, type StoreApi } from 'zustand';
import {
  getNextChangeTime,
  isLaterChange,
  shouldApplyRemoteChange,
  VISITOR_ID,
  type MemberRecord,
  type RecordChange,
  type RecordKind,
  type RecordValues,
} from '../../domain/records/memberRecord';
import type { StoreContext } from '../createPersistedStore';
import {
  selectCollection,
  selectOwnerRecords,
  updateCollections,
  type RecordCollection,
  type RecordCollections,
} from './recordCollections';
import { createRecordShards } from './recordShards';
import { createSyncCursorStore } from './syncCursorStore';

interface MemberRecordsState {
  ownerId: string;
  collections: RecordCollections;
}

/** The records that a member's devices share, such as bookmarks and playback progress. */
export interface MemberRecords {
  store: StoreApi<MemberRecordsState>;
  /** Only `writeRecord` may be called before this resolves. */
  loaded: Promise<void>;
  flush(): Promise<void>;
  /** The current owner's records of `kind`, tombstones included. */
  getCollection<Kind extends RecordKind>(kind: Kind): RecordCollection<Kind>;
  /** Writes for the current owner. A `value` of null deletes the record. */
  writeRecord<Kind extends RecordKind>(
    kind: Kind,
    key: string,
    value: RecordValues[Kind] | null,
  ): void;
  onWrite(listener: (kind: RecordKind) => void): void;
  /** Selects whose records are read and written. The visitor's records move to a member. */
  setOwner(ownerId: string): void;
  /** After a sign-out, the visitor keeps the notification preferences. */
  removeOwner(ownerId: string): Promise<void>;
  copyRecords(fromOwnerId: string, toOwnerId: string): Promise<void>;
  listUnsynced(ownerId: string): MemberRecord[];
  /** Skips a record that has changed since `listUnsynced` returned it. */
  markSynced(records: MemberRecord[]): void;
  getCursor(ownerId: string): number;
  getScope(ownerId: string): string | undefined;
  /** Marks every record as unsynced and rewinds the cursor. */
  restartSync(ownerId: string, scope: string): Promise<void>;
  applyRemoteChanges(
    ownerId: string,
    changes: RecordChange[],
    cursor: number,
  ): Promise<void>;
}

export function createMemberRecords(context: StoreContext): MemberRecords {
  let isLoaded = false;
  let hasUnreadableShard = false;
  const writeListeners: ((kind: RecordKind) => void)[] = [];
  const store = createStore<MemberRecordsState>(() => ({
    ownerId: VISITOR_ID,
    collections: {},
  }));
  const cursorStore = createSyncCursorStore(context);
  const shards = createRecordShards({
    ...context,
    onReadError: (error) => {
      hasUnreadableShard = true;
      context.onReadError(error);
    },
  });

  async function loadRecords(): Promise<void> {
    const [records] = await Promise.all([shards.loaded, cursorStore.loaded]);
    // A sync from cursor 0 restores the records of an unreadable shard.
    if (hasUnreadableShard) cursorStore.setState({ cursors: {} });
    isLoaded = true;
    store.setState({ collections: updateCollections({}, records, []) });
  }

  const loaded = loadRecords();
  context.trackLoading(loaded);

  function updateRecords(
    saved: MemberRecord[],
    removed: MemberRecord[] = [],
  ): void {
    if (saved.length + removed.length === 0) return;
    shards.updateRecords(saved, removed);
    store.setState(({ collections }) => ({
      collections: updateCollections(collections, saved, removed),
    }));
  }

  function findRecord(
    ownerId: string,
    { kind, key }: Pick<RecordChange, 'kind' | 'key'>,
  ): MemberRecord | undefined {
    return selectCollection(store.getState().collections, ownerId, kind)[key];
  }

  function listRecords(ownerId: string): MemberRecord[] {
    return selectOwnerRecords(store.getState().collections, ownerId);
  }

  function getCursor(ownerId: string): number {
    return cursorStore.getState().cursors[ownerId] ?? 0;
  }

  function setCursor(ownerId: string, cursor: number): void {
    if (cursor === getCursor(ownerId)) return;
    const cursors = { ...cursorStore.getState().cursors, [ownerId]: cursor };
    if (cursor === 0) delete cursors[ownerId];
    cursorStore.setState({ cursors });
  }

  function resetCursor(ownerId: string, scope?: string): Promise<void> {
    const { [ownerId]: _, ...scopes } = cursorStore.getState().scopes;
    setCursor(ownerId, 0);
    cursorStore.setState({
      scopes: scope ? { ...scopes, [ownerId]: scope } : scopes,
    });
    return cursorStore.flush();
  }

  /** The copies of `records` that would replace an older record of `ownerId`. */
  function toLaterCopies(
    records: MemberRecord[],
    ownerId: string,
  ): MemberRecord[] {
    return records
      .filter((record) => isLaterChange(record, findRecord(ownerId, record)))
      .map((record) => ({ ...record, ownerId, isSynced: false }));
  }

  /** The copies count as synced, so that they do not move to the next member's account. */
  function copyPreferencesToVisitor(records: MemberRecord[]): void {
    const preferences = records.filter(({ kind }) => kind === 'preference');
    updateRecords(
      toLaterCopies(preferences, VISITOR_ID).map((record) => ({
        ...record,
        isSynced: true,
      })),
    );
  }

  const writeRecord: MemberRecords['writeRecord'] = (kind, key, value) => {
    if (!isLoaded) {
      void loaded.then(() => writeRecord(kind, key, value));
      return;
    }
    const { ownerId } = store.getState();
    const previous = findRecord(ownerId, { kind, key });
    const changedAt = getNextChangeTime(previous, Date.now());
    updateRecords([{ ownerId, kind, key, value, changedAt, isSynced: false }]);
    writeListeners.forEach((listener) => listener(kind));
  };

  return {
    store,
    loaded,
    flush: shards.flush,
    writeRecord,
    onWrite: (listener) => void writeListeners.push(listener),
    getCursor,
    getScope: (ownerId) => cursorStore.getState().scopes[ownerId],
    async restartSync(ownerId, scope) {
      updateRecords(
        listRecords(ownerId).map((record) => ({ ...record, isSynced: false })),
      );
      // The scope is stored last: if the process dies before, the restart runs again.
      await shards.flush();
      if (store.getState().ownerId === ownerId)
        await resetCursor(ownerId, scope);
    },
    async copyRecords(fromOwnerId, toOwnerId) {
      updateRecords(toLaterCopies(listRecords(fromOwnerId), toOwnerId));
      await shards.flush();
    },
    getCollection(kind) {
      const { collections, ownerId } = store.getState();
      return selectCollection(collections, ownerId, kind);
    },
    setOwner(ownerId) {
      if (ownerId !== VISITOR_ID) {
        const visitorRecords = listRecords(VISITOR_ID);
        // A visitor never saw the account's records, so a visitor's tombstone must not delete one.
        const ownRecords = visitorRecords.filter(
          ({ value, isSynced }) => value !== null && !isSynced,
        );
        updateRecords(toLaterCopies(ownRecords, ownerId), visitorRecords);
      }
      store.setState({ ownerId });
    },
    async removeOwner(ownerId) {
      // A cursor that outlived its records would skip them at the next sign-in.
      await resetCursor(ownerId);
      const records = listRecords(ownerId);
      if (store.getState().ownerId === VISITOR_ID)
        copyPreferencesToVisitor(records);
      updateRecords([], records);
      await shards.flush();
    },
    listUnsynced: (ownerId) =>
      listRecords(ownerId).filter((record) => !record.isSynced),
    markSynced(records) {
      updateRecords(
        records
          .filter((record) => findRecord(record.ownerId, record) === record)
          .map((record) => ({ ...record, isSynced: true })),
      );
    },
    async applyRemoteChanges(ownerId, changes, cursor) {
      updateRecords(
        changes
          .filter((change) =>
            shouldApplyRemoteChange(change, findRecord(ownerId, change)),
          )
          .map((change) => ({ ...change, ownerId, isSynced: true })),
      );
      // The cursor is stored last: if the process dies before, the same changes are fetched again.
      await shards.flush();
      if (store.getState().ownerId === ownerId) setCursor(ownerId, cursor);
    },
  };
}
