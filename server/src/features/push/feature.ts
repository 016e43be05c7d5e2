import { lt } from 'drizzle-orm';
import type { Job } from '../../jobs/job.js';
import type { Feature } from '../feature.js';
import { getRetentionCutoff } from './messages.js';
import { registerPushRoutes } from './routes.js';
import { pushMessages } from './tables.js';

const deleteExpiredMessagesJob: Job = {
  name: 'deleteExpiredPushMessages',
  schedule: '50 3 * * *',
  async run({ db }) {
    await db
      .delete(pushMessages)
      .where(lt(pushMessages.createdAt, getRetentionCutoff()));
  },
};

export const pushFeature: Feature = {
  registerRoutes: registerPushRoutes,
  jobs: [deleteExpiredMessagesJob],
};
