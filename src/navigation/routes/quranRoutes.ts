import type { RouteDefinition } from '../types';

export const quranRoutes: RouteDefinition[] = [];
