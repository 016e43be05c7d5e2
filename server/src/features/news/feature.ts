import type { Feature } from '../feature.js';
import { publishScheduledNewsJob } from './publication.js';
import { registerNewsRoutes } from './routes.js';
import { registerStaffNewsRoutes } from './staffRoutes.js';
import { newsItems } from './tables.js';

export const newsFeature: Feature = {
  registerRoutes(addRoute) {
    registerNewsRoutes(addRoute);
    registerStaffNewsRoutes(addRoute);
  },
  jobs: [publishScheduledNewsJob],
  mediaColumns: [newsItems.imageId, newsItems.mediaId, newsItems.body],
};
