import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import { ApiError, requireRow } from '../../http/errors.js';
import type { AddRoute } from '../../http/route.js';
import { confirmPassword } from '../auth/credentials.js';
import {
  displayNameSchema,
  newPasswordSchema,
  passwordSchema,
  userSchema,
} from '../auth/schemas.js';
import { users } from '../auth/tables.js';
import { setPassword } from '../auth/users.js';
import type { Feature } from '../feature.js';
import { deleteAccount } from './deleteAccount.js';

export function registerAccountRoutes(
  addRoute: AddRoute,
  features: Feature[],
): void {
  addRoute({
    method: 'get',
    path: '/account',
    summary: 'Read the current user',
    role: 'member',
    response: userSchema,
    handle: ({ caller }) => Promise.resolve(caller.user),
  });

  addRoute({
    method: 'patch',
    path: '/account',
    summary: 'Change the display name',
    role: 'member',
    body: z.object({ displayName: displayNameSchema }),
    response: userSchema,
    handle: async ({ db, caller, body: { displayName } }) =>
      requireRow(
        await db
          .update(users)
          .set({
            displayName,
            version: sql`${users.version} + 1`,
            updatedAt: new Date(),
          })
          .where(eq(users.id, caller.user.id))
          .returning(),
      ),
  });

  addRoute({
    method: 'put',
    path: '/account/password',
    summary: 'Change the password and revoke the other sessions',
    role: 'member',
    body: z.object({
      password: passwordSchema,
      newPassword: newPasswordSchema,
    }),
    async handle({ db, pool, caller: { user }, body }) {
      // After a lost response, the new password is already the current one.
      await confirmPassword(pool, user, [body.password, body.newPassword]);
      await db.transaction((transaction) =>
        setPassword(transaction, user.id, body.newPassword, user.sessionId),
      );
    },
  });

  addRoute({
    method: 'delete',
    path: '/account',
    summary: 'Delete the member and all its data. Staff get 403',
    role: 'member',
    body: z.object({ password: passwordSchema }),
    async handle({ db, pool, caller: { user }, body }) {
      if (user.role !== 'member') {
        throw new ApiError(
          403,
          'staff_account',
          'Un compte de l’équipe ne se supprime pas depuis l’application.',
        );
      }
      await confirmPassword(pool, user, [body.password]);
      await deleteAccount(db, user, features);
    },
  });
}
