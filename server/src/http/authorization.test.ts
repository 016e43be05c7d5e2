import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createDevice, createSignedInUser } from '../../test/factories.js';
import { operations } from '../../test/openApi.js';
import { setUpTestServer } from '../../test/testServer.js';
import { collectRoutes } from '../features/index.js';

const server = setUpTestServer();

const CALLERS = ['anonymous', 'device', 'member', 'scholar', 'editor'];

/** Written out, so that a route whose role changes fails the test. A new route needs its line. */
const ROUTES_BY_ROLE = {
  visitor: [
    'GET /account-deletion',
    'POST /account-deletion',
    'POST /accounts/deletions',
    'GET /accounts/{id}/status',
    'GET /arabic',
    'GET /attachments/{token}',
    'POST /auth/password-reset',
    'POST /auth/password-reset/confirm',
    'POST /auth/signin',
    'POST /auth/signup',
    'POST /auth/verify',
    'GET /calendar-events',
    'GET /month-announcements',
    'POST /devices',
    'GET /divine-names',
    'GET /glossary',
    'GET /guide',
    'GET /health/live',
    'GET /health/ready',
    'GET /invocations',
    'GET /lessons',
    'GET /lessons/{id}',
    'GET /media/{id}/{fileName}',
    'GET /manifest',
    'GET /news',
    'GET /news/{id}',
    'GET /packs/{id}',
    'GET /partners',
    'GET /privacy',
    'GET /procedures',
    'GET /questions/public',
    'GET /questions/public/{id}',
    'GET /quiz',
    'GET /quran/surahs',
    'GET /quran/surahs/{number}',
    'GET /share/news/{id}',
    'GET /share/news/{id}/preview',
    'POST /staff/auth/invitation',
    'POST /staff/auth/signin',
    'GET /travel',
  ],
  device: [
    'POST /openings',
    'PUT /devices/session',
    'POST /partner-requests',
    'GET /partner-requests',
    'DELETE /partner-requests/{id}',
    'GET /push/messages',
  ],
  member: [
    'GET /account',
    'PATCH /account',
    'DELETE /account',
    'PUT /account/password',
    'PUT /answer-reads',
    'PUT /reading-plans',
    'PUT /page-reads',
    'PUT /attempts',
    'POST /auth/signout',
    'PUT /bookmarks',
    'PUT /notification-preferences',
    'PUT /progress',
    'GET /questions',
    'POST /questions',
    'DELETE /questions/{id}',
    'DELETE /questions/{id}/consent',
    'GET /sync',
    'GET /will',
    'PUT /will',
    'DELETE /will',
  ],
  staff: ['POST /staff/auth/signout', 'GET /staff/guide-passage'],
  scholar: [
    'GET /staff/assigned-questions',
    'GET /staff/assigned-questions/{id}',
    'PUT /staff/assigned-questions/{id}/answer',
    'PUT /staff/assigned-questions/{id}/draft',
  ],
  editor: [
    'GET /staff/dashboard',
    'GET /staff/dashboard/work',
    'PUT /staff/dashboard/work-mail',
    'GET /staff/arabic-letters',
    'GET /staff/arabic-letters/{id}',
    'PUT /staff/arabic-letters/{id}',
    'GET /staff/calendar-events',
    'POST /staff/calendar-events',
    'GET /staff/calendar-events/{id}',
    'PUT /staff/calendar-events/{id}',
    'DELETE /staff/calendar-events/{id}',
    'GET /staff/hijri-months',
    'PUT /staff/month-announcements',
    'GET /staff/divine-names',
    'GET /staff/divine-names/{id}',
    'PUT /staff/divine-names/{id}',
    'GET /staff/glossary-terms',
    'POST /staff/glossary-terms',
    'GET /staff/glossary-terms/{id}',
    'PUT /staff/glossary-terms/{id}',
    'DELETE /staff/glossary-terms/{id}',
    'GET /staff/guide-items',
    'POST /staff/guide-items',
    'GET /staff/guide-items/{id}',
    'PUT /staff/guide-items/{id}',
    'DELETE /staff/guide-items/{id}',
    'POST /staff/guide-items/{id}/move',
    'GET /staff/invocations',
    'POST /staff/invocations',
    'GET /staff/invocations/{id}',
    'PUT /staff/invocations/{id}',
    'DELETE /staff/invocations/{id}',
    'POST /staff/invocations/{id}/move',
    'GET /staff/lesson-series',
    'POST /staff/lesson-series',
    'GET /staff/lesson-series/{id}',
    'PUT /staff/lesson-series/{id}',
    'DELETE /staff/lesson-series/{id}',
    'POST /staff/lesson-series/{id}/episodes',
    'POST /staff/lesson-series/{id}/move',
    'GET /staff/lessons',
    'POST /staff/lessons',
    'GET /staff/lessons/{id}',
    'PUT /staff/lessons/{id}',
    'DELETE /staff/lessons/{id}',
    'POST /staff/lessons/{id}/move',
    'POST /staff/media/images',
    'POST /staff/media/recordings',
    'GET /staff/media/recordings/{id}',
    'DELETE /staff/media/recordings/{id}/conversion',
    'GET /staff/news',
    'POST /staff/news',
    'GET /staff/news/{id}',
    'PUT /staff/news/{id}',
    'DELETE /staff/news/{id}',
    'POST /staff/news/{id}/notify',
    'GET /staff/occasions',
    'POST /staff/occasions',
    'GET /staff/occasions/{id}',
    'PUT /staff/occasions/{id}',
    'DELETE /staff/occasions/{id}',
    'POST /staff/occasions/{id}/move',
    'GET /staff/partner-requests',
    'GET /staff/partner-requests/{id}',
    'GET /staff/partner-requests/{id}/attachment',
    'POST /staff/partner-requests/{id}/mail',
    'PUT /staff/partner-requests/{id}/status',
    'GET /staff/partners',
    'POST /staff/partners',
    'GET /staff/partners/{id}',
    'PUT /staff/partners/{id}',
    'DELETE /staff/partners/{id}',
    'POST /staff/partners/{id}/move',
    'GET /staff/procedure-steps',
    'POST /staff/procedure-steps',
    'GET /staff/procedure-steps/{id}',
    'PUT /staff/procedure-steps/{id}',
    'DELETE /staff/procedure-steps/{id}',
    'POST /staff/procedure-steps/{id}/move',
    'GET /staff/questions',
    'GET /staff/questions/{id}',
    'PUT /staff/questions/{id}',
    'POST /staff/questions/{id}/rejection',
    'GET /staff/quiz-questions',
    'POST /staff/quiz-questions',
    'GET /staff/quiz-questions/{id}',
    'PUT /staff/quiz-questions/{id}',
    'DELETE /staff/quiz-questions/{id}',
    'GET /staff/quiz-themes',
    'POST /staff/quiz-themes',
    'GET /staff/quiz-themes/{id}',
    'PUT /staff/quiz-themes/{id}',
    'DELETE /staff/quiz-themes/{id}',
    'POST /staff/quiz-themes/{id}/move',
    'GET /staff/travel-countries',
    'POST /staff/travel-countries',
    'GET /staff/travel-countries/{id}',
    'PUT /staff/travel-countries/{id}',
    'DELETE /staff/travel-countries/{id}',
    'GET /staff/users',
    'POST /staff/users',
    'GET /staff/users/{id}',
    'PUT /staff/users/{id}',
    'DELETE /staff/users/{id}',
    'POST /staff/users/{id}/invitation',
    'GET /staff/vocabulary-lists',
    'POST /staff/vocabulary-lists',
    'GET /staff/vocabulary-lists/{id}',
    'PUT /staff/vocabulary-lists/{id}',
    'DELETE /staff/vocabulary-lists/{id}',
    'POST /staff/vocabulary-lists/{id}/move',
    'GET /staff/vocabulary-words',
    'POST /staff/vocabulary-words',
    'GET /staff/vocabulary-words/{id}',
    'PUT /staff/vocabulary-words/{id}',
    'DELETE /staff/vocabulary-words/{id}',
    'POST /staff/vocabulary-words/{id}/move',
  ],
};

const ROLE_BY_ROUTE = new Map(
  Object.entries(ROUTES_BY_ROLE).flatMap(([role, names]) =>
    names.map((name) => [name, role]),
  ),
);

/** Every user also sends a device token. */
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
      const { name, method, routePath } = operation;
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
      expected[name] = ALLOWED_CALLERS[ROLE_BY_ROUTE.get(name)]?.includes(
        caller,
      )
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

it('lists the role of every route', () => {
  expect([...ROLE_BY_ROUTE.keys()].sort()).toEqual(
    operations.map(({ name }) => name).sort(),
  );
});
