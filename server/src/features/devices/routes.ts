import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { DEVICE_TOKEN_HEADER } from '../../http/caller.js';
import { ApiError } from '../../http/errors.js';
import type { AddRoute } from '../../http/route.js';
import { createOptionalTextSchema } from '../../http/schemas.js';
import { generateToken, hashToken } from '../auth/tokens.js';
import { consumeRateLimits, type RateLimit } from '../rateLimits/rateLimit.js';
import { linkDevice } from './linkDevice.js';
import { devicePlatform, devices } from './tables.js';

/** High, because a mobile carrier puts many phones behind one address. */
const REGISTRATION_LIMIT: RateLimit = {
  name: 'deviceRegistration',
  maxAttempts: 10_000,
  windowSec: 60 * 60,
};

export function registerDeviceRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'post',
    path: '/devices',
    summary:
      'Register a device, or update it when X-Device-Token is its token. A known id without its token answers 409 device_id_taken: register a new id',
    role: 'visitor',
    body: z.object({
      id: z.uuid(),
      platform: z.enum(devicePlatform.enumValues),
      pushToken: createOptionalTextSchema(512),
    }),
    response: z.object({ deviceToken: z.string() }),
    async handle({ db, pool, body, request }) {
      const currentToken = request.get(DEVICE_TOKEN_HEADER);
      if (currentToken) {
        const { rowCount } = await db
          .update(devices)
          .set({ ...body, lastSeenAt: new Date() })
          .where(
            and(
              eq(devices.id, body.id),
              eq(devices.tokenHash, hashToken(currentToken)),
            ),
          );
        if (rowCount) return { deviceToken: currentToken };
      }

      await consumeRateLimits(pool, [[REGISTRATION_LIMIT, request.ip]]);
      const deviceToken = generateToken();
      const { rowCount } = await db
        .insert(devices)
        .values({ ...body, tokenHash: hashToken(deviceToken) })
        .onConflictDoNothing();
      if (!rowCount) {
        throw new ApiError(
          409,
          'device_id_taken',
          'Cet appareil est déjà enregistré.',
        );
      }
      return { deviceToken };
    },
  });

  addRoute({
    method: 'put',
    path: '/devices/session',
    summary:
      'Link the device to the session of the request, or unlink it when there is none. Its previous session is revoked',
    role: 'device',
    handle: ({ db, caller }) => linkDevice(db, caller.deviceId, caller.user),
  });
}
