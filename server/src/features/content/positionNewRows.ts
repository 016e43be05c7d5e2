import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database.js';
import { writePositions, type OrderedTable } from '../../http/ordering.js';

/** Inserts each new id after the nearest id that precedes it in `shippedIds`, or else first. */
function mergeOrder(
  listIds: string[],
  shippedIds: string[],
  newIds: Set<string>,
): string[] {
  const orderedIds = listIds.filter((id) => !newIds.has(id));
  let nextIndex = 0;
  for (const id of shippedIds.filter((id) => listIds.includes(id))) {
    if (newIds.has(id)) orderedIds.splice(nextIndex, 0, id);
    nextIndex = orderedIds.indexOf(id) + 1;
  }
  return orderedIds;
}

/** Gives new rows their position in the content file, and keeps the editors' order of the others. */
export async function positionNewRows(
  transaction: Database,
  { table, listColumn }: { table: OrderedTable; listColumn?: PgColumn },
  shippedIds: string[],
  newIds: Set<string>,
): Promise<void> {
  const rows = await transaction
    .select({ id: table.id, ...(listColumn && { listId: listColumn }) })
    .from(table)
    .orderBy(table.position, table.id);
  const changedListIds = new Set(
    rows.filter(({ id }) => newIds.has(String(id))).map(({ listId }) => listId),
  );
  for (const listId of changedListIds) {
    const listIds = rows
      .filter((row) => row.listId === listId)
      .map(({ id }) => String(id));
    await writePositions(
      transaction,
      table,
      mergeOrder(listIds, shippedIds, newIds),
    );
  }
}
