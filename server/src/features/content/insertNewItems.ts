import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { Database } from '../../db/database.js';
import { claimNewItems, getContentId } from './ledger.js';

type ContentTable = PgTable & { id: PgColumn };

interface ContentTarget<Table extends ContentTable> {
  table: Table;
  namespace: string;
  /** Validates an item and gives its column values. */
  schema: z.ZodType<Omit<Table['$inferInsert'], 'position'>>;
}

interface ContentItem {
  key: string;
  /** Stored when the table has this column. */
  position?: number;
}

/** Gives each item the `position` of its order in the content file. */
function assignPositions<Item>(
  items: readonly Item[],
): (Item & { position: number })[] {
  return items.map((item, index) => ({
    ...item,
    position: index + 1,
  }));
}

/** Inserts the items that were never loaded, and leaves edited and deleted ones alone. */
export async function insertNewItems<Table extends ContentTable>(
  transaction: Database,
  { table, namespace, schema }: ContentTarget<Table>,
  items: readonly ContentItem[],
): Promise<void> {
  const newItems = await claimNewItems(transaction, namespace, items);
  if (newItems.length === 0) return;
  await transaction.insert<ContentTable>(table).values(
    newItems.map(({ id, position, ...item }) => ({
      ...schema.parse(item),
      id,
      position,
    })),
  );
}

/** Loads `parents`, then the children of each one that an editor has not deleted. */
export async function insertNewItemGroups<
  ParentTable extends ContentTable,
  ChildTable extends ContentTable,
  Parent extends ContentItem,
>(
  transaction: Database,
  targets: {
    parent: ContentTarget<ParentTable>;
    child: ContentTarget<ChildTable>;
  },
  parents: readonly Parent[],
  getChildren: (parent: Parent, parentId: string) => ContentItem[],
): Promise<void> {
  await insertNewItems(transaction, targets.parent, assignPositions(parents));
  const parentTable: ContentTable = targets.parent.table;
  const rows = await transaction
    .select({ id: parentTable.id })
    .from(parentTable);
  const children = parents.flatMap((parent) => {
    const parentId = getContentId(targets.parent.namespace, parent.key);
    return rows.some(({ id }) => id === parentId)
      ? assignPositions(getChildren(parent, parentId))
      : [];
  });
  await insertNewItems(transaction, targets.child, children);
}
