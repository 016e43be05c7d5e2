import { parseArgs } from 'node:util';
import { restoreBackup } from '../backup/restoreBackup.js';
import { migrateDatabase } from '../db/migrate.js';
import { resolveArgumentPath } from './resolveArgumentPath.js';
import { runCommand } from './runCommand.js';

const USAGE =
  'Usage: npm run backup:restore -- BACKUP [--replace] [--no-migrate]';

await runCommand(async (context) => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      replace: { type: 'boolean', default: false },
      'no-migrate': { type: 'boolean', default: false },
    },
  });
  const [argument] = positionals;
  if (!argument || positionals.length > 1) throw new Error(USAGE);

  const backupPath = resolveArgumentPath(argument);
  await restoreBackup(context, backupPath, { canReplace: values.replace });
  if (!values['no-migrate']) await migrateDatabase(context);
  console.log(`Restored ${backupPath}`);
});
