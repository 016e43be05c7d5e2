import path from 'node:path';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { collectRoutes } from './features/index.js';
import { createErrorHandler } from './http/errorHandler.js';
import { createNotFoundError } from './http/errors.js';
import { mountRoutes, type HttpDependencies } from './http/mountRoutes.js';
import { createRequestLogger } from './http/requestLogger.js';
import { serverDirectory } from './paths.js';

export function createApp(dependencies: HttpDependencies): Express {
  const { config, logger } = dependencies.context;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('x-powered-by', false);

  app.use(createRequestLogger(logger));
  app.use(
    helmet({
      // The app's WebView loads media from another origin.
      crossOriginResourcePolicy: { policy: 'cross-origin' },
      // Every URL is relative, and development runs on http.
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    }),
  );
  mountRoutes(app, collectRoutes(), dependencies);
  app.use(
    '/admin',
    compression(),
    express.static(path.join(serverDirectory, 'admin/dist')),
  );
  app.use(() => {
    throw createNotFoundError();
  });
  app.use(createErrorHandler(logger));
  return app;
}
