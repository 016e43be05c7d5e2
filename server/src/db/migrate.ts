import path from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Context } from '../context.js';
import { getWorkerOptions } from '../jobs/worker.js';
import { serverDirectory } from '../paths.js';

const migrationConfig = {
  migrationsFolder: path.join(serverDirectory, 'migrations'),
};

export async function migrateDatabase(context: Context): Promise<void> {
  await migrate(drizzle(context.pool), migrationConfig);
  await runMigrations(getWorkerOptions(context));
}

/** Accepts a newer schema, so that a process can still restart during an upgrade. */
export async function requireMigratedDatabase({
  pool,
}: Context): Promise<void> {
  const { rows } = await pool.query('select from drizzle.__drizzle_migrations');
  const pendingCount = readMigrationFiles(migrationConfig).length - rows.length;
  if (pendingCount > 0) {
    throw new Error(
      `The database lacks ${pendingCount} migration(s): run npm run db:migrate.`,
    );
  }
}
