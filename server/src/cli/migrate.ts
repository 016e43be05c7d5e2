import { migrateDatabase } from '../db/migrate.js';
import { runCommand } from './runCommand.js';

await runCommand(async (context) => {
  await migrateDatabase(context);
  console.log('The database schema is up to date.');
});
