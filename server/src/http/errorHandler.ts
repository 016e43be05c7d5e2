import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import {
  FOREIGN_KEY_VIOLATION,
  getSqlState,
  NUMERIC_VALUE_OUT_OF_RANGE,
  UNIQUE_VIOLATION,
} from '../db/errors.js';
import { isDiskFullError } from './diskSpace.js';
import { ApiError, createNotFoundError, RateLimitError } from './errors.js';

/** Reads the status that Express, its body parser and its file sender put on their errors. */
function getHttpStatus(error: unknown): number {
  return error instanceof Error && 'status' in error
    ? Number(error.status)
    : 500;
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  if (isDiskFullError(error)) {
    return new ApiError(
      507,
      'storage_full',
      'Le serveur n’a plus de place pour ce fichier. Réessayez plus tard.',
    );
  }

  const sqlState = getSqlState(error);
  if (sqlState === UNIQUE_VIOLATION) {
    return new ApiError(409, 'duplicate', 'Cet élément existe déjà.');
  }
  if (sqlState === FOREIGN_KEY_VIOLATION) {
    return new ApiError(
      409,
      'reference_conflict',
      'Un élément lié n’existe plus, ou dépend encore de celui-ci.',
    );
  }
  if (sqlState === NUMERIC_VALUE_OUT_OF_RANGE) {
    return new ApiError(400, 'bad_request', 'Ce nombre est trop grand.');
  }

  const status = getHttpStatus(error);
  if (status === 404) return createNotFoundError();
  if (status === 413) {
    return new ApiError(413, 'too_large', 'Le contenu envoyé est trop long.');
  }
  if (status >= 400 && status < 500) {
    return new ApiError(status, 'bad_request', 'La demande est incorrecte.');
  }
  return new ApiError(
    500,
    'internal_error',
    'Une erreur est survenue. Réessayez dans un instant.',
  );
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const apiError = toApiError(error);
    const { status, code, message, fields } = apiError;
    if (status >= 500) logger.error({ err: error }, 'request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    if (apiError instanceof RateLimitError) {
      response.set('Retry-After', String(apiError.retryAfterSec));
    }
    response
      .status(status)
      .type('json')
      .set('Cache-Control', 'no-store')
      .json({ code, message, fields });
  };
}
