import { randomBytes, randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createSignedInUser, TEST_PASSWORD } from '../../../test/factories.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { MAX_CIPHERTEXT_LENGTH } from './schemas.js';
import { wills } from './tables.js';

const server = setUpTestServer();
let member: Awaited<ReturnType<typeof createSignedInUser>>;

beforeEach(async () => {
  member = await createSignedInUser(server, 'member');
});

function createChange(baseRevision: number, envelopeOverrides = {}) {
  const envelope = {
    keyId: '0123456789abcdef',
    nonce: randomBytes(24).toString('base64'),
    ciphertext: randomBytes(90).toString('base64'),
    ...envelopeOverrides,
  };
  return { changeId: randomUUID(), baseRevision, envelope };
}

function putWill(change: object) {
  return server.request.put('/will').set(member.headers).send(change);
}

function deleteWill(baseRevision: number) {
  return server.request
    .delete('/will')
    .set(member.headers)
    .send({ changeId: randomUUID(), baseRevision });
}

async function getWill({ headers } = member) {
  return (await server.request.get('/will').set(headers).expect(200)).body;
}

it('returns revision 0 before the first save', async () => {
  expect(await getWill()).toEqual({
    revision: 0,
    changeId: null,
    previousChangeIds: [],
    envelope: null,
  });
});

it('returns the latest envelope with its revision', async () => {
  const { changeId, envelope } = createChange(1);
  await putWill(createChange(0)).expect(200, { revision: 1 });

  await putWill({ changeId, baseRevision: 1, envelope }).expect(200);

  expect(await getWill()).toMatchObject({ revision: 2, changeId, envelope });
});

it('returns the first result for a repeated change', async () => {
  const change = createChange(0);
  await putWill(change);

  await putWill(change).expect(200, { revision: 1 });
});

it.each([0, 1, 3])(
  'refuses base revision %i at revision 2 and keeps the will',
  async (baseRevision) => {
    const change = createChange(1);
    await putWill(createChange(0));
    await putWill(change);

    const { body } = await putWill(createChange(baseRevision)).expect(409);

    expect(body.code).toBe('will_conflict');
    expect((await getWill()).envelope).toEqual(change.envelope);
  },
);

it.each([0, 1])(
  'accepts one of several concurrent writes on revision %i',
  async (baseRevision) => {
    if (baseRevision === 1) await putWill(createChange(0));

    const responses = await Promise.all(
      [1, 2, 3].map(() => putWill(createChange(baseRevision))),
    );

    const statuses = responses.map(({ status }) => status);
    expect(statuses.sort()).toEqual([200, 409, 409]);
  },
);

it('refuses a base revision whose successor cannot be stored', async () => {
  await putWill(createChange(2 ** 31 - 1)).expect(400);
});

it('erases the envelope on deletion', async () => {
  await putWill(createChange(0));

  await deleteWill(1).expect(200, { revision: 2 });

  expect(await server.db.select().from(wills)).toMatchObject([
    { envelope: null },
  ]);
});

it('refuses a stale draft after a deletion', async () => {
  await putWill(createChange(0));
  await deleteWill(1);

  await putWill(createChange(1)).expect(409);
});

it('refuses a stale deletion', async () => {
  await putWill(createChange(0));
  await putWill(createChange(1));

  await deleteWill(1).expect(409);
});

it.each([
  { ciphertext: '' },
  { ciphertext: 'Je lègue ma bibliothèque' },
  { nonce: 'AAAA' },
  { keyId: 'ABCDE-FGHJK' },
])('refuses the envelope %j', async (overrides) => {
  await putWill(createChange(0, overrides)).expect(400);
});

it.each([
  [MAX_CIPHERTEXT_LENGTH, 200],
  [MAX_CIPHERTEXT_LENGTH + 4, 400],
])('answers a ciphertext of %i characters with %i', async (length, status) => {
  const ciphertext = 'A'.repeat(length);

  await putWill(createChange(0, { ciphertext })).expect(status);
});

it('hides a will from another user', async () => {
  await putWill(createChange(0));
  const editor = await createSignedInUser(server, 'editor');

  expect((await getWill(editor)).envelope).toBeNull();
});

it('deletes the row with the account', async () => {
  await putWill(createChange(0));

  await server.request
    .delete('/account')
    .set(member.headers)
    .send({ password: TEST_PASSWORD })
    .expect(204);

  expect(await server.db.select().from(wills)).toEqual([]);
});

it('lists the 100 latest earlier changes, oldest first', async () => {
  const changes = Array.from({ length: 103 }, (_, index) =>
    createChange(index),
  );

  for (const change of changes) await putWill(change).expect(200);

  expect((await getWill()).previousChangeIds).toEqual(
    changes.slice(2, -1).map(({ changeId }) => changeId),
  );
});

it('refuses a base whose revision number now names another change', async () => {
  await putWill(createChange(0));

  await putWill({ ...createChange(1), baseChangeId: randomUUID() }).expect(409);
});
