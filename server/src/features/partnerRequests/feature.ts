import type { Feature } from '../feature.js';
import {
  deleteAttachmentsJob,
  deleteClosedRequestsJob,
  deleteMemberRequests,
  deleteOrphanAttachmentsJob,
} from './deletion.js';
import { sendPartnerMailJob } from './partnerMail.js';
import { registerRequestRoutes } from './routes.js';
import { registerStaffRequestRoutes } from './staffRoutes.js';

export const partnerRequestsFeature: Feature = {
  registerRoutes(addRoute) {
    registerRequestRoutes(addRoute);
    registerStaffRequestRoutes(addRoute);
  },
  jobs: [
    sendPartnerMailJob,
    deleteAttachmentsJob,
    deleteClosedRequestsJob,
    deleteOrphanAttachmentsJob,
  ],
  beforeUserDeletion: deleteMemberRequests,
};
