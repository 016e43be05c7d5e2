import { loadContent } from '../features/content/loadContent.js';
import { runCommand } from './runCommand.js';

await runCommand(async (context) => {
  const itemCount = await loadContent(context);
  console.log(`Loaded ${itemCount} new content items.`);
});
