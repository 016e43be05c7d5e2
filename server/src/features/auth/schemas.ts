import { z } from 'zod';
import { emailSchema } from '../../http/schemas.js';
import { userRole } from './tables.js';

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string(),
    role: z.enum(userRole.enumValues),
    createdAt: z.date(),
  })
  .meta({ id: 'User' });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(200),
});
