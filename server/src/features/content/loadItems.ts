import { like } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import type { Database } from '../../db/database.js';
import type { OrderedTable } from '../../http/ordering.js';
import {
  correctItem,
  hashItem,
  omitLocalColumns,
  type ContentTable,
} from './correctItem.js';
import { getContentId, listLedgerKeys } from './ledger.js';
import { positionNewRows } from './positionNewRows.js';
import { contentKeys } from './tables.js';

interface ContentTarget<Table extends ContentTable> {
  table: Table;
  namespace: string;
  /** Validates an item and gives its column values. It runs only for a new or changed item, and may be asynchronous. */
  schema: z.ZodType<Omit<Table['$inferInsert'], 'position'>>;
  /** In a table with a `position`, the rows that share this column's value form one list. */
  listColumn?: PgColumn;
}

interface ContentItem {
  key: string;
}

function isOrdered(table: ContentTable): table is ContentTable & OrderedTable {
  return 'position' in table;
}

async function insertItems(
  transaction: Database,
  { table, namespace, schema, listColumn }: ContentTarget<ContentTable>,
  items: readonly ContentItem[],
  newItems: ContentItem[],
): Promise<void> {
  const getId = ({ key }: ContentItem) => getContentId(namespace, key);
  const rows = [];
  const entries = [];
  for (const item of newItems) {
    const values = await schema.parseAsync(item);
    rows.push({
      ...values,
      id: getId(item),
      position: items.indexOf(item) + 1,
    });
    entries.push({
      key: `${namespace}/${item.key}`,
      sourceHash: hashItem(item),
      shippedValues: omitLocalColumns(values),
    });
  }
  // An editor may have added the same item, such as a country, under another id.
  await transaction.insert(table).values(rows).onConflictDoNothing();
  await transaction.insert(contentKeys).values(entries);
  if (!isOrdered(table)) return;
  await positionNewRows(
    transaction,
    { table, listColumn },
    items.map(getId),
    new Set(newItems.map(getId)),
  );
}

/** Inserts the items that were never loaded, and corrects the changed ones that no editor has changed. */
export async function loadItems<Table extends ContentTable>(
  transaction: Database,
  target: ContentTarget<Table>,
  items: readonly ContentItem[],
): Promise<void> {
  const { table, namespace, schema } = target;
  const ledgerKeys = listLedgerKeys(namespace, items);
  const entries = await transaction
    .select()
    .from(contentKeys)
    .where(like(contentKeys.key, `${namespace}/%`));
  const entriesByKey = new Map(entries.map((entry) => [entry.key, entry]));

  const newItems = [];
  for (const [index, item] of items.entries()) {
    const entry = entriesByKey.get(String(ledgerKeys[index]));
    const sourceHash = hashItem(item);
    if (!entry) newItems.push(item);
    else if (entry.sourceHash !== sourceHash) {
      await correctItem(transaction, {
        table,
        id: getContentId(namespace, item.key),
        entry,
        sourceHash,
        getValues: () => schema.parseAsync(item),
      });
    }
  }
  if (newItems.length > 0) {
    await insertItems(transaction, target, items, newItems);
  }
}

/** Loads `parents`, then the children of each one that an editor has not deleted. */
export async function loadItemGroups<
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
  // Parsing drops a parent's children, so that their corrections are not the parent's.
  const parentItems = parents.map((parent) => ({
    ...targets.parent.schema.parse(parent),
    key: parent.key,
  }));
  await loadItems(transaction, targets.parent, parentItems);
  const parentTable: ContentTable = targets.parent.table;
  const rows = await transaction
    .select({ id: parentTable.id })
    .from(parentTable);
  const children = parents.flatMap((parent) => {
    const parentId = getContentId(targets.parent.namespace, parent.key);
    return rows.some(({ id }) => id === parentId)
      ? getChildren(parent, parentId)
      : [];
  });
  await loadItems(transaction, targets.child, children);
}
