import type { Feature } from '../feature.js';
import { loadIllustratedGuides, loadReminders } from './loadContent.js';
import { registerGuideRoutes } from './routes.js';
import { guideItems } from './tables.js';

export const guideFeature: Feature = {
  registerRoutes: registerGuideRoutes,
  async loadContent(context) {
    await loadReminders(context);
    await loadIllustratedGuides(context);
  },
  mediaColumns: [guideItems.mediaId, guideItems.steps, guideItems.body],
};
