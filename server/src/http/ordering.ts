import { eq, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import type { Database } from '../db/database.js';
import { acquireAdvisoryLock } from '../db/locks.js';
import { requireRow } from './errors.js';
import { invalidateCache } from './responseCache.js';
import type { AddRoute } from './route.js';
import { idParamsSchema } from './schemas.js';

/** Rows are ordered by `position`, then by `id`. Positions may have gaps. */
export type OrderedTable = PgTable & { id: PgColumn; position: PgColumn };

interface MoveResource {
  /** Such as `/staff/lessons`. */
  path: string;
  table: OrderedTable;
  /** Rows that share this column's value form one list. Without it, the table is one list. */
  parentColumn?: PgColumn;
  cacheTopics: string[];
}

/** Numbers the rows from 1, in the order of `ids`. */
export async function writePositions(
  transaction: Database,
  table: OrderedTable,
  ids: string[],
): Promise<void> {
  await transaction.execute(sql`
    update ${table} set position = ordered.position
    from unnest(${sql.param(ids)}::uuid[]) with ordinality as ordered (id, position)
    where ${table.id} = ordered.id`);
}

/** Registers `POST {path}/{id}/move`. It leaves versions unchanged, so open forms still save. */
export function registerMoveRoute(
  addRoute: AddRoute,
  { path, table, parentColumn, cacheTopics }: MoveResource,
): void {
  async function lockList(transaction: Database, id: string) {
    const { parentId } = requireRow(
      await transaction
        .select({ parentId: parentColumn ?? table.id })
        .from(table)
        .where(eq(table.id, id)),
    );
    await acquireAdvisoryLock(transaction, path);
    const rows = await transaction
      .select({ id: table.id })
      .from(table)
      .where(parentColumn && eq(parentColumn, parentId))
      .orderBy(table.position, table.id);
    return rows.map((row) => String(row.id));
  }

  addRoute({
    method: 'post',
    path: `${path}/{id}/move`,
    summary: 'Move a record to a zero-based index of its list',
    role: 'editor',
    params: idParamsSchema,
    body: z.object({ targetIndex: z.int().min(0) }),
    handle: ({ db, params: { id }, body }) =>
      db.transaction(async (transaction) => {
        const ids = (await lockList(transaction, id)).filter(
          (listedId) => listedId !== id,
        );
        ids.splice(body.targetIndex, 0, id);
        await writePositions(transaction, table, ids);
        await invalidateCache(transaction, cacheTopics);
      }),
  });
}
