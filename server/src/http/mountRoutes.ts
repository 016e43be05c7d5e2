import { promisify } from 'node:util';
import compression from 'compression';
import express, {
  type Express,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import type { Context } from '../context.js';
import type { NotificationListener } from '../db/notifications.js';
import { authorizeCaller } from './caller.js';
import {
  computeEtag,
  getResponseKey,
  sendCachedResponse,
  type ResponseCache,
} from './responseCache.js';
import type { Route } from './route.js';
import { parseRouteInput, runHandler } from './routeInput.js';
import { createUploadParser, deleteUploadedFile } from './uploads.js';
import { parseInput } from './validation.js';

const DEFAULT_MAX_BODY_BYTES = 256 * 1024;
/** About half the time of the default level 6, for 8% more bytes. */
const UNCACHED_GZIP_LEVEL = 3;

export interface HttpDependencies {
  context: Context;
  listener: NotificationListener;
  cache: ResponseCache;
}

/** Returns a function that authorizes, parses, runs the handler and filters its result. */
function createRouteRunner(
  route: Route,
  { context, cache }: HttpDependencies,
): (request: Request, response: Response) => Promise<unknown> {
  const createParser = route.isFormBody ? express.urlencoded : express.json;
  const parseBody = route.upload
    ? createUploadParser(context.config, route.upload.maxBytes)
    : promisify(
        createParser({ limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES }),
      );

  return async (request, response) => {
    // Authorization comes first, so that a refused body is never stored.
    const caller = await authorizeCaller(context.db, request, route.role);
    const { params, query } = parseRouteInput(route, request);
    if (route.body ?? route.upload) await parseBody(request, response);

    try {
      return await runHandler(route, {
        ...context,
        cache,
        caller,
        params,
        query,
        body: route.body && parseInput(route.body, request.body ?? {}),
        file: request.file,
        request,
        response,
      });
    } finally {
      await deleteUploadedFile(request);
    }
  };
}

function createHandlers(
  route: Route,
  dependencies: HttpDependencies,
): RequestHandler[] {
  const { listener, cache } = dependencies;
  const { cacheTopics } = route;
  const runRoute = createRouteRunner(route, dependencies);

  function getKey(request: Request): string {
    return getResponseKey(route.path, parseRouteInput(route, request));
  }

  if (cacheTopics) {
    if (route.method !== 'get' || route.role !== 'visitor') {
      throw new Error(`cacheTopics requires a visitor GET: ${route.path}`);
    }
    return [
      async (request, response) => {
        const entry = await cache.get(getKey(request), cacheTopics, () =>
          runRoute(request, response),
        );
        sendCachedResponse(request, response, entry);
      },
    ];
  }

  if (route.produces) return [runRoute];

  return [
    compression({ level: UNCACHED_GZIP_LEVEL }),
    async (request, response) => {
      const result = await runRoute(request, response);
      // Applies the write's cache invalidations before the client can read again.
      if (route.method !== 'get') await listener.flush();
      response.set('Cache-Control', 'no-store');
      if (route.isStored) {
        response.set(
          'ETag',
          computeEtag(getKey(request), JSON.stringify(result)),
        );
      }
      if (route.response) response.status(route.status ?? 200).json(result);
      else response.status(204).end();
    },
  ];
}

export function mountRoutes(
  app: Express,
  routes: Route[],
  dependencies: HttpDependencies,
): void {
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    app[route.method](expressPath, createHandlers(route, dependencies));
  }
}
