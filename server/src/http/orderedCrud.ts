import { max } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import { getOnlyRow, type Database } from '../db/database.js';
import { registerCrudRoutes, type CrudResource } from './crud.js';
import { registerMoveRoute } from './ordering.js';
import type { AddRoute } from './route.js';

type OrderedTable = PgTable & Record<'id' | 'version' | 'position', PgColumn>;

/** A position after that of every row, and so after every row of any one list. */
export async function getNextPosition(
  db: Database,
  table: OrderedTable,
): Promise<number> {
  const rows = await db
    .select({ lastPosition: max(table.position) })
    .from(table);
  return Number(getOnlyRow(rows).lastPosition ?? 0) + 1;
}

/** Registers the CRUD routes and the move route of a table. A row that joins a list goes last. */
export function registerOrderedCrudRoutes<
  Table extends OrderedTable,
  Input extends z.ZodObject,
>(
  addRoute: AddRoute,
  resource: CrudResource<Table, Input> & { parentColumn?: PgColumn },
): void {
  const parentKey = resource.parentColumn?.name;
  registerCrudRoutes<Table, Input>(addRoute, {
    ...resource,
    async beforeSave(transaction, input, previous) {
      const values = await resource.beforeSave?.(transaction, input, previous);
      const keepsParent =
        !parentKey || previous?.[parentKey] === input[parentKey];
      const position =
        previous && keepsParent
          ? previous.position
          : await getNextPosition(transaction, resource.table);
      return { ...(values ?? input), position } as Partial<
        Table['$inferInsert']
      >;
    },
  });
  registerMoveRoute(addRoute, resource);
}
