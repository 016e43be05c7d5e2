import type pg from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config.js';
import { connectPool, createDatabase, type Database } from './db/database.js';
import { createLogger } from './logger.js';

/** The dependencies that route handlers, jobs and commands receive. */
export interface Context {
  config: Config;
  logger: Logger;
  pool: pg.Pool;
  db: Database;
}

/** Connects to PostgreSQL. The caller ends `context.pool` when it is done. */
export async function createContext(
  config: Config,
  logger: Logger = createLogger(config.logLevel),
): Promise<Context> {
  const pool = await connectPool(config.databaseUrl, logger);
  return { config, logger, pool, db: createDatabase(pool) };
}
