import { parseArgs } from 'node:util';
import { z } from 'zod';
import { AUDIO_COLLECTIONS } from '../features/audioImport/collections.js';
import { formatReport } from '../features/audioImport/formatReport.js';
import { importAudio } from '../features/audioImport/importAudio.js';
import { resolveArgumentPath } from './resolveArgumentPath.js';
import { runCommand } from './runCommand.js';

const USAGE = `Usage: npm run audio:import -- quran|names DIRECTORY
  quran  one file per verse: 002255.mp3, 2-255.mp3, 002/255.mp3, or 1.mp3 to 6236.mp3
  names  one file per name, starting with its number: 1.mp3 to 99.mp3`;

const PROGRESS_STEP_PERCENT = 5;

const argumentsSchema = z.tuple([z.enum(['quran', 'names']), z.string()]);

let nextPercent = 0;

function printProgress(doneCount: number, totalCount: number): void {
  const percent = Math.floor((doneCount / totalCount) * 100);
  if (percent < nextPercent && doneCount < totalCount) return;
  nextPercent = percent + PROGRESS_STEP_PERCENT;
  console.log(`${percent}% (${doneCount} of ${totalCount} files)`);
}

await runCommand(async (context) => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const { data, error } = argumentsSchema.safeParse(positionals);
  if (error) throw new Error(USAGE);

  const [collectionName, directory] = data;
  const report = await importAudio(
    context,
    AUDIO_COLLECTIONS[collectionName],
    resolveArgumentPath(directory),
    printProgress,
  );
  console.log(formatReport(report));
  if (report.unreadablePaths.length > 0) process.exitCode = 1;
});
