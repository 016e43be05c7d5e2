/** A refusal with a stable `code` and a French `message` that the user reads. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** French messages by dotted field path, such as `steps.0.caption`. */
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

function formatDelay(delaySec: number): string {
  const minutes = Math.ceil(delaySec / 60);
  return minutes > 90 ? `${Math.ceil(minutes / 60)} h` : `${minutes} min`;
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSec: number) {
    super(
      429,
      'rate_limited',
      `Trop de tentatives. Réessayez dans ${formatDelay(retryAfterSec)}.`,
    );
  }
}

export function createUnauthenticatedError(): ApiError {
  return new ApiError(401, 'unauthenticated', 'Veuillez vous reconnecter.');
}

export function createInvalidCredentialsError(): ApiError {
  return new ApiError(
    401,
    'invalid_credentials',
    'Adresse e-mail ou mot de passe incorrect.',
  );
}

export function createNotFoundError(): ApiError {
  return new ApiError(404, 'not_found', 'Ce contenu n’est plus disponible.');
}

/** The error's message is that of its first field. */
export function createValidationError(
  fields: Record<string, string>,
): ApiError {
  const [message = 'La demande est incorrecte.'] = Object.values(fields);
  return new ApiError(400, 'validation_failed', message, fields);
}

/** Returns the first row, or throws the 404 error when there is none. */
export function requireRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw createNotFoundError();
  return row;
}
