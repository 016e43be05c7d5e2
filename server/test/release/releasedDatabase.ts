import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { createDatabaseIfMissing } from '../../dev/databases.js';
import { serverDirectory } from '../../src/paths.js';

export const RELEASED_MIGRATION_COUNT = 2;

/** The credentials of the fixture's phone. */
export const RELEASED_PHONE_HEADERS = {
  Authorization: 'Bearer mRB4rgpkoN_jx1X87atotTSwrgzLLGeI2u_5vZYY5Qo',
  'X-Device-Token': 'lq-xIpzF5WWFmvEKmijLVVX1_xgxbnbT0_2PIJFdyiQ',
};

async function applyReleasedMigrations(client: pg.Client): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'oulfa-migrations-'));
  await cp(path.join(serverDirectory, 'migrations'), directory, {
    recursive: true,
  });
  const journalPath = path.join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8')) as {
    entries: unknown[];
  };
  journal.entries = journal.entries.slice(0, RELEASED_MIGRATION_COUNT);
  await writeFile(journalPath, JSON.stringify(journal));
  await migrate(drizzle(client), { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

/** Creates the database at `databaseUrl` as version 1.0.0 left it, before any later migration. */
export async function createReleasedDatabase(
  databaseUrl: string,
): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await applyReleasedMigrations(client);
  await client.query(
    await readFile(new URL('database-1.0.0.sql', import.meta.url), 'utf8'),
  );
  // The recorded sessions would otherwise expire with the real date.
  await client.query(
    `update sessions set expires_at = now() + interval '30 days'`,
  );
  await client.end();
}
