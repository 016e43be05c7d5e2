import { HttpError } from 'react-admin';
import type { components } from './schema.generated';

/** The body of a refusal. That of a proxy has none of these fields. */
export type ErrorBody = Partial<components['schemas']['ApiError']>;

const NO_RESPONSE_MESSAGE =
  'Le serveur ne répond pas. Vérifiez votre connexion, puis réessayez.';

/** Without arguments, the error of a request that got no response. */
export function createHttpError(
  status?: number,
  { code, fields, message = NO_RESPONSE_MESSAGE }: ErrorBody = {},
): HttpError {
  // react-admin shows `body.errors` beside the fields of a form.
  return new HttpError(message, status, { code, errors: fields });
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof HttpError ? error.body.code : undefined;
}
