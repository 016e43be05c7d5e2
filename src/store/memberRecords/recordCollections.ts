import type {
  MemberRecord,
  RecordKind,
} from '../../domain/records/memberRecord';

/** One owner's records of one kind, by key. */
export type RecordCollection<Kind extends RecordKind = RecordKind> = Readonly<
  Record<string, MemberRecord<Kind>>
>;

export type RecordCollections = Readonly<Record<string, RecordCollection>>;

const EMPTY_COLLECTION: RecordCollection = {};

function getCollectionId(ownerId: string, kind: RecordKind): string {
  return `${ownerId}/${kind}`;
}

export function selectCollection<Kind extends RecordKind>(
  collections: RecordCollections,
  ownerId: string,
  kind: Kind,
): RecordCollection<Kind> {
  const collection = collections[getCollectionId(ownerId, kind)];
  return (collection ?? EMPTY_COLLECTION) as RecordCollection<Kind>;
}

export function selectOwnerRecords(
  collections: RecordCollections,
  ownerId: string,
): MemberRecord[] {
  return Object.entries(collections)
    .filter(([collectionId]) => collectionId.startsWith(`${ownerId}/`))
    .flatMap(([, collection]) => Object.values(collection));
}

/** Copies only the collections that change, so that hooks on the others do not render again. */
export function updateCollections(
  collections: RecordCollections,
  saved: MemberRecord[],
  removed: MemberRecord[],
): RecordCollections {
  const drafts: Record<string, Record<string, MemberRecord>> = {};
  function getDraft(record: MemberRecord): Record<string, MemberRecord> {
    const id = getCollectionId(record.ownerId, record.kind);
    return (drafts[id] ??= { ...collections[id] });
  }
  for (const record of removed) delete getDraft(record)[record.key];
  for (const record of saved) getDraft(record)[record.key] = record;
  return { ...collections, ...drafts };
}
