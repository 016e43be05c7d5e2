import { runCommand } from './cli/runCommand.js';
import { requireMigratedDatabase } from './db/migrate.js';
import { requireWritableMediaDirectory } from './features/media/storage.js';
import { serveUntilSignal } from './serve.js';

await runCommand(async (context) => {
  await requireMigratedDatabase(context);
  await requireWritableMediaDirectory(context.config);
  await serveUntilSignal(context, (port) =>
    context.logger.info({ host: context.config.host, port }, 'listening'),
  );
});
