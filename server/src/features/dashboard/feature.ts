import type { Feature } from '../feature.js';
import { registerDashboardRoutes } from './routes.js';
import { sendWorkMailJob } from './workMail.js';

export const dashboardFeature: Feature = {
  registerRoutes: registerDashboardRoutes,
  jobs: [sendWorkMailJob],
};
