import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { and, eq, lt } from 'drizzle-orm';
import { DAY_MS, MINUTE_MS } from '../../durations.js';
import { getUploadDirectory } from '../../http/uploads.js';
import type { Job } from '../../jobs/job.js';
import { getConversionDirectory, getPublicMediaDirectory } from './storage.js';
import { media, recordingConversions } from './tables.js';

/** How long an upload waits for its form to be saved. */
const GRACE_PERIOD_MS = DAY_MS;

export function deletePath(entryPath: string): Promise<void> {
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

export function getGracePeriodCutoff(): Date {
  return new Date(Date.now() - GRACE_PERIOD_MS);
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
    await deleteStaleEntries(publicDirectory, getGracePeriodCutoff(), ids);
  },
};

/** Long enough for an editor to come back and read the cause. */
const FAILED_CONVERSION_RETENTION_MS = 30 * DAY_MS;

export const deleteStaleConversionsJob: Job = {
  name: 'deleteStaleConversions',
  schedule: '50 3 * * *',
  async run({ db, config }) {
    const { id, status, createdAt } = recordingConversions;
    const cutoff = new Date(Date.now() - FAILED_CONVERSION_RETENTION_MS);
    await db
      .delete(recordingConversions)
      .where(and(eq(status, 'failed'), lt(createdAt, cutoff)));
    const directory = getConversionDirectory(config);
    await mkdir(directory, { recursive: true });
    const rows = await db.select({ id }).from(recordingConversions);
    await deleteStaleEntries(
      directory,
      getGracePeriodCutoff(),
      new Set(rows.map((row) => row.id)),
    );
  },
};

/** Above the idle timeout of a request, so a running upload is never this old. */
const STALE_UPLOAD_MS = 10 * MINUTE_MS;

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
