import { access, constants, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Context } from '../context.js';
import { copyNewFiles } from './copyNewFiles.js';
import { DUMP_FILE_NAME, MEDIA_DIRECTORY_NAME } from './createBackup.js';
import { runPostgresTool } from './runPostgresTool.js';

/** `pg_restore --clean` would fail on the tables of migrations that are newer than the dump. */
const EMPTY_DATABASE_SQL =
  'drop schema if exists public, drizzle, graphile_worker cascade; create schema public';

async function checkDump(dumpPath: string): Promise<void> {
  try {
    await access(dumpPath, constants.R_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(
      `${dumpPath} is not readable (${code}): give a backup's directory that this user can read.`,
      { cause: error },
    );
  }
}

async function checkDatabase(
  { pool }: Context,
  canReplace: boolean,
): Promise<void> {
  const tables = await pool.query(
    `select from pg_tables where schemaname = 'public'`,
  );
  if (tables.rowCount && !canReplace) {
    throw new Error(
      'The database is not empty. Add --replace to erase its contents.',
    );
  }
  const { rowCount } = await pool.query(`
    select from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
  if (rowCount) {
    throw new Error(
      `The database has ${rowCount} other connection(s): stop the server first.`,
    );
  }
}

/** One transaction replaces the contents, so a damaged dump changes nothing. */
async function replaceDatabase(
  databaseUrl: string,
  dumpPath: string,
): Promise<void> {
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'oulfa-restore-'));
  const scriptOption = `--file=${path.join(workDirectory, 'database.sql')}`;
  try {
    await runPostgresTool('pg_restore', [
      '--no-owner',
      '--no-privileges',
      scriptOption,
      dumpPath,
    ]);
    await runPostgresTool(
      'psql',
      [
        '--no-psqlrc',
        '--quiet',
        '--single-transaction',
        '--set=ON_ERROR_STOP=1',
        `--command=${EMPTY_DATABASE_SQL}`,
        scriptOption,
      ],
      databaseUrl,
    );
  } finally {
    await rm(workDirectory, { recursive: true });
  }
}

/** The schema stays that of the backup. Media files that the backup lacks stay, until the job that deletes files without a row. */
export async function restoreBackup(
  context: Context,
  backupPath: string,
  { canReplace }: { canReplace: boolean },
): Promise<void> {
  const { databaseUrl, mediaDirectory } = context.config;
  const dumpPath = path.join(backupPath, DUMP_FILE_NAME);
  await checkDump(dumpPath);
  await checkDatabase(context, canReplace);
  await copyNewFiles(
    path.join(backupPath, MEDIA_DIRECTORY_NAME),
    mediaDirectory,
  );
  await replaceDatabase(databaseUrl, dumpPath);
}
