import type { RouteDefinition } from '../types';

export const willRoutes: RouteDefinition[] = [];
