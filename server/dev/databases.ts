import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { createConnectionError } from '../src/db/errors.js';

export const DEVELOPMENT_DATABASE_URL =
  'postgres://oulfa:oulfa@127.0.0.1:5432/oulfa_development';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Returns an unused database address on the server of DATABASE_URL, or on the local one. */
export function generateDatabaseUrl(namePrefix: string): string {
  return replaceDatabaseName(
    process.env.DATABASE_URL ?? DEVELOPMENT_DATABASE_URL,
    `${namePrefix}_${randomUUID().slice(0, 8)}`,
  );
}

export async function queryDatabase(
  databaseUrl: string,
  statement: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = new pg.Client(databaseUrl);
  await client.connect().catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

function queryMaintenanceDatabase(
  databaseUrl: string,
  statement: string,
  values?: string[],
): Promise<pg.QueryResult> {
  return queryDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    statement,
    values,
  );
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await queryMaintenanceDatabase(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount) return;
  const template = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await queryMaintenanceDatabase(
    databaseUrl,
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(template)} encoding 'UTF8'`,
  );
}

/** `WITH (FORCE)` is refused while an autovacuum worker is connected, which a plain DROP stops itself. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  await queryMaintenanceDatabase(
    databaseUrl,
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await queryMaintenanceDatabase(
    databaseUrl,
    `drop database if exists ${pg.escapeIdentifier(name)}`,
  );
}
