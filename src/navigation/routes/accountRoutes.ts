import type { RouteDefinition } from '../types';

export const accountRoutes: RouteDefinition[] = [];
