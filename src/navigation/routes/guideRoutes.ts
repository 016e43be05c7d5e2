import type { RouteDefinition } from '../types';

export const guideRoutes: RouteDefinition[] = [];
