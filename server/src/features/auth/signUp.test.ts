import { describe, expect, it } from 'vitest';
import {
  createWrongCode,
  readAccount,
  receiveCode,
  signIn,
} from '../../../test/accounts.js';
import { createSignedInUser } from '../../../test/factories.js';
import { advanceFailedJobs } from '../../../test/jobs.js';
import { setUpMailInbox } from '../../../test/mailInbox.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { emailCodes, users } from './tables.js';

const inbox = setUpMailInbox();
const server = setUpTestServer(inbox);

const ACCOUNT = {
  displayName: 'Amina',
  email: 'amina@oulfa.test',
  password: 'dattes et lait',
};

function signUp(overrides = {}) {
  return server.request.post('/auth/signup').send({ ...ACCOUNT, ...overrides });
}

function verify(code, overrides = {}) {
  return server.request
    .post('/auth/verify')
    .send({ ...ACCOUNT, code, ...overrides });
}

async function requestCode(overrides = {}) {
  await signUp(overrides).expect(204);
  return receiveCode(server, inbox);
}

describe('sign-up', () => {
  it('creates a signed-in member with the mailed code', async () => {
    const { body } = await verify(await requestCode()).expect(201);

    const account = await readAccount(server, body.token).expect(200);
    expect(account.body).toMatchObject({
      email: ACCOUNT.email,
      displayName: 'Amina',
      role: 'member',
    });
  });

  it('ignores the case and surrounding spaces of the address', async () => {
    await verify(await requestCode({ email: ' Amina@Oulfa.TEST ' }));

    await signIn(server, 'AMINA@oulfa.test ', ACCOUNT.password).expect(200);
  });

  it('ignores a role and an id in the request', async () => {
    const id = '11111111-1111-4111-8111-111111111111';

    const { body } = await verify(await requestCode(), {
      role: 'editor',
      id,
      userId: id,
    });

    expect(body.user.role).toBe('member');
    expect(body.user.id).not.toBe(id);
  });

  it.each([
    ['email', 'amina@', 'Cette adresse e-mail est incorrecte.'],
    ['password', 'court', 'Il faut au moins 8 caractères.'],
    ['password', 'x'.repeat(201), 'Ne dépassez pas 200 caractères.'],
    ['displayName', '  ', 'Ce champ est obligatoire.'],
  ])('explains an invalid %s', async (field, value, message) => {
    const { body } = await signUp({ [field]: value }).expect(400);

    expect(body.fields).toEqual({ [field]: message });
  });

  it('refuses to sign in before the address is verified', async () => {
    await requestCode();

    await signIn(server, ACCOUNT.email, ACCOUNT.password).expect(401);
  });

  it.each(['before', 'after'])(
    'keeps only the owner’s password when someone else signs up %s the owner',
    async (order) => {
      const other = { password: 'le secret d’un autre' };
      await requestCode(order === 'before' ? other : {});
      const code = await requestCode(order === 'before' ? {} : other);

      await verify(code).expect(201);

      await signIn(server, ACCOUNT.email, other.password).expect(401);
      await signIn(server, ACCOUNT.email, ACCOUNT.password).expect(200);
    },
  );

  it('answers a known address like an unknown one, and mails it no code', async () => {
    await createSignedInUser(server, 'member', { email: ACCOUNT.email });

    await signUp().expect(204);
    await server.runJobs();

    const [mail] = await inbox.listMails();
    expect(mail.subject).toBe('Vous avez déjà un compte Oulfa');
    expect(await server.db.$count(emailCodes)).toBe(0);
  });
});

describe('code', () => {
  it('is accepted with spaces', async () => {
    const code = await requestCode();

    await verify(` ${code.slice(0, 3)} ${code.slice(3)} `).expect(201);
  });

  it('is stored hashed, for 10 minutes', async () => {
    await requestCode();

    const [row] = await server.db.select().from(emailCodes);
    expect(row.codeHash).toMatch(/^\$argon2id\$/);
    expect((row.expiresAt.getTime() - Date.now()) / 60_000).toBeCloseTo(10, 0);
  });

  it('is refused once expired', async () => {
    const code = await requestCode();
    await server.db.update(emailCodes).set({ expiresAt: new Date() });

    await verify(code).expect(400);
  });

  it('creates one account for concurrent requests', async () => {
    const code = await requestCode();

    await Promise.all([1, 2, 3].map(() => verify(code).expect(201)));

    expect(await server.db.$count(users)).toBe(1);
  });

  it('signs in again after a lost response', async () => {
    const code = await requestCode();
    await verify(code);

    const { body } = await verify(code).expect(201);

    await readAccount(server, body.token).expect(200);
  });

  it('is refused with another password once it is used', async () => {
    const code = await requestCode();
    await verify(code);

    await verify(code, { password: 'le secret d’un autre' }).expect(400);
  });

  it('is accepted after 600 attempts from the same IP address', async () => {
    const code = await requestCode();
    await verify(createWrongCode(code));
    await server.pool.query(
      `update rate_limits set points = 600 where key like 'codeAttemptByIpAddress%'`,
    );

    await verify(code).expect(201);
  });

  it('serves one purpose', async () => {
    const code = await requestCode();
    await createSignedInUser(server, 'member', { email: ACCOUNT.email });

    await server.request
      .post('/auth/password-reset/confirm')
      .send({ ...ACCOUNT, code })
      .expect(400);
  });

  it('serves one address', async () => {
    await verify(await requestCode(), { email: 'b@oulfa.test' }).expect(400);
  });

  it.each([
    [4, 201],
    [5, 400],
    [12, 400],
  ])(
    'after %i concurrent wrong attempts, answers %i to the right one',
    async (attemptCount, status) => {
      const code = await requestCode();
      await Promise.all(
        Array.from({ length: attemptCount }, () =>
          verify(createWrongCode(code)).expect(400),
        ),
      );

      await verify(code).expect(status);
    },
  );
});

describe('code mail', () => {
  it('is sent again after an SMTP outage', async () => {
    await signUp();
    await inbox.runDuringOutage(() => server.runJobs());
    await advanceFailedJobs(server);

    await verify(await receiveCode(server, inbox)).expect(201);
  });

  it('is limited to 5 an hour per address', async () => {
    for (let index = 0; index < 5; index += 1) await signUp().expect(204);

    await signUp().expect(429);
  });

  it('is limited per IP address', async () => {
    await signUp();
    await server.pool.query(
      `update rate_limits set points = 3000 where key like 'codeMailByIpAddress%'`,
    );

    await signUp({ email: 'b@oulfa.test' }).expect(429);
  });
});
