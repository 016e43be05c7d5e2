import { access, constants, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '../../http/errors.js';
import { invalidateCache } from '../../http/responseCache.js';
import { storeRecording } from '../media/recordings.js';
import {
  getPublicMediaDirectory,
  type MediaContext,
} from '../media/storage.js';
import type { Media } from '../media/tables.js';
import { trackMediaChange } from '../media/usage.js';
import type { AudioCollection, AudioTarget } from './collections.js';
import { matchFiles } from './matchFiles.js';

/** The files of a batch are read concurrently. */
const BATCH_SIZE = 24;

type Outcome = 'imported' | 'unchanged' | 'unreadable';

export interface ImportReport {
  importedCount: number;
  unchangedCount: number;
  unreadablePaths: string[];
  unrecognizedPaths: string[];
  /** Targets for which the directory has no file. They keep any recording that they had. */
  missingIds: string[];
}

async function isReadableFile(filePath: string): Promise<boolean> {
  return access(filePath, constants.R_OK).then(
    async () => (await stat(filePath)).isFile(),
    () => false,
  );
}

/** An identical file keeps its URL, so that phones do not download it again. */
async function isAlreadyStored(
  { config }: MediaContext,
  sourcePath: string,
  { id, fileName, sizeBytes }: Media,
): Promise<boolean> {
  const storedPath = path.join(getPublicMediaDirectory(config), id, fileName);
  if ((await stat(sourcePath)).size !== sizeBytes) return false;
  if (!(await isReadableFile(storedPath))) return false;
  return (await readFile(sourcePath)).equals(await readFile(storedPath));
}

async function importFile(
  context: MediaContext,
  sourcePath: string,
  { audio, setAudioId }: AudioTarget,
): Promise<Outcome> {
  if (!(await isReadableFile(sourcePath))) return 'unreadable';
  if (audio && (await isAlreadyStored(context, sourcePath, audio))) {
    return 'unchanged';
  }
  try {
    const recording = await storeRecording(context, sourcePath);
    if (recording.kind !== 'audio') return 'unreadable';
    await setAudioId(recording.id);
    return 'imported';
  } catch (error) {
    // Any other error, such as a full disk, would repeat for every file.
    if (error instanceof ApiError) return 'unreadable';
    throw error;
  }
}

/** Commits each file by itself, so that a second run continues an interrupted one. */
export async function importAudio(
  context: MediaContext,
  collection: AudioCollection,
  directory: string,
  onProgress: (doneCount: number, totalCount: number) => void,
): Promise<ImportReport> {
  const { db } = context;
  const targets = await collection.listTargets(db);
  if (targets.length === 0) {
    throw new Error('The database has no content: run npm run content:load.');
  }
  const { pathsByTargetId, unrecognizedPaths } = await matchFiles(
    directory,
    collection,
    targets,
  );
  const files = targets.flatMap((target) => {
    const filePath = pathsByTargetId.get(target.id);
    return filePath ? [{ target, filePath }] : [];
  });

  const outcomes: Outcome[] = [];
  while (outcomes.length < files.length) {
    const batchOutcomes = await Promise.all(
      files
        .slice(outcomes.length, outcomes.length + BATCH_SIZE)
        .map(({ target, filePath }) =>
          importFile(context, path.join(directory, filePath), target),
        ),
    );
    if (batchOutcomes.includes('imported')) {
      await invalidateCache(db, [collection.cacheTopic]);
    }
    outcomes.push(...batchOutcomes);
    onProgress(outcomes.length, files.length);
  }

  const listFiles = (outcome: Outcome): typeof files =>
    files.filter((_, index) => outcomes[index] === outcome);
  await trackMediaChange(
    db,
    listFiles('imported').map(({ target }) => target.audio?.id),
  );
  return {
    importedCount: listFiles('imported').length,
    unchangedCount: listFiles('unchanged').length,
    unreadablePaths: listFiles('unreadable').map(({ filePath }) => filePath),
    unrecognizedPaths,
    missingIds: targets
      .filter(({ id }) => !pathsByTargetId.has(id))
      .map(({ id }) => id),
  };
}
