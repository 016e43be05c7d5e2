import type { Feature } from '../feature.js';
import { registerRecordingRoutes } from './recordingRoutes.js';
import { registerMediaRoutes } from './routes.js';
import { deleteOrphanFilesJob, deleteStaleUploadsJob } from './staleFiles.js';

export const mediaFeature: Feature = {
  registerRoutes(addRoute) {
    registerMediaRoutes(addRoute);
    registerRecordingRoutes(addRoute);
  },
  jobs: [deleteOrphanFilesJob, deleteStaleUploadsJob],
};
