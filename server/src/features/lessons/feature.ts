import type { Feature } from '../feature.js';
import { attachConvertedFilesJob } from './episodeFiles.js';
import { registerLessonRoutes } from './routes.js';
import {
  registerStaffLessonRoutes,
  registerStaffSeriesRoutes,
} from './staffRoutes.js';
import { lessons, lessonSeries } from './tables.js';

export const lessonsFeature: Feature = {
  registerRoutes(addRoute) {
    registerLessonRoutes(addRoute);
    registerStaffSeriesRoutes(addRoute);
    registerStaffLessonRoutes(addRoute);
  },
  jobs: [attachConvertedFilesJob],
  mediaColumns: [
    lessonSeries.coverId,
    lessons.mediaId,
    lessons.pendingMediaId,
    lessons.notes,
  ],
};
