import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createDevice, createSignedInUser } from '../../test/factories.js';
import { operations } from '../../test/openApi.js';
import { setUpTestServer } from '../../test/testServer.js';
import { collectRoutes } from '../features/index.js';

const server = setUpTestServer();

const CALLERS = ['anonymous', 'device', 'member', 'scholar', 'editor'];

/** Written out, not derived from the server's own table. Every user also sends a device token. */
const ALLOWED_CALLERS = {
  visitor: CALLERS,
  device: ['device', 'member', 'scholar', 'editor'],
  member: ['member', 'scholar', 'editor'],
  staff: ['scholar', 'editor'],
  scholar: ['scholar'],
  editor: ['editor'],
};

const REFUSAL_CODES = ['unauthenticated', 'unknown_device', 'forbidden'];

async function createHeaders(caller) {
  if (caller === 'anonymous') return {};
  const device = await createDevice(server);
  if (caller === 'device') return device.headers;
  const user = await createSignedInUser(server, caller);
  return { ...device.headers, ...user.headers };
}

function isSignOut({ routePath }) {
  return routePath.endsWith('/signout');
}

it.each(CALLERS)(
  'lets the caller "%s" reach the routes of its role, and no other',
  async (caller) => {
    const sharedHeaders = await createHeaders(caller);
    const actual = {};
    const expected = {};

    for (const operation of operations) {
      const { name, method, routePath, role } = operation;
      const headers = isSignOut(operation)
        ? await createHeaders(caller)
        : sharedHeaders;
      const url = routePath.replace(/\{\w+\}/g, () => randomUUID());
      const { status, body } = await server.request[method](url).set(headers);
      if (status >= 500) actual[name] = `failed with ${status}`;
      else
        actual[name] = REFUSAL_CODES.includes(body?.code)
          ? 'refused'
          : 'allowed';
      expected[name] = ALLOWED_CALLERS[role].includes(caller)
        ? 'allowed'
        : 'refused';
    }

    expect(actual).toEqual(expected);
  },
);

it('walks every route that the server mounts', () => {
  const mounted = collectRoutes().map(
    (route) => `${route.method.toUpperCase()} ${route.path}`,
  );

  expect(operations.map(({ name }) => name).sort()).toEqual(mounted.sort());
});

it('reserves every back-office route to staff, except the two that sign in', () => {
  const openRoutes = operations
    .filter(({ routePath }) => routePath.startsWith('/staff/'))
    .filter(({ role }) => ALLOWED_CALLERS[role].includes('member'));

  expect(openRoutes.map(({ name }) => name).sort()).toEqual([
    'POST /staff/auth/invitation',
    'POST /staff/auth/signin',
  ]);
});

it('lets an anonymous caller write only to sign in, register a device or delete an account', () => {
  const anonymousWrites = operations
    .filter(({ role, method }) => role === 'visitor' && method !== 'get')
    .filter(({ routePath }) => !routePath.includes('/auth/'));

  expect(anonymousWrites.map(({ name }) => name).sort()).toEqual([
    'POST /account-deletion',
    'POST /devices',
  ]);
});
