import { describe, expect, it } from 'vitest';
import { readAccount, signIn } from '../../../test/accounts.js';
import {
  createDevice,
  createSignedInUser,
  TEST_PASSWORD,
} from '../../../test/factories.js';
import { waitUntilQueryBlocks } from '../../../test/locks.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { devices } from '../devices/tables.js';
import { memberRecords } from '../sync/tables.js';
import { deleteAccount } from './deleteAccount.js';

const server = setUpTestServer();

function changePassword({ headers }, password = TEST_PASSWORD) {
  return server.request
    .put('/account/password')
    .set(headers)
    .send({ password, newPassword: 'un tout autre secret' });
}

function requestDeletion({ headers }, password = TEST_PASSWORD) {
  return server.request.delete('/account').set(headers).send({ password });
}

function putBookmark({ headers }, targetId = '1:1') {
  const value = { targetType: 'verse', targetId };
  return server.request
    .put('/bookmarks')
    .set(headers)
    .send({ items: [{ key: `verse:${targetId}`, value, changedAt: 1 }] });
}

it('changes the name, and neither the role nor another user', async () => {
  const member = await createSignedInUser(server, 'member');
  const other = await createSignedInUser(server, 'member');

  const { body } = await server.request
    .patch('/account')
    .set(member.headers)
    .send({ displayName: ' Amina ', role: 'editor', userId: other.id });

  expect(body).toMatchObject({
    id: member.id,
    displayName: 'Amina',
    role: 'member',
  });
});

describe('password change', () => {
  it('keeps the current session and revokes the others', async () => {
    const member = await createSignedInUser(server, 'member');
    const { body } = await signIn(server, member.email, TEST_PASSWORD);

    await changePassword(member).expect(204);

    await readAccount(server, member.token).expect(200);
    await readAccount(server, body.token).expect(401);
    await signIn(server, member.email, 'un tout autre secret').expect(200);
  });

  it('requires the current password', async () => {
    const member = await createSignedInUser(server, 'member');

    const { body } = await changePassword(member, 'incorrect').expect(400);

    expect(body.fields).toEqual({ password: 'Mot de passe incorrect.' });
  });
});

describe('account deletion', () => {
  it('removes the member’s records only, and unlinks its devices', async () => {
    const member = await createSignedInUser(server, 'member');
    const other = await createSignedInUser(server, 'member');
    await createDevice(server, member.id);
    await Promise.all([putBookmark(member), putBookmark(other)]);

    await requestDeletion(member).expect(204);

    expect(await server.db.select().from(memberRecords)).toMatchObject([
      { userId: other.id },
    ]);
    expect(await server.db.select().from(devices)).toMatchObject([
      { userId: null },
    ]);
    await signIn(server, member.email, TEST_PASSWORD).expect(401);
  });

  it('lets another device’s queue recreate nothing', async () => {
    const member = await createSignedInUser(server, 'member');
    const { body } = await signIn(server, member.email, TEST_PASSWORD);
    await requestDeletion(member);

    const headers = { Authorization: `Bearer ${body.token}` };
    await putBookmark({ headers }).expect(401);
  });

  it('completes while another device is in the middle of a sync', async () => {
    const member = await createSignedInUser(server, 'member');
    await putBookmark(member, '1:1');
    let concurrentSync;
    async function beforeUserDeletion() {
      concurrentSync = putBookmark(member, '1:2').then();
      await waitUntilQueryBlocks(server);
    }

    await deleteAccount(server.db, member, [{ beforeUserDeletion }]);

    expect((await concurrentSync).status).toBe(401);
  });

  it('requires the password', async () => {
    const member = await createSignedInUser(server, 'member');

    await requestDeletion(member, 'incorrect').expect(400);

    await readAccount(server, member.token).expect(200);
  });

  it.each(['editor', 'scholar'] as const)(
    'is refused to a %s',
    async (role) => {
      await requestDeletion(await createSignedInUser(server, role)).expect(403);
    },
  );

  it('runs each feature’s hook while the member’s rows still exist', async () => {
    const member = await createSignedInUser(server, 'member');
    await putBookmark(member);
    const calls = [];
    async function beforeUserDeletion(transaction, userId) {
      calls.push([userId, await transaction.$count(memberRecords)]);
    }

    await deleteAccount(server.db, member, [{}, { beforeUserDeletion }]);

    expect(calls).toEqual([[member.id, 1]]);
  });

  it('is blocked by no foreign key of any feature', async () => {
    const { rows } = await server.pool.query(
      `select conname from pg_constraint
       where confrelid = 'users'::regclass and confdeltype not in ('c', 'n')`,
    );

    expect(rows).toEqual([]);
  });
});

it('accepts a password change that is repeated after a lost response', async () => {
  const member = await createSignedInUser(server, 'member');
  await changePassword(member);

  await changePassword(member).expect(204);
});
