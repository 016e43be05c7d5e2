import type { Feature } from '../feature.js';
import { sendInvitationJob } from './invitations.js';
import { registerStaffUserRoutes } from './routes.js';

export const staffFeature: Feature = {
  registerRoutes: registerStaffUserRoutes,
  jobs: [sendInvitationJob],
};
