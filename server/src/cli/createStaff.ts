import { parseArgs } from 'node:util';
import { z } from 'zod';
import { getSqlState, UNIQUE_VIOLATION } from '../db/errors.js';
import { generateToken } from '../features/auth/tokens.js';
import { createUser } from '../features/auth/users.js';
import { emailSchema } from '../http/schemas.js';
import { runCommand } from './runCommand.js';

const USAGE =
  'Usage: npm run staff:create -- --email ADDRESS --name NAME [--role editor|scholar] [--title SCHOLAR_TITLE]';

const argumentsSchema = z
  .object({
    email: z.string().refine((value) => emailSchema.safeParse(value).success),
    name: z.string().trim().min(1).max(80),
    role: z.enum(['editor', 'scholar']).default('editor'),
    title: z.string().trim().min(1).max(120).optional(),
  })
  .refine(({ role, title }) => role === 'editor' || title !== undefined, {
    path: ['title'],
    message: 'required when role is scholar',
  });

await runCommand(async ({ db }) => {
  const { values } = parseArgs({
    options: {
      email: { type: 'string' },
      name: { type: 'string' },
      role: { type: 'string' },
      title: { type: 'string' },
    },
  });
  const { data, error } = argumentsSchema.safeParse(values);
  if (error) throw new Error(`${z.prettifyError(error)}\n${USAGE}`);

  // Generated, because an argument would stay in the shell history.
  const password = generateToken().slice(0, 20);
  const email = emailSchema.parse(data.email);
  try {
    await createUser(db, {
      email,
      password,
      displayName: data.name,
      role: data.role,
      scholarTitle: data.title,
    });
  } catch (error) {
    if (getSqlState(error) !== UNIQUE_VIOLATION) throw error;
    throw new Error(`An account with email ${email} already exists.`, {
      cause: error,
    });
  }
  console.log(`Created ${data.role} ${email} with password: ${password}`);
});
