import type { RouteDefinition } from '../types';

export const lessonsRoutes: RouteDefinition[] = [];
