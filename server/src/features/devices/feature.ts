import { lt } from 'drizzle-orm';
import { DAY_MS } from '../../durations.js';
import type { Job } from '../../jobs/job.js';
import type { Feature } from '../feature.js';
import { registerDeviceRoutes } from './routes.js';
import { devices } from './tables.js';

const RETENTION_MS = 365 * DAY_MS;

/** An app that comes back later gets `unknown_device`, and registers again. */
export const deleteInactiveDevicesJob: Job = {
  name: 'deleteInactiveDevices',
  schedule: '25 4 * * *',
  async run({ db }) {
    const cutoff = new Date(Date.now() - RETENTION_MS);
    await db.delete(devices).where(lt(devices.lastSeenAt, cutoff));
  },
};

export const devicesFeature: Feature = {
  registerRoutes: registerDeviceRoutes,
  jobs: [deleteInactiveDevicesJob],
};
