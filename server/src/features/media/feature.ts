import type { Feature } from '../feature.js';
import { convertRecordingJob } from './conversion/conversionJob.js';
import { registerRecordingRoutes } from './recordingRoutes.js';
import { registerMediaRoutes } from './routes.js';
import {
  deleteOrphanFilesJob,
  deleteStaleConversionsJob,
  deleteStaleUploadsJob,
} from './staleFiles.js';

export const mediaFeature: Feature = {
  registerRoutes(addRoute) {
    registerMediaRoutes(addRoute);
    registerRecordingRoutes(addRoute);
  },
  jobs: [
    convertRecordingJob,
    deleteOrphanFilesJob,
    deleteStaleConversionsJob,
    deleteStaleUploadsJob,
  ],
};
