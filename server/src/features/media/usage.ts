import { and, eq, inArray } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { createValidationError } from '../../http/errors.js';
import { addJob } from '../../jobs/job.js';
import { media, type Media } from './tables.js';

export const MEDIA_CLEANUP_JOB_NAME = 'deleteUnusedMedia';

/** Valid as both a JavaScript and a PostgreSQL regular expression. */
export const UUID_PATTERN = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';

/** The id in the target of a Markdown image or link. */
const LINKED_MEDIA_ID = new RegExp(`(?<=\\]\\(/media/)${UUID_PATTERN}`, 'g');

export async function queueMediaCleanup(db: Database): Promise<void> {
  await addJob(db, MEDIA_CLEANUP_JOB_NAME, undefined);
}

/**
 * Call it in a transaction that adds, replaces or removes media references, with the
 * rows involved. The media that they no longer use is deleted after the commit.
 */
export async function trackMediaChange(
  transaction: Database,
  rows: unknown,
): Promise<void> {
  const ids = JSON.stringify(rows).match(new RegExp(UUID_PATTERN, 'g')) ?? [];
  await transaction
    .update(media)
    .set({ wasReferenced: true })
    .where(and(inArray(media.id, ids), eq(media.wasReferenced, false)));
  await queueMediaCleanup(transaction);
}

/** Throws a 400 error on `field` unless `id` is null or names a media row of `kind`. */
export async function requireMedia(
  db: Database,
  field: string,
  id: string | null,
  kind: Media['kind'],
): Promise<void> {
  if (id === null) return;
  const [row] = await db.select().from(media).where(eq(media.id, id));
  if (row?.kind !== kind) {
    throw createValidationError({
      [field]: 'Ce fichier n’est plus disponible ou ne convient pas ici.',
    });
  }
}

/** Throws a 400 error on the first text field of `input` that links to deleted media. */
export async function requireLinkedMedia(
  db: Database,
  input: object,
): Promise<void> {
  for (const [field, value] of Object.entries(input)) {
    if (typeof value !== 'string') continue;
    const ids = [...new Set(value.match(LINKED_MEDIA_ID))];
    if (ids.length === 0) continue;
    if ((await db.$count(media, inArray(media.id, ids))) < ids.length) {
      throw createValidationError({
        [field]:
          'Une image de ce texte n’est plus disponible. Retirez-la, puis insérez-la de nouveau.',
      });
    }
  }
}
