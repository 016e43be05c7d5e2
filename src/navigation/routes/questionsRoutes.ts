import type { RouteDefinition } from '../types';

export const questionsRoutes: RouteDefinition[] = [];
