import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../config.js';
import { DAY_MS } from '../durations.js';
import { getUploadDirectory } from '../http/uploads.js';
import { BACKUP_RETENTION_DAYS } from '../sharedRules.js';
import { copyNewFiles } from './copyNewFiles.js';
import { runPostgresTool } from './runPostgresTool.js';

export const DUMP_FILE_NAME = 'database.dump';
export const MEDIA_DIRECTORY_NAME = 'media';

/** The margin covers the interval between two daily runs. */
const RETENTION_MS = (BACKUP_RETENTION_DAYS - 2) * DAY_MS;

const INCOMPLETE_SUFFIX = '.incomplete';

/** Other entries of the directory are never deleted. */
const NAME_PATTERN = /^\d{4}-\d\d-\d\dT\d{6}Z(\.incomplete)?$/;

/** Such as `2027-01-11T013000Z`, so that names sort by time. */
function toBackupName(time: number): string {
  return new Date(time).toISOString().replace(/:|\.\d+/g, '');
}

async function listBackupNames(directory: string): Promise<string[]> {
  const names = await readdir(directory);
  return names.filter((name) => NAME_PATTERN.test(name)).sort();
}

async function deleteExpiredBackups(directory: string): Promise<void> {
  const cutoffName = toBackupName(Date.now() - RETENTION_MS);
  for (const name of await listBackupNames(directory)) {
    if (name >= cutoffName) continue;
    await rm(path.join(directory, name), { recursive: true });
  }
}

function checkDirectories({ mediaDirectory }: Config, directory: string): void {
  if (!existsSync(mediaDirectory)) {
    throw new Error(`MEDIA_DIRECTORY (${mediaDirectory}) does not exist.`);
  }
  if (`${directory}${path.sep}`.startsWith(`${mediaDirectory}${path.sep}`)) {
    throw new Error(`${directory} must be outside MEDIA_DIRECTORY.`);
  }
}

/** Writes the database and the media to a new subdirectory of `directory`, and returns its path. */
export async function createBackup(
  config: Config,
  directory: string,
): Promise<string> {
  checkDirectories(config, directory);
  await mkdir(directory, { recursive: true, mode: 0o700 });
  const previousName = (await listBackupNames(directory)).findLast(
    (name) => !name.endsWith(INCOMPLETE_SUFFIX),
  );
  const backupPath = path.join(directory, toBackupName(Date.now()));
  const workPath = backupPath + INCOMPLETE_SUFFIX;
  const copyMedia = (): Promise<void> =>
    copyNewFiles(
      config.mediaDirectory,
      path.join(workPath, MEDIA_DIRECTORY_NAME),
      {
        linkDirectory:
          previousName &&
          path.join(directory, previousName, MEDIA_DIRECTORY_NAME),
        excludedDirectory: getUploadDirectory(config),
      },
    );

  await mkdir(workPath, { mode: 0o700 });
  try {
    // A file is written before its row and deleted after it, so the two copies hold every file of the dump.
    await copyMedia();
    await runPostgresTool(
      'pg_dump',
      ['--format=custom', `--file=${path.join(workPath, DUMP_FILE_NAME)}`],
      config.databaseUrl,
    );
    await copyMedia();
    await rename(workPath, backupPath);
  } finally {
    await rm(workPath, { recursive: true, force: true });
  }
  await deleteExpiredBackups(directory);
  return backupPath;
}
