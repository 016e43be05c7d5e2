import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { readAccount, receiveCode, signIn } from '../../../test/accounts.js';
import {
  createDevice,
  createSignedInUser,
  TEST_PASSWORD,
} from '../../../test/factories.js';
import { setUpMailInbox } from '../../../test/mailInbox.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { devices } from '../devices/tables.js';
import { startSession } from './sessions.js';

const inbox = setUpMailInbox();
const server = setUpTestServer(inbox);

const NEW_PASSWORD = 'un tout autre secret';

function requestReset(email) {
  return server.request.post('/auth/password-reset').send({ email });
}

function confirmReset(email, code) {
  return server.request
    .post('/auth/password-reset/confirm')
    .send({ email, code, password: NEW_PASSWORD });
}

async function resetPassword({ email }) {
  await requestReset(email).expect(204);
  const code = await receiveCode(server, inbox);
  const { body } = await confirmReset(email, code).expect(200);
  return body;
}

async function createLinkedDevice(user) {
  const device = await createDevice(server);
  await server.request
    .put('/devices/session')
    .set({ ...device.headers, ...user.headers })
    .expect(204);
  return device;
}

async function getDeviceUserId({ id }) {
  const [row] = await server.db
    .select()
    .from(devices)
    .where(eq(devices.id, id));
  return row.userId;
}

describe('sign-in', () => {
  it('refuses a wrong password and an unknown address alike', async () => {
    const { email } = await createSignedInUser(server, 'member');

    const known = await signIn(server, email, 'incorrect').expect(401);
    const unknown = await signIn(server, 'x@oulfa.test', 'incorrect');

    expect([unknown.status, unknown.body]).toEqual([401, known.body]);
  });

  it('limits an account after 10 failures, and no other at the same IP address', async () => {
    const member = await createSignedInUser(server, 'member');
    const other = await createSignedInUser(server, 'member');
    await Promise.all(
      Array.from({ length: 10 }, () => signIn(server, member.email, 'x')),
    );

    await signIn(server, member.email, TEST_PASSWORD).expect(429);
    await signIn(server, other.email, TEST_PASSWORD).expect(200);
  });

  it('is limited per IP address', async () => {
    const { email } = await createSignedInUser(server, 'member');
    await signIn(server, 'x@oulfa.test', 'x');
    await server.pool.query(
      `update rate_limits set points = 5000 where key like 'signInByIpAddress%'`,
    );

    await signIn(server, email, TEST_PASSWORD).expect(429);
  });
});

describe('password reset', () => {
  it('replaces the password and signs in', async () => {
    const member = await createSignedInUser(server, 'member');

    const { token } = await resetPassword(member);

    await readAccount(server, token).expect(200);
    await signIn(server, member.email, TEST_PASSWORD).expect(401);
    await signIn(server, member.email, NEW_PASSWORD).expect(200);
  });

  it('revokes every session and unlinks its device', async () => {
    const member = await createSignedInUser(server, 'member');
    const device = await createLinkedDevice(member);

    await resetPassword(member);

    await readAccount(server, member.token).expect(401);
    expect(await getDeviceUserId(device)).toBeNull();
  });

  it('refuses a session to a sign-in that verified the previous password', async () => {
    const member = await createSignedInUser(server, 'member');

    await resetPassword(member);

    await expect(startSession(server.db, member)).rejects.toMatchObject({
      status: 401,
    });
  });

  it('answers a known and an unknown address alike', async () => {
    const { email } = await createSignedInUser(server, 'member');
    await requestReset(email).expect(204);
    await requestReset('x@oulfa.test').expect(204);

    const known = await confirmReset(email, '000000').expect(400);
    const unknown = await confirmReset('x@oulfa.test', '000000').expect(400);

    expect(unknown.body).toEqual(known.body);
  });

  it('mails neither an unknown address nor a deactivated user', async () => {
    const { email } = await createSignedInUser(server, 'scholar', {
      isActive: false,
    });
    await requestReset(email);
    await requestReset('x@oulfa.test');

    await server.runJobs();

    expect(await inbox.listMails()).toEqual([]);
  });
});

describe('device link', () => {
  it('follows the session of the request', async () => {
    const member = await createSignedInUser(server, 'member');

    const device = await createLinkedDevice(member);

    expect(await getDeviceUserId(device)).toBe(member.id);
  });

  it('ends at sign-out, with the session', async () => {
    const member = await createSignedInUser(server, 'member');
    const device = await createLinkedDevice(member);

    await server.request.post('/auth/signout').set(member.headers).expect(204);

    expect(await getDeviceUserId(device)).toBeNull();
    await readAccount(server, member.token).expect(401);
  });

  it('revokes the session of a sign-out made offline', async () => {
    const member = await createSignedInUser(server, 'member');
    const device = await createLinkedDevice(member);

    await server.request.put('/devices/session').set(device.headers);

    expect(await getDeviceUserId(device)).toBeNull();
    await readAccount(server, member.token).expect(401);
  });
});
