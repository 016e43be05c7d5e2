import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { readAccount, signIn } from '../../../test/accounts.js';
import { createSignedInUser, TEST_PASSWORD } from '../../../test/factories.js';
import { setUpMailInbox } from '../../../test/mailInbox.js';
import { createQuestion } from '../../../test/questions.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { staffInvitations } from '../auth/tables.js';
import { questions } from '../questions/tables.js';

const inbox = setUpMailInbox();
const server = setUpTestServer(inbox);

const SCHOLAR = {
  email: 'savant@oulfa.test',
  displayName: 'Savant invité',
  role: 'scholar',
  scholarTitle: 'Imam',
};

let editor;

beforeEach(async () => {
  editor = await createSignedInUser(server, 'editor');
});

function invite(overrides = {}) {
  return server.request
    .post('/staff/users')
    .set(editor.headers)
    .send({ ...SCHOLAR, ...overrides });
}

function update(user, changes, caller = editor) {
  return server.request
    .put(`/staff/users/${user.id}`)
    .set(caller.headers)
    .send({ ...user, ...changes });
}

function deleteUser({ id }) {
  return server.request.delete(`/staff/users/${id}`).set(editor.headers);
}

async function receiveToken() {
  await server.runJobs();
  const mail = (await inbox.listMails()).at(-1);
  return mail.text.match(/\/admin\/#\/invitation\?token=(\S+)/)[1];
}

function accept(token) {
  return server.request
    .post('/staff/auth/invitation')
    .send({ token, password: TEST_PASSWORD });
}

describe('invitation', () => {
  it('lets a scholar choose a password and sign in to the back office', async () => {
    await invite().expect(201);

    await accept(await receiveToken()).expect(200);

    const { body } = await server.request
      .post('/staff/auth/signin')
      .send({ email: SCHOLAR.email, password: TEST_PASSWORD });
    expect(body.user.role).toBe('scholar');
  });

  it('is mailed once when its creation is repeated', async () => {
    const id = randomUUID();
    await invite({ id });
    await server.runJobs();

    await invite({ id }).expect(201);
    await server.runJobs();

    expect(await inbox.listMails()).toHaveLength(1);
  });

  it('goes to a corrected address', async () => {
    const { body: user } = await invite({ email: 'erreur@oulfa.test' });

    await update(user, { email: SCHOLAR.email }).expect(200);

    expect((await accept(await receiveToken())).body.email).toBe(SCHOLAR.email);
  });

  it('loses its first link once its address is corrected', async () => {
    const { body: user } = await invite({ email: 'erreur@oulfa.test' });
    const token = await receiveToken();

    await update(user, { email: SCHOLAR.email });

    await accept(token).expect(400);
  });

  it('can be deleted, which makes the scholar’s questions pending', async () => {
    const { body: user } = await invite();
    await createQuestion(server, {
      userId: editor.id,
      status: 'assigned',
      scholarId: user.id,
    });

    await deleteUser(user).expect(204);

    expect(await server.db.select().from(questions)).toMatchObject([
      { status: 'pending', scholarId: null },
    ]);
  });

  it.each([
    ['readdressed', (user) => update(user, { email: 'autre@oulfa.test' })],
    ['given another role', (user) => update(user, { role: 'editor' })],
    ['deleted', deleteUser],
  ])('cannot be %s once accepted', async (_name, change) => {
    const { body: user } = await invite();
    await accept(await receiveToken());
    const { body: current } = await server.request
      .get(`/staff/users/${user.id}`)
      .set(editor.headers);

    expect((await change(current)).body.code).toBe('no_pending_invitation');
  });

  it('is accepted once', async () => {
    await invite();
    const token = await receiveToken();
    await accept(token);

    await accept(token).expect(400);
  });

  it('expires', async () => {
    await invite();
    const token = await receiveToken();
    await server.db.update(staffInvitations).set({ expiresAt: new Date() });

    await accept(token).expect(400);
  });

  it('is replaced by a new one', async () => {
    const { body } = await invite();
    const previousToken = await receiveToken();

    await server.request
      .post(`/staff/users/${body.id}/invitation`)
      .set(editor.headers)
      .expect(204);

    const token = await receiveToken();
    await accept(previousToken).expect(400);
    await accept(token).expect(200);
  });

  it('is void once the user is deactivated', async () => {
    const { body } = await invite();
    const token = await receiveToken();
    await update(body, { isActive: false });

    await accept(token).expect(400);
  });

  it('requires a scholar’s title', async () => {
    const { body } = await invite({ scholarTitle: ' ' }).expect(400);

    expect(body.fields).toHaveProperty('scholarTitle');
  });

  it('refuses an address that has an account', async () => {
    const { email } = await createSignedInUser(server, 'member');

    const { body } = await invite({ email }).expect(400);

    expect(body.fields).toHaveProperty('email');
  });
});

describe('staff list', () => {
  it('filters active scholars', async () => {
    await createSignedInUser(server, 'scholar', { isActive: false });
    await invite();

    const { body } = await server.request
      .get('/staff/users?role=scholar&isActive=true')
      .set(editor.headers);

    expect(body.items).toMatchObject([
      { ...SCHOLAR, isInvitationPending: true },
    ]);
  });

  it('leaves out members', async () => {
    await createSignedInUser(server, 'member');

    const list = await server.request.get('/staff/users').set(editor.headers);

    expect(list.body.items).toMatchObject([{ id: editor.id }]);
  });
});

describe('staff update', () => {
  it('changes a scholar’s title', async () => {
    const scholar = await createSignedInUser(server, 'scholar');

    const { body } = await update(scholar, { scholarTitle: 'Juriste' });

    expect(body).toMatchObject({ scholarTitle: 'Juriste', version: 2 });
  });

  it('answers 404 for a member', async () => {
    const member = await createSignedInUser(server, 'member');

    await update({ id: member.id }, { isActive: false, version: 1 }).expect(
      404,
    );
  });

  it('refuses a stale version', async () => {
    const scholar = await createSignedInUser(server, 'scholar');
    await update(scholar, { scholarTitle: 'Juriste' });

    await update(scholar, { scholarTitle: 'Enseignant' }).expect(409);
  });

  it('refuses a deactivated user’s sign-in', async () => {
    const scholar = await createSignedInUser(server, 'scholar');

    await update(scholar, { isActive: false }).expect(200);

    await signIn(server, scholar.email, TEST_PASSWORD).expect(401);
  });

  it('restores no session at reactivation', async () => {
    const scholar = await createSignedInUser(server, 'scholar');
    const { body } = await update(scholar, { isActive: false });

    await update(body, { isActive: true }).expect(200);

    await readAccount(server, scholar.token).expect(401);
  });

  it('keeps the last editor, even when another one is invited', async () => {
    await invite({ role: 'editor' }).expect(201);

    const { body } = await update(editor, { isActive: false }).expect(409);

    expect(body.code).toBe('last_editor');
  });

  it('keeps one of two editors who deactivate themselves at once', async () => {
    const other = await createSignedInUser(server, 'editor');

    const responses = await Promise.all(
      [editor, other].map((user) => update(user, { isActive: false }, user)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});
