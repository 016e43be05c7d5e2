import { getTableColumns } from 'drizzle-orm';
import { integer, timestamp, uuid, type PgTable } from 'drizzle-orm/pg-core';

/** Millisecond precision makes a value equal to its JavaScript `Date`. */
export const timestampConfig = { withTimezone: true, precision: 3 } as const;

/** The columns of a table that staff edit through `registerCrudRoutes`. */
export const editableColumns = {
  id: uuid().primaryKey().defaultRandom(),
  version: integer().notNull().default(1),
  createdAt: timestamp(timestampConfig).notNull().defaultNow(),
  updatedAt: timestamp(timestampConfig).notNull().defaultNow(),
};

export type ColumnKey<Table extends PgTable> = keyof Table['_']['columns'] &
  keyof Table['$inferSelect'];

/** A selection of the columns named by `keys`. */
export function pickColumns<
  Table extends PgTable,
  Key extends ColumnKey<Table>,
>(table: Table, keys: Key[]): Pick<Table['_']['columns'], Key> {
  const columns = getTableColumns(table);
  const entries = keys.map((key) => [key, columns[key]]);
  return Object.fromEntries(entries);
}

const STAFF_KEYS = ['version', 'createdAt', 'updatedAt', 'searchText'] as const;

type StaffKey = (typeof STAFF_KEYS)[number];
type ContentColumns<Table extends PgTable> = Omit<
  Table['_']['columns'],
  StaffKey
>;

/** A row that is selected with `getContentColumns`. */
export type ContentRow<Table extends PgTable> = Omit<
  Table['$inferSelect'],
  StaffKey
>;

/** Omits the columns that only the back office uses, whose decoding slows a list of a whole table. */
export function getContentColumns<Table extends PgTable>(
  table: Table,
): ContentColumns<Table> {
  const entries = Object.entries(getTableColumns(table)).filter(
    ([key]) => !STAFF_KEYS.includes(key as StaffKey),
  );
  return Object.fromEntries(entries) as ContentColumns<Table>;
}
