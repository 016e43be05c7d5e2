import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  inArray,
  type SQL,
} from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { pickColumns, type ColumnKey } from '../db/columns.js';
import type { Database } from '../db/database.js';
import { foldText, matchSearchText } from '../db/search.js';
import { createValidationError } from './errors.js';
import { createTextSchema, pageNumberSchema } from './schemas.js';

/** The query string that the back office's data provider sends. */
export const staffListQuerySchema = z.object({
  page: pageNumberSchema,
  perPage: z.coerce.number().int().min(1).max(1000).default(25),
  sort: createTextSchema(50).optional(),
  order: z.enum(['asc', 'desc']).default('asc'),
  q: createTextSchema(200, 0).optional(),
  ids: z
    .string()
    .transform((value) => value.split(','))
    .pipe(z.array(z.uuid()))
    .optional(),
});

type StaffListQuery = z.output<typeof staffListQuerySchema>;

export interface StaffList<Item> {
  items: Item[];
  nextPage: number | null;
  total: number;
}

export function createStaffListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodType<StaffList<z.output<Item>>, StaffList<z.input<Item>>> {
  return z.object({
    items: z.array(itemSchema),
    nextPage: z.int().nullable(),
    total: z.int(),
  });
}

interface ListOptions<Key> {
  searchColumns: PgColumn[];
  /** Restricts the rows that the caller may list. */
  where?: SQL;
  /** The columns to read, for a table with large columns that the response omits. Defaults to all. */
  keys?: Key[];
}

/** Lists rows of `table`. A query parameter named after a column is an equality filter. */
export async function listStaffRows<
  Table extends PgTable & { id: PgColumn },
  Key extends ColumnKey<Table> = ColumnKey<Table>,
>(
  db: Database,
  table: Table,
  query: StaffListQuery,
  { searchColumns, where, keys }: ListOptions<Key>,
): Promise<StaffList<Pick<Table['$inferSelect'], Key>>> {
  const { page, perPage, sort = 'id', order, q, ids, ...filters } = query;
  const columns = new Map(Object.entries(getTableColumns<PgTable>(table)));
  const sortColumn = columns.get(sort);
  if (!sortColumn) {
    throw createValidationError({ sort: 'Ce tri n’est pas disponible.' });
  }

  const condition = and(
    where,
    q ? matchSearchText(searchColumns, q) : undefined,
    ids && inArray(table.id, ids),
    ...Object.entries(filters).map(([name, value]) => {
      const column = columns.get(name);
      return column && value !== undefined ? eq(column, value) : undefined;
    }),
  );
  // The database's collation may order by code point, which puts "É" after "Z".
  const sortKey =
    sortColumn.columnType === 'PgText' ? foldText(sortColumn) : sortColumn;
  const applyOrder = order === 'asc' ? asc : desc;
  const sortOrder = [applyOrder(sortKey), applyOrder(table.id)];
  // Selecting only ids lets an index skip the earlier pages without reading their rows.
  const pageIds = db
    .select({ id: table.id })
    .from<PgTable>(table)
    .where(condition)
    .orderBy(...sortOrder)
    .limit(perPage)
    .offset((page - 1) * perPage);
  const selection: Record<string, PgColumn> = keys
    ? pickColumns(table, keys)
    : getTableColumns(table);
  const [rows, total] = await Promise.all([
    db
      .select(selection)
      .from<PgTable>(table)
      .where(inArray(table.id, pageIds))
      .orderBy(...sortOrder),
    db.$count(table, condition),
  ]);
  const items = rows as Pick<Table['$inferSelect'], Key>[];
  return { items, total, nextPage: page * perPage < total ? page + 1 : null };
}
