import path from 'node:path';
import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database.js';
import type { Job } from '../../jobs/job.js';
import { deletePath, getGracePeriodCutoff } from './staleFiles.js';
import { getPublicMediaDirectory } from './storage.js';
import { media } from './tables.js';
import { MEDIA_CLEANUP_JOB_NAME, UUID_PATTERN } from './usage.js';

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

export function createMediaCleanupJob(mediaColumns: PgColumn[]): Job {
  return {
    name: MEDIA_CLEANUP_JOB_NAME,
    schedule: '30 * * * *',
    async run({ db, config }) {
      for (const id of await deleteUnusedRows(
        db,
        mediaColumns,
        getGracePeriodCutoff(),
      )) {
        await deletePath(path.join(getPublicMediaDirectory(config), id));
      }
    },
  };
}
