import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AddRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { users } from '../auth/tables.js';
import type { Feature } from '../feature.js';
import { deleteAccount } from './deleteAccount.js';
import { deletedAccounts } from './tables.js';

const accountStatusSchema = z
  .discriminatedUnion('status', [
    z.object({ status: z.enum(['existing', 'missing']) }),
    z.object({ status: z.literal('deleted'), deletionToken: z.uuid() }),
  ])
  .meta({ id: 'AccountStatus' });

/** These routes need no session: a phone calls them once its own is refused. */
export function registerAccountStatusRoutes(
  addRoute: AddRoute,
  features: Feature[],
): void {
  addRoute({
    method: 'get',
    path: '/accounts/{id}/status',
    summary:
      'Tell whether an account exists, was deleted, or is missing from a restored database',
    role: 'visitor',
    params: idParamsSchema,
    response: accountStatusSchema,
    async handle({ db, params: { id } }) {
      // In this order, a concurrent deletion is never taken for a missing account.
      if (await db.$count(users, eq(users.id, id))) {
        return { status: 'existing' as const };
      }
      const [deletion] = await db
        .select()
        .from(deletedAccounts)
        .where(eq(deletedAccounts.userId, id));
      return deletion
        ? { status: 'deleted' as const, deletionToken: deletion.deletionToken }
        : { status: 'missing' as const };
    },
  });

  addRoute({
    method: 'post',
    path: '/accounts/deletions',
    summary: 'Delete again an account that a restore brought back',
    role: 'visitor',
    body: z.object({ deletionToken: z.uuid() }),
    async handle({ db, body: { deletionToken } }) {
      const [user] = await db
        .select()
        .from(users)
        .where(eq(users.deletionToken, deletionToken));
      if (user) await deleteAccount(db, user, features);
    },
  });
}
