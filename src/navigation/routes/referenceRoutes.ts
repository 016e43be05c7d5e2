import type { RouteDefinition } from '../types';

export const referenceRoutes: RouteDefinition[] = [];
