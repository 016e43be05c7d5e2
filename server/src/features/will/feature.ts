import type { Feature } from '../feature.js';
import { registerWillRoutes } from './routes.js';

export const willFeature: Feature = { registerRoutes: registerWillRoutes };
