import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Context } from '../context.js';
import { getWorkerOptions } from '../jobs/worker.js';
import { serverDirectory } from '../paths.js';

export async function migrateDatabase(context: Context): Promise<void> {
  await migrate(drizzle(context.pool), {
    migrationsFolder: path.join(serverDirectory, 'migrations'),
  });
  await runMigrations(getWorkerOptions(context));
}
