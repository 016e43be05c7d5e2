import { parseConfig, readEnvironment } from '../config.js';
import { createContext, type Context } from '../context.js';
import { getSqlState, unwrapQueryError } from '../db/errors.js';

const UNDEFINED_TABLE = '42P01';

/** Prints the cause of a failed command without a stack trace, and exits with status 1. */
export function exitWithError(error: unknown): never {
  const cause = unwrapQueryError(error);
  console.error(cause instanceof Error ? cause.message : cause);
  if (getSqlState(error) === UNDEFINED_TABLE) {
    console.error('The schema is missing or outdated: run npm run db:migrate.');
  }
  process.exit(1);
}

/** Runs a production entry point with the validated configuration and a database pool. */
export async function runCommand(
  command: (context: Context) => Promise<void>,
): Promise<void> {
  try {
    const context = await createContext(parseConfig(readEnvironment()));
    await command(context);
    await context.pool.end();
  } catch (error) {
    exitWithError(error);
  }
}
