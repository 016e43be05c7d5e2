import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import type { Context } from '../../src/context.js';
import {
  startProductionProcess,
  type ProductionProcess,
} from '../productionProcess.js';

/** Tells the connections of the processes from those of the test. */
const APPLICATION_NAME = 'oulfa_process_under_test';

export interface ApiProcess extends ProductionProcess {
  request: supertest.Agent;
}

/** Starts the production build for the current test. */
export async function startApiProcess(
  { config }: Context,
  overrides: NodeJS.ProcessEnv = {},
): Promise<ApiProcess> {
  const apiProcess = await startProductionProcess(config, {
    PGAPPNAME: APPLICATION_NAME,
    ...overrides,
  });
  onTestFinished(async () => {
    await apiProcess.stop('SIGKILL');
  });
  return { ...apiProcess, request: supertest.agent(apiProcess.url) };
}

/** Cuts the connections of the processes to the test's database, and no other. */
export async function terminateConnections({ pool }: Context): Promise<void> {
  await pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = $1`,
    [APPLICATION_NAME],
  );
}

/** Starts a faulty SMTP server for the current test, and returns its SMTP_URL. */
export async function startSmtpStub(
  handleConnection: (socket: Socket) => void,
): Promise<string> {
  const stub = createServer((socket) => {
    // A killed process resets its connection.
    socket.on('error', () => socket.destroy()).resume();
    handleConnection(socket);
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void stub.close());
  await once(stub, 'listening');
  return `smtp://127.0.0.1:${(stub.address() as AddressInfo).port}`;
}

export async function countFailedJobs({ pool }: Context): Promise<number> {
  const { rows } = await pool.query(
    'select from graphile_worker.jobs where last_error is not null',
  );
  return rows.length;
}
