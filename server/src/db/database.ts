import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { createConnectionError } from './errors.js';

/** The pooled database or an open transaction: queries accept both. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export async function connectPool(
  databaseUrl: string,
  logger: Logger,
): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 15,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });
  // An unhandled 'error' event ends the process. The pool emits it for idle
  // clients, and a checked-out client emits it itself.
  const logError = (error: Error): void =>
    logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw createConnectionError(databaseUrl, error);
  }
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  const options = { casing: 'snake_case' } as const;
  const db = drizzle(pool, options);
  // drizzle never releases a pooled client whose BEGIN fails, so cut
  // connections would exhaust the pool. The client is checked out here instead.
  db.transaction = async (callback, transactionConfig) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, options).transaction(
        callback,
        transactionConfig,
      );
    } finally {
      client.release();
    }
  };
  return db;
}

/** Returns the row of a statement that always yields one, such as INSERT ... RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`expected 1 row, received ${rows.length}`);
  }
  return row;
}
