import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createSignedInUser, TEST_PASSWORD } from '../../../test/factories.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { deletedAccounts } from './tables.js';

const server = setUpTestServer();
let member;

beforeEach(async () => {
  member = await createSignedInUser(server, 'member');
});

async function getStatus(id = member.id) {
  return (await server.request.get(`/accounts/${id}/status`).expect(200)).body;
}

function deleteMember() {
  return server.request
    .delete('/account')
    .set(member.headers)
    .send({ password: TEST_PASSWORD })
    .expect(204);
}

function repeatDeletion(deletionToken) {
  return server.request
    .post('/accounts/deletions')
    .send({ deletionToken })
    .expect(204);
}

it('discloses no token for an existing account', async () => {
  expect(await getStatus()).toEqual({ status: 'existing' });
});

it('reports an unknown id as missing', async () => {
  expect(await getStatus(randomUUID())).toEqual({ status: 'missing' });
});

it('reports a deletion', async () => {
  await deleteMember();

  expect(await getStatus()).toMatchObject({ status: 'deleted' });
});

it('deletes again an account that a restore brought back', async () => {
  await deleteMember();
  const { deletionToken } = await getStatus();
  await server.db.delete(deletedAccounts);
  await createSignedInUser(server, 'member', member);

  await repeatDeletion(deletionToken);

  expect(await getStatus()).toMatchObject({ status: 'deleted' });
});

it('deletes nothing with another token', async () => {
  await repeatDeletion(randomUUID());

  expect(await getStatus()).toEqual({ status: 'existing' });
});
