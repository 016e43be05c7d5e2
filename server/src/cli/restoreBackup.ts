import { parseArgs } from 'node:util';
import { restoreBackup } from '../backup/restoreBackup.js';
import { resolveArgumentPath } from './resolveArgumentPath.js';
import { runCommand } from './runCommand.js';

const USAGE = 'Usage: npm run backup:restore -- BACKUP [--replace]';

await runCommand(async (context) => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { replace: { type: 'boolean', default: false } },
  });
  const [argument] = positionals;
  if (!argument || positionals.length > 1) throw new Error(USAGE);

  const backupPath = resolveArgumentPath(argument);
  await restoreBackup(context, backupPath, { canReplace: values.replace });
  console.log(`Restored ${backupPath}`);
});
