import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { AudioCollection, AudioTarget } from './collections.js';

const AUDIO_FILE_NAME = /^[^.].*\.(mp3|m4a)$/i;

interface MatchedFiles {
  /** Paths relative to the directory. */
  pathsByTargetId: Map<string, string>;
  /** Audio files whose name designates no target. */
  unrecognizedPaths: string[];
}

/** Searches `directory` and its subdirectories. Throws when two files name one target. */
export async function matchFiles(
  directory: string,
  collection: AudioCollection,
  targets: AudioTarget[],
): Promise<MatchedFiles> {
  const filePaths = (await readdir(directory, { recursive: true }))
    .filter((filePath) => AUDIO_FILE_NAME.test(path.basename(filePath)))
    .sort();
  // The name of `directory` itself may be a surah's number.
  const idsByFullPath = collection.identifyFiles(
    filePaths.map((filePath) => path.join(directory, filePath)),
  );

  const targetIds = new Set(targets.map(({ id }) => id));
  const pathsByTargetId = new Map<string, string>();
  const unrecognizedPaths: string[] = [];
  for (const filePath of filePaths) {
    const id = idsByFullPath.get(path.join(directory, filePath));
    if (id === null) continue;
    if (id === undefined || !targetIds.has(id)) {
      unrecognizedPaths.push(filePath);
    } else if (pathsByTargetId.has(id)) {
      throw new Error(
        `${pathsByTargetId.get(id)} and ${filePath} are both the audio of ${id}. Remove one of them.`,
      );
    } else {
      pathsByTargetId.set(id, filePath);
    }
  }
  if (pathsByTargetId.size === 0) {
    throw new Error(`No MP3 or M4A file in ${directory} has an expected name.`);
  }
  return { pathsByTargetId, unrecognizedPaths };
}
