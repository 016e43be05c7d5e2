import type { Request, RequestHandler } from 'express';
import type { Logger } from 'pino';

/** The route's pattern, because paths and query strings can hold tokens and search text. */
function getRoutePattern(request: Request): string | undefined {
  return (request.route as { path: string } | undefined)?.path;
}

/** Logs one line per request, with no header, address, URL or body. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () =>
      logger.info(
        {
          method: request.method,
          route: getRoutePattern(request),
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        response.writableFinished ? 'request completed' : 'request aborted',
      ),
    );
    next();
  };
}
