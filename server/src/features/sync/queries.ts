import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { getOnlyRow, type Database } from '../../db/database.js';
import { databaseEpoch } from '../../db/epoch.js';
import { ApiError, createUnauthenticatedError } from '../../http/errors.js';
import { users } from '../auth/tables.js';
import {
  MAX_BATCH_SIZE,
  type memberRecordSchema,
  type changePageSchema,
  type changeQuerySchema,
} from './schemas.js';
import { memberRecords, syncCounters, type RecordKind } from './tables.js';

export const MAX_RECORD_COUNT = 50_000;

export interface RecordChange {
  key: string;
  value: object | null;
  changedAt: number;
}

/**
 * Returns the last of `count` new sequence numbers. The counter's row stays locked until the
 * commit, so a member's writes become visible in sequence order and a cursor skips none.
 */
async function reserveSequenceNumbers(
  transaction: Database,
  userId: string,
  count: number,
): Promise<number> {
  const rows = await transaction
    .insert(syncCounters)
    .values({ userId, lastSequenceNumber: count })
    .onConflictDoUpdate({
      target: syncCounters.userId,
      set: {
        lastSequenceNumber: sql`${syncCounters.lastSequenceNumber} + ${count}`,
      },
    })
    .returning();
  return getOnlyRow(rows).lastSequenceNumber;
}

async function checkRecordCount(
  transaction: Database,
  userId: string,
): Promise<void> {
  const isOwned = eq(memberRecords.userId, userId);
  if ((await transaction.$count(memberRecords, isOwned)) > MAX_RECORD_COUNT) {
    throw new ApiError(
      409,
      'too_many_records',
      'Votre compte ne peut pas garder davantage de données.',
    );
  }
}

/**
 * Keeps the latest change to each record, with client times clamped to the server's.
 * A record whose change loses is renumbered too, so that the sender receives the winner.
 */
export async function saveChanges(
  transaction: Database,
  userId: string,
  kind: RecordKind,
  changes: RecordChange[],
): Promise<void> {
  const latestByKey = new Map(
    changes
      .toSorted((first, second) => first.changedAt - second.changedAt)
      .map((change) => [change.key, change]),
  );
  if (latestByKey.size === 0) return;

  const lastNumber = await reserveSequenceNumbers(
    transaction,
    userId,
    latestByKey.size,
  );
  const now = Date.now();
  const rows = [...latestByKey.values()].map((change, index) => ({
    userId,
    kind,
    key: change.key,
    value: change.value,
    changedAt: new Date(Math.min(change.changedAt, now)),
    sequenceNumber: lastNumber - latestByKey.size + 1 + index,
  }));
  await transaction
    .insert(memberRecords)
    .values(rows)
    .onConflictDoUpdate({
      target: [memberRecords.userId, memberRecords.kind, memberRecords.key],
      set: {
        value: sql`case when excluded.changed_at >= ${memberRecords.changedAt} then excluded.value else ${memberRecords.value} end`,
        changedAt: sql`greatest(excluded.changed_at, ${memberRecords.changedAt})`,
        sequenceNumber: sql`excluded.sequence_number`,
      },
    });
  // A member has at most as many records as sequence numbers.
  if (lastNumber > MAX_RECORD_COUNT)
    await checkRecordCount(transaction, userId);
}

export async function listChanges(
  db: Database,
  userId: string,
  query: z.output<typeof changeQuerySchema>,
): Promise<z.input<typeof changePageSchema>> {
  const [state] = await db
    .select({
      epoch: databaseEpoch,
      lastNumber: syncCounters.lastSequenceNumber,
    })
    .from(users)
    .leftJoin(syncCounters, eq(syncCounters.userId, users.id))
    .where(eq(users.id, userId));
  if (!state) throw createUnauthenticatedError();
  // A cursor past the counter predates a restore, and comes from an app that does not read `epoch`.
  const cursor = query.cursor > (state.lastNumber ?? 0) ? 0 : query.cursor;

  const { kind, key, value, sequenceNumber } = memberRecords;
  const changedAt = sql<number>`round(date_part('epoch', ${memberRecords.changedAt}) * 1000)`;
  const rows = await db
    .select({ kind, key, value, changedAt, sequenceNumber })
    .from(memberRecords)
    .where(
      and(
        eq(memberRecords.userId, userId),
        gt(memberRecords.sequenceNumber, cursor),
        inArray(memberRecords.kind, query.kinds),
      ),
    )
    .orderBy(memberRecords.sequenceNumber)
    .limit(MAX_BATCH_SIZE);
  return {
    // The route's response schema checks that each value fits its kind.
    items: rows as z.input<typeof memberRecordSchema>[],
    cursor: rows.at(-1)?.sequenceNumber ?? cursor,
    hasMore: rows.length === MAX_BATCH_SIZE,
    epoch: state.epoch,
  };
}
