import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { createContext, type Context } from '../src/context.js';
import { startHttpServer } from '../src/httpServer.js';

/** Starts another API instance, with its own pool, cache and listener, for the current test. */
export async function startSecondInstance({
  config,
}: Context): Promise<{ url: string; request: supertest.Agent }> {
  const context = await createContext(config);
  const httpServer = await startHttpServer(context);
  onTestFinished(async () => {
    await httpServer.stop();
    await context.pool.end();
  });
  const url = `http://127.0.0.1:${httpServer.port}`;
  return { url, request: supertest(url) };
}
