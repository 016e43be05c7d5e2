import { z } from 'zod';
import { editableRecordSchema } from '../../http/crud.js';
import { createOptionalTextSchema, emailSchema } from '../../http/schemas.js';
import { displayNameSchema, userSchema } from '../auth/schemas.js';

export const staffRoleSchema = z.enum(['editor', 'scholar']);

export const staffUserSchema = editableRecordSchema
  .extend({
    ...userSchema.shape,
    scholarTitle: z.string().nullable(),
    isActive: z.boolean(),
    isInvitationPending: z.boolean(),
    openQuestionCount: z.int(),
  })
  .meta({ id: 'StaffUser' });

const profileSchema = z.object({
  displayName: displayNameSchema,
  scholarTitle: createOptionalTextSchema(120),
});

export const staffInvitationSchema = profileSchema.extend({
  email: emailSchema,
  role: staffRoleSchema,
});

/** The address and the role can change only while the invitation is pending. */
export const staffUpdateSchema = staffInvitationSchema.extend({
  isActive: z.boolean(),
});
