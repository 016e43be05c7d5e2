import type { Feature } from '../feature.js';
import { deleteOrphanFilesJob } from './cleanup.js';
import { registerMediaRoutes } from './routes.js';

export const mediaFeature: Feature = {
  registerRoutes: registerMediaRoutes,
  jobs: [deleteOrphanFilesJob],
};
