import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

export const UNIQUE_VIOLATION = '23505';
export const FOREIGN_KEY_VIOLATION = '23503';
export const NUMERIC_VALUE_OUT_OF_RANGE = '22003';

const DATA_EXCEPTION_CLASS = '22';

/** Returns the driver's error, because drizzle's message holds the bound parameters. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns an error that can be logged. PostgreSQL quotes the value in a data exception. */
export function redactQueryError(error: unknown): unknown {
  const sqlState = getSqlState(error);
  return sqlState?.startsWith(DATA_EXCEPTION_CLASS)
    ? new Error(`PostgreSQL refused a value with SQLSTATE ${sqlState}`)
    : unwrapQueryError(error);
}

export function getSqlState(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

export function createConnectionError(
  databaseUrl: string,
  cause: unknown,
): Error {
  const url = new URL(databaseUrl);
  url.password = '';
  url.search = '';
  const reason = cause instanceof Error ? cause.message : String(cause);
  return new Error(
    `Cannot connect to PostgreSQL at ${url.href} (${reason}). Start PostgreSQL, or set DATABASE_URL to its address.`,
  );
}
