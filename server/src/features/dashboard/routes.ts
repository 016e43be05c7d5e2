import { eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import { DAY_MS } from '../../durations.js';
import type { AddRoute } from '../../http/route.js';
import { users } from '../auth/tables.js';
import { devices } from '../devices/tables.js';
import { getLaunchChecklist } from './checklist.js';
import { dashboardSchema, waitingWorkSchema } from './schemas.js';
import { getWaitingWork } from './waitingWork.js';

const ACTIVITY_PERIOD_MS = 30 * DAY_MS;

export function registerDashboardRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/staff/dashboard/work',
    summary: 'Count the questions and requests that wait for an editor',
    role: 'editor',
    response: waitingWorkSchema,
    handle: ({ db }) => getWaitingWork(db),
  });

  addRoute({
    method: 'get',
    path: '/staff/dashboard',
    summary: 'Read the audience and the launch checklist',
    role: 'editor',
    response: dashboardSchema,
    async handle({ db, caller }) {
      const activityCutoff = new Date(Date.now() - ACTIVITY_PERIOD_MS);
      return {
        activeDeviceCount: await db.$count(
          devices,
          gt(devices.lastSeenAt, activityCutoff),
        ),
        checklist: await getLaunchChecklist(db),
        receivesWorkMail: caller.user.receivesWorkMail,
      };
    },
  });

  addRoute({
    method: 'put',
    path: '/staff/dashboard/work-mail',
    summary: 'Turn on or off the mail that tells the caller of new work',
    role: 'editor',
    body: z.object({ receivesWorkMail: z.boolean() }),
    async handle({ db, caller, body }) {
      await db.update(users).set(body).where(eq(users.id, caller.user.id));
    },
  });
}
