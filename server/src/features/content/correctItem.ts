import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { eq, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database.js';
import { trackMediaChange } from '../media/usage.js';
import { contentKeys, type LedgerEntry } from './tables.js';

export type ContentTable = PgTable & Record<'id' | 'version', PgColumn>;

type Values = Record<string, unknown>;

/** Columns that belong to the installation: a correction neither compares nor writes them. */
const LOCAL_COLUMNS = ['audioId', 'mediaId', 'position', 'status'];

export function hashItem(item: object): string {
  return createHash('sha256').update(JSON.stringify(item)).digest('base64url');
}

export function omitLocalColumns(values: object): Values {
  return Object.fromEntries(
    Object.entries(values).filter(([name]) => !LOCAL_COLUMNS.includes(name)),
  );
}

/** Compares as JSON, the form in which the ledger holds dates, and without the audio of a guide's steps. */
function hasValues(row: Values, values: Values): boolean {
  const [rowJson, expectedJson] = JSON.parse(
    JSON.stringify([row, { ...row, ...values }], (name, value: unknown) =>
      name === 'audioId' ? undefined : value,
    ),
  ) as unknown[];
  return isDeepStrictEqual(rowJson, expectedJson);
}

/** Only an editor's save moves `updatedAt`, which is the sole evidence when the ledger has no values. */
function isEdited(row: Values, { shippedValues }: LedgerEntry): boolean {
  const wasSaved = Number(row.updatedAt) !== Number(row.createdAt);
  return wasSaved && !(shippedValues && hasValues(row, shippedValues));
}

interface Correction {
  table: ContentTable;
  id: string;
  entry: LedgerEntry;
  sourceHash: string;
  getValues: () => Promise<object>;
}

/** Applies a changed shipped item to its row, unless an editor has changed or deleted the row. */
export async function correctItem(
  transaction: Database,
  { table, id, entry, sourceHash, getValues }: Correction,
): Promise<void> {
  function updateEntry(values: Partial<LedgerEntry>): Promise<unknown> {
    return transaction
      .update(contentKeys)
      .set(values)
      .where(eq(contentKeys.key, entry.key));
  }

  const [row] = await transaction
    .select()
    .from(table)
    .where(eq(table.id, id))
    .for('update');
  if (!row) {
    await updateEntry({ sourceHash, isCorrectionSkipped: false });
    return;
  }

  const shippedValues = omitLocalColumns(await getValues());
  const appliedEntry = {
    sourceHash,
    shippedValues,
    isCorrectionSkipped: false,
    shouldOverwrite: false,
  };
  if (hasValues(row, shippedValues)) {
    await updateEntry(appliedEntry);
  } else if (isEdited(row, entry) && !entry.shouldOverwrite) {
    await updateEntry({ isCorrectionSkipped: true });
  } else {
    // The new version makes an open back-office form conflict instead of restoring the old text.
    await transaction
      .update(table)
      .set({ ...shippedValues, version: sql`${table.version} + 1` })
      .where(eq(table.id, id));
    await trackMediaChange(transaction, [row, shippedValues]);
    await updateEntry({ ...appliedEntry, correctedAt: new Date() });
  }
}
