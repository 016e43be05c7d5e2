import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  dropDatabase,
  generateDatabaseUrl,
  queryDatabase,
} from '../../dev/databases.js';
import { setUpTestServer } from '../testServer.js';
import { createReleasedDatabase } from './releasedDatabase.js';

/** Each `table.column` that a migration drops or rewrites on purpose. */
const MIGRATED_COLUMNS = [
  'sessions.expires_at', // Set by the fixture's loader.
];

const server = setUpTestServer({ isUpgraded: true });
const releasedUrl = generateDatabaseUrl('oulfa_test_released');

beforeAll(() => createReleasedDatabase(releasedUrl));
afterAll(() => dropDatabase(releasedUrl));

async function readRows(databaseUrl, table, columns) {
  const { rows } = await queryDatabase(
    databaseUrl,
    `select ${columns.map((column) => `"${column}"`).join()} from "${table}"`,
  );
  return rows;
}

it('keeps every value that version 1.0.0 stored', async () => {
  const { rows: tables } = await queryDatabase(
    releasedUrl,
    `select table_name as name, array_agg(column_name::text) as columns from information_schema.columns
     where table_schema = 'public' and is_generated = 'NEVER' and table_name || '.' || column_name <> all($1)
     group by table_name`,
    [`{${MIGRATED_COLUMNS.join()}}`],
  );
  expect(tables).not.toHaveLength(0);

  for (const { name, columns } of tables) {
    const expectedRows = await readRows(releasedUrl, name, columns);
    const rows = await readRows(server.config.databaseUrl, name, columns);
    expect.soft(rows, name).toEqual(expect.arrayContaining(expectedRows));
  }
});
