import { z } from 'zod';
import {
  createStaffListSchema,
  listStaffRows,
  staffListQuerySchema,
} from '../../http/crudList.js';
import { ApiError } from '../../http/errors.js';
import {
  clientIdSchema,
  createChangesSchema,
} from '../../http/recordChanges.js';
import type { AddRoute } from '../../http/route.js';
import { createTextSchema, idParamsSchema } from '../../http/schemas.js';
import { newPasswordSchema, userSchema } from '../auth/schemas.js';
import { users } from '../auth/tables.js';
import {
  deleteInvitation,
  inviteStaffUser,
  updateStaffUser,
} from './actions.js';
import { acceptInvitation, queueInvitation } from './invitations.js';
import { getStaffUser, isStaff, toStaffUsers } from './queries.js';
import {
  staffInvitationSchema,
  staffRoleSchema,
  staffUpdateSchema,
  staffUserSchema,
} from './schemas.js';

export function registerStaffUserRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/staff/users',
    summary: 'List editors and scholars',
    role: 'editor',
    query: staffListQuerySchema.extend({
      role: staffRoleSchema.optional(),
      isActive: z.stringbool().optional(),
    }),
    response: createStaffListSchema(staffUserSchema),
    async handle({ db, query }) {
      const list = await listStaffRows(db, users, query, {
        searchColumns: [users.displayName, users.email],
        where: isStaff,
      });
      return { ...list, items: await toStaffUsers(db, list.items) };
    },
  });

  addRoute({
    method: 'get',
    path: '/staff/users/{id}',
    summary: 'Read an editor or a scholar',
    role: 'editor',
    params: idParamsSchema,
    response: staffUserSchema,
    handle: ({ db, params }) => getStaffUser(db, params.id),
  });

  addRoute({
    method: 'post',
    path: '/staff/users',
    summary: 'Invite an editor or a scholar by e-mail',
    role: 'editor',
    body: staffInvitationSchema.extend({ id: clientIdSchema }),
    response: staffUserSchema,
    status: 201,
    handle: ({ db, body }) => inviteStaffUser(db, body),
  });

  addRoute({
    method: 'put',
    path: '/staff/users/{id}',
    summary:
      'Edit, deactivate or reactivate a staff user. A stale version or the last editor answers 409',
    role: 'editor',
    params: idParamsSchema,
    body: createChangesSchema(staffUpdateSchema),
    response: staffUserSchema,
    handle: ({ db, params, request }) =>
      updateStaffUser(db, params.id, request.body as { version: number }),
  });

  addRoute({
    method: 'delete',
    path: '/staff/users/{id}',
    summary: 'Delete an invited user. An activated account answers 409',
    role: 'editor',
    params: idParamsSchema,
    handle: ({ db, params }) => deleteInvitation(db, params.id),
  });

  addRoute({
    method: 'post',
    path: '/staff/users/{id}/invitation',
    summary: 'Mail a new invitation link, which replaces the previous one',
    role: 'editor',
    params: idParamsSchema,
    async handle({ db, params }) {
      const user = await getStaffUser(db, params.id);
      if (!user.isInvitationPending || !user.isActive) {
        throw new ApiError(
          409,
          'no_pending_invitation',
          'Ce compte n’a pas d’invitation en attente.',
        );
      }
      await queueInvitation(db, user.id);
    },
  });

  addRoute({
    method: 'post',
    path: '/staff/auth/invitation',
    summary: 'Accept an invitation by choosing a password',
    role: 'visitor',
    body: z.object({
      token: createTextSchema(200),
      password: newPasswordSchema,
    }),
    response: userSchema,
    handle: ({ db, body }) => acceptInvitation(db, body.token, body.password),
  });
}
