import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { ApiError } from '../../http/errors.js';
import { MAX_PREVIOUS_CHANGE_COUNT } from '../../sharedRules.js';
import type { StoredWill, WillChange } from './schemas.js';
import { wills } from './tables.js';

export async function getWill(
  db: Database,
  userId: string,
): Promise<StoredWill> {
  const [row] = await db.select().from(wills).where(eq(wills.userId, userId));
  return (
    row ?? {
      revision: 0,
      changeId: null,
      previousChangeIds: [],
      envelope: null,
    }
  );
}

/** Writes the next revision only if the base is the current one. A repeated `changeId` returns its first result. */
export async function applyChange(
  db: Database,
  userId: string,
  { baseRevision, baseChangeId, changeId, envelope }: WillChange,
): Promise<{ revision: number }> {
  const revision = baseRevision + 1;
  const values = { revision, changeId, envelope, updatedAt: new Date() };
  const previousChangeIds = sql`(${wills.previousChangeIds} || ${wills.changeId})[cardinality(${wills.previousChangeIds}) + 2 - ${MAX_PREVIOUS_CHANGE_COUNT}::integer:]`;
  const { rowCount } =
    baseRevision === 0
      ? await db
          .insert(wills)
          .values({ userId, ...values })
          .onConflictDoNothing()
      : await db
          .update(wills)
          .set({ ...values, previousChangeIds })
          .where(
            and(
              eq(wills.userId, userId),
              eq(wills.revision, baseRevision),
              baseChangeId ? eq(wills.changeId, baseChangeId) : undefined,
            ),
          );
  if (rowCount === 1) return { revision };

  const current = await getWill(db, userId);
  if (current.changeId === changeId) return { revision: current.revision };
  throw new ApiError(
    409,
    'will_conflict',
    'Votre testament a été modifié sur un autre appareil.',
  );
}
