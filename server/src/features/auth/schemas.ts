import { z } from 'zod';
import {
  createTextSchema,
  emailSchema,
  untrimmedTextSchema,
} from '../../http/schemas.js';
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

export const displayNameSchema = createTextSchema(80);

export const passwordSchema = z.string().min(1).max(200);

export const newPasswordSchema = untrimmedTextSchema.min(8).max(200);

export const codeSchema = z
  .string()
  .transform((value) => value.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'Le code compte 6 chiffres.'));

export const credentialsSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
});
