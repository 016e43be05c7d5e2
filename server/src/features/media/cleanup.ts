import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database.js';
import { getUploadDirectory } from '../../http/uploads.js';
import type { Job } from '../../jobs/job.js';
import { getPublicMediaDirectory } from './storage.js';
import { media } from './tables.js';
import { MEDIA_CLEANUP_JOB_NAME, UUID_PATTERN } from './usage.js';

/** How long an upload waits for its form to be saved. */
const GRACE_PERIOD_MS = 24 * 60 * 60_000;

function selectMentionedIds(column: PgColumn): SQL {
  return column.getSQLType() === 'uuid'
    ? sql`select ${column} as id from ${column.table}`
    : sql`select (regexp_matches(${column}::text, ${UUID_PATTERN}, 'g'))[1]::uuid as id from ${column.table}`;
}

/** Deletes the rows that no column of `mediaColumns` mentions, and returns their ids. */
async function deleteUnusedRows(
  db: Database,
  mediaColumns: PgColumn[],
  cutoff: Date,
): Promise<string[]> {
  const mentionedIds = sql.join(
    mediaColumns.map(selectMentionedIds),
    sql` union all `,
  );
  // Set operations stay linear when the statistics predate a bulk import; an anti-join does not.
  const { rows } = await db.execute<{ id: string }>(sql`
    with mentioned as (${mentionedIds}),
    marked as (
      update ${media} set was_referenced = true
      where id = any(array(
        select id from ${media} where not was_referenced
        intersect select id from mentioned))
    )
    delete from ${media}
    where id = any(array(
      select id from ${media} where was_referenced or created_at < ${cutoff}
      except select id from mentioned))
    returning id`);
  return rows.map(({ id }) => id);
}

function deletePath(entryPath: string): Promise<void> {
  return rm(entryPath, { recursive: true, force: true });
}

/** Deletes the entries of `directory` that are older than `cutoff` and not in `keptNames`. */
export async function deleteStaleEntries(
  directory: string,
  cutoff: Date,
  keptNames = new Set<string>(),
): Promise<void> {
  for (const name of await readdir(directory)) {
    if (keptNames.has(name)) continue;
    const entryPath = path.join(directory, name);
    if ((await stat(entryPath)).mtime < cutoff) await deletePath(entryPath);
  }
}

export function getCutoff(): Date {
  return new Date(Date.now() - GRACE_PERIOD_MS);
}

export function createMediaCleanupJob(mediaColumns: PgColumn[]): Job {
  return {
    name: MEDIA_CLEANUP_JOB_NAME,
    schedule: '30 * * * *',
    async run({ db, config }) {
      for (const id of await deleteUnusedRows(db, mediaColumns, getCutoff())) {
        await deletePath(path.join(getPublicMediaDirectory(config), id));
      }
    },
  };
}

/** Deletes the files that a crash or a rolled-back transaction left without a row. */
export const deleteOrphanFilesJob: Job = {
  name: 'deleteOrphanFiles',
  schedule: '40 3 * * *',
  async run({ db, config }) {
    const publicDirectory = getPublicMediaDirectory(config);
    await mkdir(publicDirectory, { recursive: true });
    const rows = await db.select({ id: media.id }).from(media);
    const ids = new Set(rows.map(({ id }) => id));
    await deleteStaleEntries(publicDirectory, getCutoff(), ids);
  },
};

/** Above the idle timeout of a request, so a running upload is never this old. */
const STALE_UPLOAD_MS = 10 * 60_000;

/** Deletes the partial uploads of a killed process. */
export const deleteStaleUploadsJob: Job = {
  name: 'deleteStaleUploads',
  schedule: '*/10 * * * *',
  run: ({ config }) =>
    deleteStaleEntries(
      getUploadDirectory(config),
      new Date(Date.now() - STALE_UPLOAD_MS),
    ),
};
