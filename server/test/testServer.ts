import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateDatabaseUrl,
} from '../dev/databases.js';
import { createContext, type Context } from '../src/context.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { collectJobs } from '../src/features/index.js';
import { getPublicMediaDirectory } from '../src/features/media/storage.js';
import { startHttpServer, type HttpServer } from '../src/httpServer.js';
import { createTaskList, getWorkerOptions } from '../src/jobs/worker.js';
import { createTestConfig } from './config.js';
import { createReleasedDatabase } from './release/releasedDatabase.js';

/** Its fields are set in `beforeAll`: read them inside tests and hooks. */
export interface TestServer extends Context {
  url: string;
  request: supertest.Agent;
  /** Runs the queued jobs that are due. No job runs by itself in a test. */
  runJobs(): Promise<void>;
  /** For a test that writes rows directly after a cached route has answered. */
  clearCache(): void;
}

interface TestServerOptions {
  /** Keeps rows between tests, for a file that loads content once. */
  keepsData?: boolean;
  /** Starts from the database of version 1.0.0, and migrates it. Implies `keepsData`. */
  isUpgraded?: boolean;
  /** Returns configuration variables to override. */
  getEnvironment?(): NodeJS.ProcessEnv;
}

async function deleteAllData({ pool, config }: Context): Promise<void> {
  const { rows } = await pool.query<{ tablename: string }>(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  // Foreign keys are checked at the end of a statement, so the order is free.
  const deletions = rows.map(
    ({ tablename }, index) => `d${index} as (delete from "${tablename}")`,
  );
  await pool.query(`with ${deletions.join()} select`);
  // `complete_jobs` skips locked jobs, which a killed process leaves behind.
  await pool.query(`
    select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs));
    select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`);
  await rm(getPublicMediaDirectory(config), { recursive: true, force: true });
}

/** Gives the test file its own database and HTTP server, emptied before each test. */
export function setUpTestServer(options: TestServerOptions = {}): TestServer {
  const server = {} as TestServer;
  let httpServer: HttpServer;

  beforeAll(async () => {
    const databaseUrl = generateDatabaseUrl('oulfa_test');
    if (options.isUpgraded) await createReleasedDatabase(databaseUrl);
    else
      await createDatabaseIfMissing(databaseUrl, inject('templateDatabaseUrl'));
    const context = await createContext(
      createTestConfig({
        DATABASE_URL: databaseUrl,
        MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'oulfa-media-')),
        ...options.getEnvironment?.(),
      }),
    );
    if (options.isUpgraded) await migrateDatabase(context);
    httpServer = await startHttpServer(context);
    const url = `http://127.0.0.1:${httpServer.port}`;
    Object.assign(server, {
      ...context,
      url,
      request: supertest(url),
      runJobs: () =>
        runOnce(
          getWorkerOptions(context),
          createTaskList(context, collectJobs()),
        ),
      clearCache: () => httpServer.cache.clear(),
    } satisfies TestServer);
  });

  beforeEach(async () => {
    if (!options.keepsData && !options.isUpgraded) await deleteAllData(server);
    server.clearCache();
  });

  afterAll(async () => {
    await httpServer.stop();
    await server.pool.end();
    await dropDatabase(server.config.databaseUrl);
    await rm(server.config.mediaDirectory, { recursive: true });
  });

  return server;
}
