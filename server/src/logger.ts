import { destination, pino, type DestinationStream, type Logger } from 'pino';
import { redactQueryError } from './db/errors.js';

/** Keeps only the error fields that cannot hold user data. */
function serializeError(error: unknown): object {
  const cause = redactQueryError(error);
  if (!(cause instanceof Error)) return { message: String(cause) };
  return {
    type: cause.name,
    code: 'code' in cause ? cause.code : undefined,
    message: cause.message,
    stack: cause.stack,
  };
}

/** Errors are logged under the `err` key, which is redacted. */
export function createLogger(
  level: string,
  // Asynchronous writes are batched under load, and pino flushes them at exit.
  stream: DestinationStream = destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { err: serializeError } }, stream);
}
