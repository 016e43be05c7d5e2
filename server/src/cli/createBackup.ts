import { parseArgs } from 'node:util';
import { createBackup } from '../backup/createBackup.js';
import { resolveArgumentPath } from './resolveArgumentPath.js';
import { runCommand } from './runCommand.js';

const USAGE = 'Usage: npm run backup:create -- DIRECTORY';

await runCommand(async ({ config }) => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const [directory] = positionals;
  if (!directory || positionals.length > 1) throw new Error(USAGE);

  const backupPath = await createBackup(config, resolveArgumentPath(directory));
  console.log(`Created ${backupPath}`);
});
