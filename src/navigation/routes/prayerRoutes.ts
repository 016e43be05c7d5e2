import type { RouteDefinition } from '../types';

export const prayerRoutes: RouteDefinition[] = [];
