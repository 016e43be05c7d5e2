import type { AddRoute } from '../../http/route.js';
import { verifyCredentials } from './credentials.js';
import { credentialsSchema, sessionSchema } from './schemas.js';
import { createSession, deleteSession } from './sessions.js';

const STAFF_SESSION_LIFETIME_MS = 7 * 24 * 60 * 60_000;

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
        { ...body, ipAddress: request.ip },
        ['editor', 'scholar'],
      );
      const token = await createSession(db, user.id, STAFF_SESSION_LIFETIME_MS);
      return { token, user };
    },
  });

  addRoute({
    method: 'post',
    path: '/staff/auth/signout',
    summary: 'Revoke the current back-office session',
    role: 'staff',
    handle: ({ db, caller }) => deleteSession(db, caller.user.sessionId),
  });
}
