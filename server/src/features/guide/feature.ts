import type { Feature } from '../feature.js';
import { loadGuideItems } from './loadContent.js';
import { registerGuideRoutes } from './routes.js';
import { guideItems } from './tables.js';

export const guideFeature: Feature = {
  registerRoutes: registerGuideRoutes,
  loadContent: loadGuideItems,
  mediaColumns: [guideItems.mediaId, guideItems.steps, guideItems.body],
};
