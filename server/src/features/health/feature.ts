import { z } from 'zod';
import { requireDiskSpace } from '../../http/diskSpace.js';
import { ApiError } from '../../http/errors.js';
import type { Feature } from '../feature.js';

const healthSchema = z.object({ status: z.literal('ok') });

export const healthFeature: Feature = {
  registerRoutes(addRoute) {
    addRoute({
      method: 'get',
      path: '/health/live',
      summary: 'Check that the process is running',
      role: 'visitor',
      response: healthSchema,
      handle: async () => ({ status: 'ok' as const }),
    });

    addRoute({
      method: 'get',
      path: '/health/ready',
      summary:
        'Check that the process reaches its database, and that the media disk has space',
      role: 'visitor',
      response: healthSchema,
      async handle({ pool, config, logger }) {
        await Promise.all([
          pool.query('select 1'),
          requireDiskSpace(config),
        ]).catch((error: unknown) => {
          logger.warn({ err: error }, 'readiness check failed');
          throw new ApiError(503, 'unavailable', 'Service indisponible.');
        });
        return { status: 'ok' as const };
      },
    });
  },
};
