import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { preview } from 'vite';
import { expect } from '@playwright/test';
import { createApiProxy } from '../../dev/preview/createApiProxy';
import { createPrintPlugin } from '../../dev/preview/createPrintPlugin';
import { dropDatabase, generateDatabaseUrl } from '../../server/dev/databases';

const START_TIMEOUT_MS = 150_000;

export interface Backend {
  apiUrl: string;
  previewUrl: string;
  mailInboxUrl: string;
  databaseUrl: string;
  stop(): Promise<void>;
}

function getLoopbackUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}

/** Starts the development server on a new database, and serves the built preview in front of it. */
export async function startBackend({
  hasDemoData = true,
} = {}): Promise<Backend> {
  const [apiPort, inboxPort, smtpPort, previewPort] = await Promise.all([
    getPort(),
    getPort(),
    getPort(),
    getPort(),
  ]);
  const apiUrl = getLoopbackUrl(apiPort);
  const databaseUrl = generateDatabaseUrl('oulfa_e2e');
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'oulfa-media-'));
  const server = spawn('node', ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: String(apiPort),
      PUBLIC_URL: apiUrl,
      MAIL_INBOX_PORT: String(inboxPort),
      MAIL_SMTP_PORT: String(smtpPort),
      MEDIA_DIRECTORY: mediaDirectory,
      DEMO_DATA: hasDemoData ? 'on' : 'off',
    },
  });
  const serverExit = once(server, 'exit');
  await Promise.race([
    expect(() => fetch(`${apiUrl}/health/ready`)).toPass({
      timeout: START_TIMEOUT_MS,
      intervals: [200],
    }),
    serverExit,
  ]);
  if (server.exitCode !== null) {
    throw new Error(`The server exited with code ${server.exitCode}`);
  }

  const previewServer = await preview({
    configFile: false,
    logLevel: 'silent',
    plugins: [createPrintPlugin()],
    build: { outDir: '.output/preview' },
    preview: {
      host: '127.0.0.1',
      port: previewPort,
      proxy: createApiProxy(apiUrl),
    },
  });

  return {
    apiUrl,
    previewUrl: getLoopbackUrl(previewPort),
    mailInboxUrl: getLoopbackUrl(inboxPort),
    databaseUrl,
    async stop() {
      await previewServer.close();
      server.kill();
      await serverExit;
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}
