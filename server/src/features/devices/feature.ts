import type { Feature } from '../feature.js';
import { registerDeviceRoutes } from './routes.js';

export const devicesFeature: Feature = { registerRoutes: registerDeviceRoutes };
