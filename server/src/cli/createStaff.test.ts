import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { createSignedInUser } from '../../test/factories.js';
import { createTestEnvironment } from '../../test/config.js';
import { setUpTestServer } from '../../test/testServer.js';

const server = setUpTestServer();

function runStaffCreate(email) {
  return promisify(execFile)(
    process.execPath,
    [
      '--import',
      'tsx',
      'src/cli/createStaff.ts',
      '--email',
      email,
      '--name',
      'Rédaction',
    ],
    { env: createTestEnvironment({ DATABASE_URL: server.config.databaseUrl }) },
  );
}

it('creates an editor who can sign in with the printed password', async () => {
  const { stdout } = await runStaffCreate('Premier@oulfa.test');

  const response = await server.request.post('/staff/auth/signin').send({
    email: 'premier@oulfa.test',
    password: stdout.trim().split(' ').at(-1),
  });

  expect(response.body.user.role).toBe('editor');
});

it('refuses an address that already has an account', async () => {
  const { email } = await createSignedInUser(server, 'member');

  await expect(runStaffCreate(email)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already exists'),
  });
});
