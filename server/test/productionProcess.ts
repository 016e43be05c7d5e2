import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, open, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import type { Config } from '../src/config.js';
import { serverDirectory } from '../src/paths.js';
import { createTestEnvironment } from './config.js';

export interface ProductionProcess {
  url: string;
  processId: number;
  /** Resolves to the exit code, and to all that the process wrote to stdout and stderr. */
  stop(signal?: NodeJS.Signals): Promise<ProcessResult>;
}

interface ProcessResult {
  exitCode: number | null;
  output: string;
}

/** Starts dist/ on the database, media and SMTP server of `config`. Rejects with its output if it exits. */
export async function startProductionProcess(
  config: Config,
  overrides: NodeJS.ProcessEnv = {},
): Promise<ProductionProcess> {
  // A file, because a pipe would make the caller pay for the request log.
  const logDirectory = await mkdtemp(path.join(tmpdir(), 'oulfa-log-'));
  const logPath = path.join(logDirectory, 'server.log');
  const logFile = await open(logPath, 'a');
  const child = spawn(process.execPath, ['dist/src/main.js'], {
    cwd: serverDirectory,
    stdio: ['ignore', logFile.fd, logFile.fd],
    env: createTestEnvironment({
      NODE_ENV: 'production',
      DATABASE_URL: config.databaseUrl,
      MEDIA_DIRECTORY: config.mediaDirectory,
      SMTP_URL: config.smtpUrl,
      LOG_LEVEL: 'info',
      ...overrides,
    }),
  });
  const exit = once(child, 'exit');
  let result: Promise<ProcessResult> | undefined;

  async function collectResult(): Promise<ProcessResult> {
    await exit;
    await logFile.close();
    const output = await readFile(logPath, 'utf8');
    await rm(logDirectory, { recursive: true });
    return { exitCode: child.exitCode, output };
  }

  function stop(signal?: NodeJS.Signals): Promise<ProcessResult> {
    child.kill(signal);
    return (result ??= collectResult());
  }

  while (child.exitCode === null && child.signalCode === null) {
    const port = (await readFile(logPath, 'utf8')).match(/"port":(\d+)/)?.[1];
    if (port) {
      const url = `http://${config.host}:${port}`;
      return { url, processId: child.pid!, stop };
    }
    await delay(50);
  }
  const { exitCode, output } = await stop();
  throw new Error(`The server exited with code ${exitCode}:\n${output}`);
}
