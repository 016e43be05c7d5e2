import type { AddRoute } from '../../http/route.js';
import { getClient } from '../rateLimits/client.js';
import { verifyCredentials } from './credentials.js';
import { credentialsSchema, sessionSchema } from './schemas.js';
import { revokeSession, startSession } from './sessions.js';

export function registerStaffAuthRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'post',
    path: '/staff/auth/signin',
    summary: 'Sign in to the back office',
    role: 'visitor',
    body: credentialsSchema,
    response: sessionSchema,
    async handle({ db, pool, body, request }) {
      const user = await verifyCredentials(
        { db, pool },
        { ...body, client: getClient(request) },
        ['editor', 'scholar'],
      );
      return startSession(db, user);
    },
  });

  addRoute({
    method: 'post',
    path: '/staff/auth/signout',
    summary: 'Revoke the current back-office session',
    role: 'staff',
    handle: ({ db, caller }) => revokeSession(db, caller.user.sessionId),
  });
}
