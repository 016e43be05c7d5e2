import { lt } from 'drizzle-orm';
import type { Job } from '../../jobs/job.js';
import type { Feature } from '../feature.js';
import { sendCodeMailJob } from './codeMail.js';
import { registerAuthRoutes } from './routes.js';
import { revokeSessions } from './sessions.js';
import { registerStaffAuthRoutes } from './staffRoutes.js';
import { emailCodes, sessions } from './tables.js';

const deleteExpiredCredentialsJob: Job = {
  name: 'deleteExpiredCredentials',
  schedule: '20 * * * *',
  async run({ db }) {
    const now = new Date();
    await revokeSessions(db, lt(sessions.expiresAt, now));
    await db.delete(emailCodes).where(lt(emailCodes.expiresAt, now));
  },
};

export const authFeature: Feature = {
  registerRoutes(addRoute) {
    registerAuthRoutes(addRoute);
    registerStaffAuthRoutes(addRoute);
  },
  jobs: [sendCodeMailJob, deleteExpiredCredentialsJob],
};
