import type { MemberRecord } from '../../domain/records/memberRecord';
import { hasFields } from '../../domain/storage/hasFields';
import { hashText } from '../../domain/text/hashText';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from '../createPersistedStore';

/** Part of the stored format: a record's shard is computed from it. */
const SHARD_COUNT = 32;

type Shard = PersistedStore<{ records: Record<string, MemberRecord> }>;

export interface RecordShards {
  /** Resolves to the stored records. `updateRecords` must not be called before. */
  loaded: Promise<MemberRecord[]>;
  updateRecords(saved: MemberRecord[], removed: MemberRecord[]): void;
  flush(): Promise<void>;
}

function getRecordId({ ownerId, kind, key }: MemberRecord): string {
  return `${ownerId}/${kind}/${key}`;
}

function isValidRecord(record: MemberRecord): boolean {
  return (
    hasFields(record, {
      ownerId: 'string',
      kind: 'string',
      key: 'string',
      changedAt: 'number',
    }) && typeof record.value === 'object'
  );
}

/** The owner is not hashed, so moving a visitor's record to a member is one atomic write. */
function getShardIndex({ key }: MemberRecord): number {
  return hashText(key) % SHARD_COUNT;
}

/** Spreads records over several storage entries, so that a change rewrites one small entry. */
export function createRecordShards(context: StoreContext): RecordShards {
  const shards = Array.from({ length: SHARD_COUNT }, (_, index): Shard =>
    createPersistedStore(context, {
      name: `memberRecords:${index}`,
      version: 1,
      initialState: { records: {} as Record<string, MemberRecord> },
      validators: {
        records: (records) => Object.values(records).every(isValidRecord),
      },
    }),
  );

  async function loadRecords(): Promise<MemberRecord[]> {
    await Promise.all(shards.map((shard) => shard.loaded));
    return shards.flatMap((shard) => Object.values(shard.getState().records));
  }

  function updateRecords(saved: MemberRecord[], removed: MemberRecord[]): void {
    const drafts = new Map<number, Record<string, MemberRecord>>();
    function getDraft(record: MemberRecord): Record<string, MemberRecord> {
      const index = getShardIndex(record);
      const draft = drafts.get(index) ?? {
        ...shards[index]?.getState().records,
      };
      drafts.set(index, draft);
      return draft;
    }
    for (const record of removed) delete getDraft(record)[getRecordId(record)];
    for (const record of saved) getDraft(record)[getRecordId(record)] = record;
    drafts.forEach((records, index) => shards[index]?.setState({ records }));
  }

  async function flush(): Promise<void> {
    await Promise.all(shards.map((shard) => shard.flush()));
  }

  return { loaded: loadRecords(), updateRecords, flush };
}
