import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { getOnlyRow, type Database } from '../db/database.js';
import { acquireAdvisoryLock } from '../db/locks.js';
import {
  requireLinkedMedia,
  trackMediaChange,
} from '../features/media/usage.js';
import {
  createStaffListSchema,
  listStaffRows,
  staffListQuerySchema,
} from './crudList.js';
import { requireRow } from './errors.js';
import {
  applyChanges,
  clientIdSchema,
  createAlreadyCreatedError,
  createChangesSchema,
} from './recordChanges.js';
import { invalidateCache } from './responseCache.js';
import type { AddRoute } from './route.js';
import { idParamsSchema } from './schemas.js';

/** The response fields of `editableColumns`. Extend it to describe a staff record. */
export const editableRecordSchema = z.object({
  id: z.uuid(),
  version: z.int(),
  createdAt: z.date(),
  updatedAt: z.date(),
});

type EditableTable = PgTable & { id: PgColumn; version: PgColumn };
type Row<Table extends PgTable> = Table['$inferSelect'];

export interface CrudResource<
  Table extends EditableTable,
  Input extends z.ZodObject,
> {
  /** Such as `/staff/news`. */
  path: string;
  /** A table with `editableColumns`. */
  table: Table;
  /** The fields of the form, for creation and update. */
  inputSchema: Input;
  /** The fields returned to staff. */
  recordSchema: z.ZodObject;
  searchColumns: PgColumn[];
  /** Query schemas of the equality filters, by column name. */
  filters?: Record<string, z.ZodType>;
  /** The topics that every write invalidates. */
  cacheTopics: string[];
  /** Skips the invalidation when the row is public neither before nor after a write. */
  isPublic?(row: Row<Table>): boolean;
  /** Adds computed or joined fields to rows. Defaults to the rows themselves. */
  toRecords?(db: Database, rows: Row<Table>[]): Promise<object[]>;
  /** Returns the column values to store, or throws to refuse. Defaults to `input`. */
  beforeSave?(
    transaction: Database,
    input: z.output<Input>,
    previous: Row<Table> | null,
  ): Promise<Partial<Table['$inferInsert']>>;
  afterSave?(
    transaction: Database,
    row: Row<Table>,
    input: z.output<Input>,
  ): Promise<void>;
  beforeDelete?(transaction: Database, row: Row<Table>): Promise<void>;
}

/** Registers the editor's list, read, create, update and delete routes of a table. */
export function registerCrudRoutes<
  Table extends EditableTable,
  Input extends z.ZodObject,
>(addRoute: AddRoute, resource: CrudResource<Table, Input>): void {
  const { path, recordSchema, inputSchema } = resource;
  const table: EditableTable = resource.table;
  const itemRoute = {
    path: `${path}/{id}`,
    role: 'editor',
    params: idParamsSchema,
  } as const;

  async function toRecords(db: Database, rows: Row<Table>[]) {
    const records = (await resource.toRecords?.(db, rows)) ?? rows;
    return records as Record<string, unknown>[];
  }

  async function toRecord(db: Database, row: Row<Table>) {
    return getOnlyRow(await toRecords(db, [row]));
  }

  function selectRow(db: Database, id: string) {
    return db.select().from(table).where(eq(table.id, id));
  }

  async function invalidateForRows(transaction: Database, rows: Row<Table>[]) {
    if (rows.some((row) => resource.isPublic?.(row) ?? true)) {
      await invalidateCache(transaction, resource.cacheTopics);
    }
  }

  async function saveRow(
    transaction: Database,
    input: z.output<Input>,
    previous: Row<Table> | null,
    identity: { id: string; version: number },
  ) {
    await requireLinkedMedia(transaction, input);
    const values =
      (await resource.beforeSave?.(transaction, input, previous)) ?? input;
    const statement = previous
      ? transaction
          .update(table)
          .set({ ...values, ...identity, updatedAt: new Date() })
          .where(eq(table.id, identity.id))
          .returning()
      : transaction
          .insert(table)
          .values({ ...values, ...identity })
          .returning();
    const row = getOnlyRow(await statement);
    await resource.afterSave?.(transaction, row, input);
    await trackMediaChange(transaction, [previous, row, input]);
    await invalidateForRows(transaction, previous ? [previous, row] : [row]);
    // Read again, because afterSave may have changed the row.
    const savedRows = await selectRow(transaction, identity.id);
    return toRecord(transaction, getOnlyRow(savedRows));
  }

  addRoute({
    method: 'get',
    path,
    summary: 'List records',
    role: 'editor',
    query: staffListQuerySchema.extend(
      z.object(resource.filters).partial().shape as object,
    ),
    response: createStaffListSchema(recordSchema),
    async handle({ db, query }) {
      const list = await listStaffRows(db, table, query, resource);
      return { ...list, items: await toRecords(db, list.items) };
    },
  });

  addRoute({
    ...itemRoute,
    method: 'get',
    summary: 'Read a record',
    response: recordSchema,
    handle: async ({ db, params }) =>
      toRecord(db, requireRow(await selectRow(db, params.id))),
  });

  addRoute({
    method: 'post',
    path,
    summary: 'Create a record',
    role: 'editor',
    body: (inputSchema as z.ZodObject).safeExtend({ id: clientIdSchema }),
    response: recordSchema,
    status: 201,
    handle: ({ db, body: { id: clientId, ...input } }) =>
      db.transaction(async (transaction) => {
        const id = (clientId as string | undefined) ?? randomUUID();
        await acquireAdvisoryLock(transaction, id);
        const [previous = null] = await selectRow(transaction, id).for(
          'update',
        );
        if (previous && previous.version !== 1)
          throw createAlreadyCreatedError();
        return saveRow(transaction, input as z.output<Input>, previous, {
          id,
          version: 1,
        });
      }),
  });

  addRoute({
    ...itemRoute,
    method: 'put',
    summary: 'Update the fields that are sent. A stale version answers 409',
    body: createChangesSchema(inputSchema),
    response: recordSchema,
    handle: ({ db, params: { id }, request }) =>
      db.transaction(async (transaction) => {
        const previous = requireRow(
          await selectRow(transaction, id).for('update'),
        );
        const record = await toRecord(transaction, previous);
        const version = Number(previous.version);
        // The parsed body holds the defaults of the omitted fields, so the raw one is applied.
        const input = applyChanges(
          inputSchema,
          { ...record, version },
          request.body as { version: number },
        );
        if (!input) return record;
        return saveRow(transaction, input, previous, {
          id,
          version: version + 1,
        });
      }),
  });

  addRoute({
    ...itemRoute,
    method: 'delete',
    summary: 'Delete a record',
    handle: ({ db, params }) =>
      db.transaction(async (transaction) => {
        const row = requireRow(
          await selectRow(transaction, params.id).for('update'),
        );
        await resource.beforeDelete?.(transaction, row);
        await transaction.delete(table).where(eq(table.id, params.id));
        await trackMediaChange(transaction, row);
        await invalidateForRows(transaction, [row]);
      }),
  });
}
