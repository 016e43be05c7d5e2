import { and, isNotNull, lt } from 'drizzle-orm';
import type { Job } from '../../jobs/job.js';
import type { Feature } from '../feature.js';
import { getRetentionCutoff } from './messages.js';
import { registerPushRoutes } from './routes.js';
import { pushMessages } from './tables.js';

/** A public message is kept, for its `receivedCount`. */
const deleteExpiredMessagesJob: Job = {
  name: 'deleteExpiredPushMessages',
  schedule: '50 3 * * *',
  async run({ db }) {
    await db
      .delete(pushMessages)
      .where(
        and(
          isNotNull(pushMessages.userId),
          lt(pushMessages.createdAt, getRetentionCutoff()),
        ),
      );
  },
};

export const pushFeature: Feature = {
  registerRoutes: registerPushRoutes,
  jobs: [deleteExpiredMessagesJob],
};
