import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Config } from '../../config.js';
import type { Context } from '../../context.js';
import { getOnlyRow } from '../../db/database.js';
import { media, type Media } from './tables.js';

export type MediaContext = Pick<Context, 'db' | 'config'>;

export type MediaDescription = Omit<typeof media.$inferInsert, 'id'>;

/** Holds one directory per media id. Everything in it is public. */
export function getPublicMediaDirectory(config: Config): string {
  return path.join(config.mediaDirectory, 'public');
}

/** Holds one private directory per conversion, with the uploaded file. */
export function getConversionDirectory(config: Config, id = ''): string {
  return path.join(config.mediaDirectory, 'conversions', id);
}

export async function requireWritableMediaDirectory(
  config: Config,
): Promise<void> {
  const directory = getPublicMediaDirectory(config);
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new Error(
      `MEDIA_DIRECTORY (${config.mediaDirectory}) must be a directory that this user can write to.`,
      { cause: error },
    );
  }
}

export function getMediaUrl({
  id,
  fileName,
}: Pick<Media, 'id' | 'fileName'>): string {
  return `/media/${id}/${fileName}`;
}

/** Creates an asset from the files that `writeFiles` puts in its directory. */
export async function createMedia(
  { db, config }: MediaContext,
  writeFiles: (directory: string) => Promise<MediaDescription>,
): Promise<Media> {
  const id = randomUUID();
  const directory = path.join(getPublicMediaDirectory(config), id);
  await mkdir(directory, { recursive: true });
  try {
    const description = await writeFiles(directory);
    return getOnlyRow(
      await db
        .insert(media)
        .values({ ...description, id })
        .returning(),
    );
  } catch (error) {
    await rm(directory, { recursive: true, force: true });
    throw error;
  }
}
