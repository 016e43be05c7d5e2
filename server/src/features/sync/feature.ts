import type { Feature } from '../feature.js';
import { registerSyncRoutes } from './routes.js';

export const syncFeature: Feature = { registerRoutes: registerSyncRoutes };
