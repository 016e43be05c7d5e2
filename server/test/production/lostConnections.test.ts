import { expect, it, onTestFinished } from 'vitest';
import {
  createDevice,
  createNewsItem,
  createSignedInUser,
} from '../factories.js';
import { setUpMailInbox } from '../mailInbox.js';
import { connectPushClient } from '../pushClient.js';
import { setUpTestServer } from '../testServer.js';
import { listNewsTitles, publishNews } from '../news.js';
import { startApiProcess, terminateConnections } from './processes.js';
import { listTemporaryFiles } from './uploads.js';
import {
  expectMailedAtLeastOnce,
  expectStoredOnce,
  startWorkload,
} from './workload.js';

const inbox = setUpMailInbox();
const server = setUpTestServer(inbox);

/** Runs `statement` in a transaction, and returns the function that commits it. */
async function holdLock(statement) {
  const client = await server.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query(`begin; ${statement}`);
  return () => client.query('commit');
}

async function waitForBlockedQuery(pattern) {
  const countBlockedQueries = async () =>
    (
      await server.pool.query(
        `select from pg_stat_activity
         where datname = current_database() and wait_event_type = 'Lock' and query like $1`,
        [pattern],
      )
    ).rowCount;
  await expect.poll(countBlockedQueries).toBeGreaterThan(0);
}

it('stores and mails every request while its connections are cut repeatedly', async () => {
  const api = await startApiProcess(server);
  const workload = await startWorkload(server, [api.url]);

  for (let cutCount = 0; cutCount < 6; cutCount += 1) {
    await workload.waitForRequests(5);
    await terminateConnections(server);
  }

  const acknowledged = await workload.stop();
  await expectStoredOnce(server, acknowledged);
  await expectMailedAtLeastOnce(inbox, acknowledged);
  expect(await listTemporaryFiles(server)).toEqual([]);
});

it('notifies its devices and refreshes its cache after a cut', async () => {
  const api = await startApiProcess(server);
  const device = await createDevice(server);
  const client = await connectPushClient(api.url, device.token);
  await listNewsTitles(api.request);

  await terminateConnections(server);
  await publishNews(server, server.request);

  expect((await client.waitForFrame('message')).message.title).toBe('Collecte');
  await expect.poll(() => listNewsTitles(api.request)).toEqual(['Collecte']);
});

it('caches pages again once its listener has reconnected', async () => {
  const api = await startApiProcess(server);
  const device = await createDevice(server);
  const client = await connectPushClient(api.url, device.token);
  await terminateConnections(server);
  await client.waitForFrame('newsChanged');
  await expect.poll(() => listNewsTitles(api.request)).toEqual([]);

  // A direct insert invalidates nothing, so only a cached page omits it.
  await createNewsItem(server);

  expect(await listNewsTitles(api.request)).toEqual([]);
});

it('keeps running jobs after a cut while it records the result of one', async () => {
  const api = await startApiProcess(server);
  const requestReset = ({ email }) =>
    api.request.post('/auth/password-reset').send({ email }).expect(204);
  const firstMember = await createSignedInUser(server, 'member');
  const secondMember = await createSignedInUser(server, 'member');
  const releaseUsers = await holdLock('lock table users');
  await requestReset(firstMember);
  await waitForBlockedQuery('%from "users"%');
  const releaseJobs = await holdLock(
    'select from graphile_worker._private_jobs for update',
  );
  await releaseUsers();
  await waitForBlockedQuery('delete from%_private_jobs%');

  await terminateConnections(server);
  await releaseJobs();

  await expect
    .poll(async () => (await api.request.get('/health/ready')).status)
    .toBe(200);
  await requestReset(secondMember);
  await expect
    .poll(async () => (await inbox.listMails()).map(({ to }) => to[0].address))
    .toContain(secondMember.email);
});
