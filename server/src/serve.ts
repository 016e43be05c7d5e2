import type { Context } from './context.js';
import { collectJobs } from './features/index.js';
import { startHttpServer } from './httpServer.js';
import { startWorker } from './jobs/worker.js';

/** Runs the API and the job worker until SIGINT or SIGTERM, then drains both. */
export async function serveUntilSignal(
  context: Context,
  onListening: (port: number) => void,
): Promise<void> {
  const server = await startHttpServer(context);
  const worker = startWorker(context, collectJobs());
  const signalReceived = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  onListening(server.port);

  context.logger.info({ signal: await signalReceived }, 'shutting down');
  await server.stop();
  await worker.stop();
}
