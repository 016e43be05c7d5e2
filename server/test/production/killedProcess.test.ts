import { utimes } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { deleteStaleUploadsJob } from '../../src/features/media/staleFiles.js';
import { getUploadDirectory } from '../../src/http/uploads.js';
import { setUpMailInbox } from '../mailInbox.js';
import { setUpTestServer } from '../testServer.js';
import { startApiProcess, startSmtpStub } from './processes.js';
import { listTemporaryFiles, startEndlessUpload } from './uploads.js';
import {
  expectMailedAtLeastOnce,
  expectStoredOnce,
  startWorkload,
} from './workload.js';

const inbox = setUpMailInbox();
const server = setUpTestServer(inbox);

it('removes the partial upload of a killed process at the next cleanup', async () => {
  const api = await startApiProcess(server);
  await startEndlessUpload(server, api.url);
  await api.stop('SIGKILL');
  const [name] = await listTemporaryFiles(server);
  const lastWrite = new Date(Date.now() - 11 * 60_000);
  const filePath = path.join(getUploadDirectory(server.config), name);
  await utimes(filePath, lastWrite, lastWrite);

  await deleteStaleUploadsJob.run(server);

  expect(await listTemporaryFiles(server)).toEqual([]);
});

it('stores and mails every request when a process is killed in the middle of its jobs', async () => {
  // This SMTP server never answers, so the first process dies with jobs locked.
  let smtpConnectionCount = 0;
  const silentSmtpUrl = await startSmtpStub(() => (smtpConnectionCount += 1));
  const [killed, survivor] = await Promise.all([
    startApiProcess(server, { SMTP_URL: silentSmtpUrl }),
    startApiProcess(server),
  ]);
  const workload = await startWorkload(server, [killed.url, survivor.url]);
  await expect.poll(() => smtpConnectionCount).toBeGreaterThan(0);
  await workload.waitForRequests(8);

  await killed.stop('SIGKILL');
  await workload.waitForRequests(8);

  const acknowledged = await workload.stop();
  await expectStoredOnce(server, acknowledged);
  await expectMailedAtLeastOnce(inbox, acknowledged);
});
