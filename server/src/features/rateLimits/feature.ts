import { lt } from 'drizzle-orm';
import type { Feature } from '../feature.js';
import { rateLimits } from './tables.js';

export const rateLimitsFeature: Feature = {
  jobs: [
    {
      name: 'deleteExpiredRateLimits',
      schedule: '10 * * * *',
      async run({ db }) {
        await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
      },
    },
  ],
};
