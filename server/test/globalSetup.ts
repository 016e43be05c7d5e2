import type { TestProject } from 'vitest/node';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateDatabaseUrl,
} from '../dev/databases.js';
import { createContext } from '../src/context.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createTestConfig } from './config.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

/** Migrates one database, which each test file clones. */
export async function setup(
  project: TestProject,
): Promise<() => Promise<void>> {
  const databaseUrl = generateDatabaseUrl('oulfa_test_template');
  await createDatabaseIfMissing(databaseUrl);
  const context = await createContext(
    createTestConfig({ DATABASE_URL: databaseUrl }),
  );
  await migrateDatabase(context);
  await context.pool.end();
  project.provide('templateDatabaseUrl', databaseUrl);
  return () => dropDatabase(databaseUrl);
}
