import { parseArgs } from 'node:util';
import { loadContent } from '../features/content/loadContent.js';
import { runCommand } from './runCommand.js';

function printKeys(heading: string, keys: string[]): void {
  if (keys.length > 0) console.log([heading, ...keys].join('\n  '));
}

await runCommand(async (context) => {
  const { values } = parseArgs({
    options: { overwrite: { type: 'string', multiple: true } },
  });
  const report = await loadContent(context, values.overwrite);
  console.log(`Loaded ${report.newItemCount} new content items.`);
  printKeys('Corrected:', report.correctedKeys);
  printKeys(
    'Kept as an editor saved them, although the shipped text differs. To replace one, run again with --overwrite <key>:',
    report.skippedKeys,
  );
});
