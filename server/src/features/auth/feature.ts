import { lt } from 'drizzle-orm';
import type { Feature } from '../feature.js';
import { registerStaffAuthRoutes } from './staffRoutes.js';
import { sessions } from './tables.js';

export const authFeature: Feature = {
  registerRoutes: registerStaffAuthRoutes,
  jobs: [
    {
      name: 'deleteExpiredSessions',
      schedule: '20 3 * * *',
      async run({ db }) {
        await db.delete(sessions).where(lt(sessions.expiresAt, new Date()));
      },
    },
  ],
};
