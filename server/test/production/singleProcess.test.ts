import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createDevice } from '../factories.js';
import { setUpMailInbox } from '../mailInbox.js';
import { connectPushClient } from '../pushClient.js';
import { startRefusingMailServer } from '../refusingMailServer.js';
import { setUpTestServer } from '../testServer.js';
import { countFailedJobs, startApiProcess } from './processes.js';
import { listTemporaryFiles, startEndlessUpload } from './uploads.js';
import {
  expectMailedAtLeastOnce,
  expectStoredOnce,
  startWorkload,
} from './workload.js';

const inbox = setUpMailInbox();
const server = setUpTestServer(inbox);

describe('start', () => {
  it('refuses a database that lacks a migration', async () => {
    const table = 'drizzle.__drizzle_migrations';
    const { rows } = await server.pool.query(
      `delete from ${table} where id = 1 returning hash, created_at`,
    );
    onTestFinished(() =>
      server.pool.query(
        `insert into ${table} values (1, $1, $2)`,
        Object.values(rows[0]),
      ),
    );

    await expect(startApiProcess(server)).rejects.toThrow('npm run db:migrate');
  });

  it('refuses a media directory that it cannot write to', async () => {
    const filePath = path.join(server.config.mediaDirectory, 'regular-file');
    await writeFile(filePath, '');

    await expect(
      startApiProcess(server, { MEDIA_DIRECTORY: filePath }),
    ).rejects.toThrow('MEDIA_DIRECTORY');
  });
});

it('exits with status 0 on SIGTERM, while a device is connected', async () => {
  const api = await startApiProcess(server);
  await connectPushClient(api.url, (await createDevice(server)).token);

  expect((await api.stop('SIGTERM')).exitCode).toBe(0);
});

it('removes the temporary file of an upload that the client abandons', async () => {
  const upload = await startEndlessUpload(server, server.url);

  upload.destroy();

  await expect.poll(() => listTemporaryFiles(server)).toEqual([]);
});

it('accepts requests while SMTP is down, and mails them when it is back', async () => {
  const api = await startApiProcess(server);
  const workload = await startWorkload(server, [api.url]);
  await workload.waitForRequests(4);

  await inbox.runDuringOutage(async () => {
    await workload.waitForRequests(8);
    await expect.poll(() => countFailedJobs(server)).toBeGreaterThan(0);
  });

  const acknowledged = await workload.stop();
  await expectStoredOnce(server, acknowledged);
  await expectMailedAtLeastOnce(inbox, acknowledged);
});

describe('logs', () => {
  const account = {
    email: 'private-address@oulfa.test',
    displayName: 'private-name',
    password: 'private-password',
  };

  it('hold no address, token, code, body or query string', async () => {
    const { request, url, stop } = await startApiProcess(server, {
      LOG_LEVEL: 'debug',
    });
    const device = await createDevice(server);
    request.set('X-Forwarded-For', '198.51.100.7');
    await request.post('/auth/signup').send(account).expect(204);
    await expect.poll(() => inbox.listMails()).toHaveLength(1);
    const [code] = (await inbox.listMails())[0].text.match(/^\d{6}$/m);
    const { body: session } = await request
      .post('/auth/verify')
      .send({ ...account, code })
      .expect(201);
    await request.get('/account').auth(session.token, { type: 'bearer' });
    await request.get('/questions/public?q=private-search').expect(200);
    await request.get('/attachments/private-link').expect(410);
    await request.get('/private-path').expect(404);
    await request.post('/devices').type('json').send('{private-body');
    await connectPushClient(url, device.token);

    const { output } = await stop();

    expect(output).toContain('"route":"/auth/verify"');
    expect(output).not.toMatch(/private-|198\.51\.100/);
    // Word boundaries, because a timestamp can contain any six digits.
    expect(output).not.toMatch(new RegExp(`(?<!"pid":)\\b${code}\\b`));
    expect(output).not.toContain(session.token);
    expect(output).not.toContain(device.token);
  });

  it('hold no address when the SMTP server quotes the recipient', async () => {
    const smtpUrl = await startRefusingMailServer();
    const api = await startApiProcess(server, { SMTP_URL: smtpUrl });
    await api.request.post('/auth/signup').send(account).expect(204);
    await expect.poll(() => countFailedJobs(server)).toBe(1);

    const { output } = await api.stop();

    expect(output).toContain('status 550');
    expect(output).not.toContain('private-');
  });
});
