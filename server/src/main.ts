import { runCommand } from './cli/runCommand.js';
import { serveUntilSignal } from './serve.js';

await runCommand((context) =>
  serveUntilSignal(context, (port) =>
    context.logger.info({ host: context.config.host, port }, 'listening'),
  ),
);
