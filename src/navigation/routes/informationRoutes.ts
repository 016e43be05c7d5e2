import type { RouteDefinition } from '../types';

export const informationRoutes: RouteDefinition[] = [];
