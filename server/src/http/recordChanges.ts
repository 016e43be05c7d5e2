import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { ApiError } from './errors.js';
import { parseInput } from './validation.js';

export function createVersionConflictError(): ApiError {
  return new ApiError(
    409,
    'version_conflict',
    'Cet élément a été modifié depuis que vous l’avez ouvert.',
  );
}

/** The repeat of a creation, whose record has been edited since the first attempt. */
export function createAlreadyCreatedError(): ApiError {
  return new ApiError(
    409,
    'already_created',
    'Cet élément est déjà enregistré. Ouvrez-le depuis la liste pour le modifier.',
  );
}

/** The client's choice of id makes a creation idempotent. */
export const clientIdSchema = z
  .uuid()
  .optional()
  .describe('A repeated id saves over the record of the first attempt.');

/** The body of an update: the version that the form was opened with, and the changed fields. */
export function createChangesSchema(inputSchema: z.ZodObject): z.ZodObject {
  return z.object(inputSchema.shape).partial().extend({ version: z.int() });
}

/**
 * Applies the fields of a request's JSON `body` to `record`, and parses the whole result.
 * Returns null when a stale body repeats what is stored, as after a lost response.
 */
export function applyChanges<Input extends z.ZodObject>(
  inputSchema: Input,
  record: { version: number },
  body: { version: number },
): z.output<Input> | null {
  const storedFields = JSON.parse(JSON.stringify(record)) as object;
  const input = parseInput(inputSchema, { ...storedFields, ...body });
  if (body.version === record.version) return input;
  const storedInput = inputSchema.safeParse(storedFields).data;
  if (isDeepStrictEqual(input, storedInput)) return null;
  throw createVersionConflictError();
}
