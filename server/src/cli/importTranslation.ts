import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { parseTranslation } from '../features/quran/parseTranslation.js';
import { replaceTranslation } from '../features/quran/replaceTranslation.js';
import { MEBIBYTE } from '../http/uploads.js';
import { resolveArgumentPath } from './resolveArgumentPath.js';
import { runCommand } from './runCommand.js';

const USAGE = `Usage: npm run translation:import -- FILE [--translator NAME]
  FILE is UTF-8 text, with one surah|verse|text line for each of the 6,236 verses`;

const MAX_FILE_BYTES = 20 * MEBIBYTE;

await runCommand(async ({ db }) => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { translator: { type: 'string' } },
  });
  const [argument] = positionals;
  if (!argument || positionals.length > 1) throw new Error(USAGE);

  const filePath = resolveArgumentPath(argument);
  const stats = await stat(filePath);
  if (!stats.isFile() || stats.size > MAX_FILE_BYTES) {
    throw new Error(`${filePath} must be a file of at most 20 MiB.`);
  }
  const translation = parseTranslation(await readFile(filePath, 'utf8'));
  await replaceTranslation(db, translation, values.translator?.trim() || null);
  console.log(`Replaced the French of ${translation.size} verses.`);
});
