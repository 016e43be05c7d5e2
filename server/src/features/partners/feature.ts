import type { Feature } from '../feature.js';
import { registerPartnerRoutes } from './routes.js';
import { partners } from './tables.js';

export const partnersFeature: Feature = {
  registerRoutes: registerPartnerRoutes,
  mediaColumns: [partners.logoId],
};
