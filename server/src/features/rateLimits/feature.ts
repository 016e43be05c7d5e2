import { lt } from 'drizzle-orm';
import type { Job } from '../../jobs/job.js';
import type { Feature } from '../feature.js';
import { rateLimits } from './tables.js';

const deleteExpiredLimitsJob: Job = {
  name: 'deleteExpiredRateLimits',
  schedule: '10 * * * *',
  async run({ db }) {
    await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  },
};

export const rateLimitsFeature: Feature = {
  jobs: [deleteExpiredLimitsJob],
};
