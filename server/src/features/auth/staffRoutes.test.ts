import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createSignedInUser, TEST_PASSWORD } from '../../../test/factories.js';
import { startSecondInstance } from '../../../test/secondInstance.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { sessions } from './tables.js';

const server = setUpTestServer();

function signIn(email, password = TEST_PASSWORD, request = server.request) {
  return request.post('/staff/auth/signin').send({ email, password });
}

it('gives an editor a token that opens the staff routes', async () => {
  const { email } = await createSignedInUser(server, 'editor');

  const { body } = await signIn(` ${email.toUpperCase()} `).expect(200);

  expect(body.user).not.toHaveProperty('passwordHash');
  await server.request
    .get('/staff/news')
    .auth(body.token, { type: 'bearer' })
    .expect(200);
});

it.each([
  ['a wrong password', 'editor', {}, 'incorrect'],
  ['a member', 'member', {}, TEST_PASSWORD],
  ['a deactivated editor', 'editor', { isActive: false }, TEST_PASSWORD],
])(
  'refuses %s as it refuses an unknown address',
  async (_name, role, overrides, password) => {
    const { email } = await createSignedInUser(server, role, overrides);

    const { body } = await signIn(email, password).expect(401);

    expect(body).toEqual((await signIn('inconnu@oulfa.test')).body);
  },
);

it('blocks an account on every instance after 10 failures', async () => {
  const { email } = await createSignedInUser(server, 'editor');
  const other = await startSecondInstance(server);
  await Promise.all(
    Array.from({ length: 10 }, () => signIn(email, 'incorrect').expect(401)),
  );

  const response = await signIn(email, TEST_PASSWORD, other.request).expect(
    429,
  );

  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

it('revokes the session at sign-out', async () => {
  const { headers } = await createSignedInUser(server, 'editor');

  await server.request.post('/staff/auth/signout').set(headers).expect(204);

  await server.request.get('/staff/news').set(headers).expect(401);
});

it('refuses an expired session', async () => {
  const { id, headers } = await createSignedInUser(server, 'editor');
  await server.db
    .update(sessions)
    .set({ expiresAt: new Date(0) })
    .where(eq(sessions.userId, id));

  await server.request.get('/staff/news').set(headers).expect(401);
});
