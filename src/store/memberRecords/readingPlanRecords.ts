import uuid from 'react-native-uuid';
import type { PageRead, ReadingPlan } from '../../domain/quran/readingPlan';
import type { IsoDate } from '../../domain/time/isoDate';
import type { MemberRecords } from './createMemberRecords';
import type { RecordCollection } from './recordCollections';

export const READING_PLAN_KEY = 'current';

export function getReadingPlan(records: MemberRecords): ReadingPlan | null {
  return records.getCollection('readingPlan')[READING_PLAN_KEY]?.value ?? null;
}

export function listPagesRead(
  collection: RecordCollection<'pageRead'>,
): PageRead[] {
  return Object.values(collection).flatMap(({ value }) => value ?? []);
}

/** A plan without an id is a new one: the pages read for the previous plan stop counting. */
export function saveReadingPlan(
  records: MemberRecords,
  { id = uuid.v4(), ...plan }: Omit<ReadingPlan, 'id'> & { id?: string },
): void {
  records.writeRecord('readingPlan', READING_PLAN_KEY, { id, ...plan });
}

export function deleteReadingPlan(records: MemberRecords): void {
  records.writeRecord('readingPlan', READING_PLAN_KEY, null);
}

/** Each page is its own record, so that a device that is behind cannot move the plan back. */
export function savePageRead(
  records: MemberRecords,
  page: number,
  date: IsoDate,
): void {
  const plan = getReadingPlan(records);
  if (!plan) return;
  records.writeRecord('pageRead', String(page), {
    planId: plan.id,
    page,
    date,
  });
}
