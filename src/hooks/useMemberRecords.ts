import { useStore } from 'zustand';
import type { MemberRecord, RecordKind } from '../domain/records/memberRecord';
import type { RecordCollection } from '../store/memberRecords/recordCollections';
import { useServices } from './useServices';

/** The current user's records of `kind`, tombstones included. */
export function useRecordCollection<Kind extends RecordKind>(
  kind: Kind,
): RecordCollection<Kind> {
  const { memberRecords } = useServices();
  return useStore(memberRecords.store, () => memberRecords.getCollection(kind));
}

/** Renders again only when this one record changes. */
export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  key: string,
): MemberRecord<Kind> | undefined {
  const { memberRecords } = useServices();
  return useStore(
    memberRecords.store,
    () => memberRecords.getCollection(kind)[key],
  );
}
