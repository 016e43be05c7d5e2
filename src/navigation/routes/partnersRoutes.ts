import type { RouteDefinition } from '../types';

export const partnersRoutes: RouteDefinition[] = [];
