import { z } from 'zod';
import type { Database } from '../../db/database.js';
import type { AddRoute } from '../../http/route.js';
import { emailSchema } from '../../http/schemas.js';
import { getClient } from '../rateLimits/client.js';
import { requestCodeMail } from './codeMail.js';
import { createInvalidCodeError, redeemCode } from './codes.js';
import { resetSignInLimit, verifyCredentials } from './credentials.js';
import { verifyPassword } from './passwords.js';
import {
  codeSchema,
  credentialsSchema,
  displayNameSchema,
  newPasswordSchema,
  sessionSchema,
} from './schemas.js';
import { revokeSession, startSession } from './sessions.js';
import { userRole, type User } from './tables.js';
import { createUser, findUserByEmail, setPassword } from './users.js';

const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

/** A redeemed code signs in again only with the password that it set, so it grants nothing more than a sign-in. */
async function requireRepeatingUser(
  db: Database,
  { email, password }: { email: string; password: string },
): Promise<User> {
  const user = await findUserByEmail(db, email);
  if (user?.isActive && (await verifyPassword(user.passwordHash, password))) {
    return user;
  }
  throw createInvalidCodeError();
}

export function registerAuthRoutes(addRoute: AddRoute): void {
  // Only the verification stores a name and a password, so an unverified sign-up reserves nothing.
  addRoute({
    method: 'post',
    path: '/auth/signup',
    summary: 'Validate a sign-up and mail its verification code',
    role: 'visitor',
    body: signUpSchema,
    handle: ({ db, pool, body: { email }, request }) =>
      requestCodeMail(
        { db, pool },
        { email, purpose: 'sign_up' },
        getClient(request),
      ),
  });

  addRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Create the account with the mailed code, and sign in',
    role: 'visitor',
    body: signUpSchema.extend({ code: codeSchema }),
    response: sessionSchema,
    status: 201,
    async handle({ db, pool, body: { code, ...account }, request }) {
      const user = await redeemCode(
        { db, pool },
        {
          email: account.email,
          purpose: 'sign_up',
          code,
          client: getClient(request),
        },
        async (transaction, isRepeat) => {
          if (isRepeat) return requireRepeatingUser(transaction, account);
          if (await findUserByEmail(transaction, account.email)) {
            throw createInvalidCodeError();
          }
          return createUser(transaction, account);
        },
      );
      return startSession(db, user);
    },
  });

  addRoute({
    method: 'post',
    path: '/auth/signin',
    summary: 'Sign in to the app',
    role: 'visitor',
    body: credentialsSchema,
    response: sessionSchema,
    async handle({ db, pool, body, request }) {
      const user = await verifyCredentials(
        { db, pool },
        { ...body, client: getClient(request) },
        userRole.enumValues,
      );
      return startSession(db, user);
    },
  });

  addRoute({
    method: 'post',
    path: '/auth/signout',
    summary: 'Revoke the current session and unlink its device',
    role: 'member',
    handle: ({ db, caller }) => revokeSession(db, caller.user.sessionId),
  });

  addRoute({
    method: 'post',
    path: '/auth/password-reset',
    summary: 'Mail a password reset code if the address has an account',
    role: 'visitor',
    body: z.object({ email: emailSchema }),
    handle: ({ db, pool, body: { email }, request }) =>
      requestCodeMail(
        { db, pool },
        { email, purpose: 'password_reset' },
        getClient(request),
      ),
  });

  addRoute({
    method: 'post',
    path: '/auth/password-reset/confirm',
    summary:
      'Set the password with the mailed code, revoke every session, and sign in',
    role: 'visitor',
    body: z.object({
      email: emailSchema,
      code: codeSchema,
      password: newPasswordSchema,
    }),
    response: sessionSchema,
    async handle({ db, pool, body: { email, code, password }, request }) {
      const user = await redeemCode(
        { db, pool },
        { email, purpose: 'password_reset', code, client: getClient(request) },
        async (transaction, isRepeat) => {
          if (isRepeat)
            return requireRepeatingUser(transaction, { email, password });
          const current = await findUserByEmail(transaction, email);
          if (!current?.isActive) throw createInvalidCodeError();
          return setPassword(transaction, current.id, password);
        },
      );
      await resetSignInLimit(pool, email);
      return startSession(db, user);
    },
  });
}
