import type { z } from 'zod';
import { createValidationError } from './errors.js';

const MAX_REPORTED_ISSUES = 50;
const REQUIRED_MESSAGE = 'Ce champ est obligatoire.';

function describeBound(origin: string, bound: number | bigint): string {
  const count = bound.toLocaleString('fr-FR').replace(/\s/g, '\u00a0');
  const plural = bound > 1 ? 's' : '';
  if (origin === 'string') return `${count} caractère${plural}`;
  if (origin === 'array') return `${count} élément${plural}`;
  return count;
}

/** Used for every issue whose schema gives no message of its own. */
function getFrenchMessage(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return REQUIRED_MESSAGE;
  }
  switch (issue.code) {
    case 'too_small':
      return `Il faut au moins ${describeBound(issue.origin, issue.minimum)}.`;
    case 'too_big':
      return `Ne dépassez pas ${describeBound(issue.origin, issue.maximum)}.`;
    case 'invalid_value':
      return 'Choisissez une des valeurs proposées.';
    default:
      return 'Cette valeur est incorrecte.';
  }
}

/** Parses `input`, or throws a 400 error with a French message for each field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: getFrenchMessage });
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const issue of result.error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    fields[issue.path.join('.') || 'body'] ??= issue.message;
  }
  throw createValidationError(fields);
}
