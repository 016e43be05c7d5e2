import type { Schemas } from '../../domain/api/schemas';
import { t } from '../../i18n';

export type ApiErrorBody = Schemas['ApiError'];

/** The server answered with an error. `body.message` is French, for the user. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: number;
  readonly body: ApiErrorBody;

  constructor(status: number, body: ApiErrorBody) {
    super(`Request failed with status ${status} and code ${body.code}`);
    this.status = status;
    this.body = body;
  }
}

/** The server was not reached: no network, a timeout, an aborted request, or a captive portal's page. */
export class OfflineError extends Error {
  override name = 'OfflineError';
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** True when the server no longer publishes the item. */
export function isWithdrawnError(error: unknown): boolean {
  return hasStatus(error, 404);
}

/** True when the same request may succeed later. */
export function isRetryableError(error: unknown): boolean {
  if (error instanceof ApiError) {
    return error.status === 408 || error.status === 429 || error.status >= 500;
  }
  return error instanceof OfflineError;
}

/** True when the server refuses the request itself, so that neither a retry nor a new session would help. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status !== 401 &&
    !isRetryableError(error)
  );
}

/** The French sentence that tells the user about `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.body.message;
  if (error instanceof OfflineError) return t('common.errors.offline');
  return t('common.errors.unexpected');
}
