import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { z } from 'zod';
import { registerCrudRoutes } from './crud.js';
import { getNextPosition, registerMoveRoute } from './ordering.js';
import type { AddRoute } from './route.js';

type OrderedTable = PgTable & Record<'id' | 'version' | 'position', PgColumn>;

/** Registers the CRUD routes and the move route of a table. A new row goes last. */
export function registerOrderedCrudRoutes<
  Table extends OrderedTable,
  Input extends z.ZodObject,
>(
  addRoute: AddRoute,
  resource: Parameters<typeof registerCrudRoutes<Table, Input>>[1] & {
    parentColumn?: PgColumn;
  },
): void {
  registerCrudRoutes<Table, Input>(addRoute, {
    ...resource,
    async beforeSave(transaction, input, previous) {
      const values = await resource.beforeSave?.(transaction, input, previous);
      const position =
        previous?.position ??
        (await getNextPosition(transaction, resource.table));
      return { ...(values ?? input), position } as Partial<
        Table['$inferInsert']
      >;
    },
  });
  registerMoveRoute(addRoute, resource);
}
