import type { RouteDefinition } from '../types';
import { accountRoutes } from './accountRoutes';
import { guideRoutes } from './guideRoutes';
import { informationRoutes } from './informationRoutes';
import { lessonsRoutes } from './lessonsRoutes';
import { moreRoutes } from './moreRoutes';
import { newsRoutes } from './newsRoutes';
import { partnersRoutes } from './partnersRoutes';
import { prayerRoutes } from './prayerRoutes';
import { questionsRoutes } from './questionsRoutes';
import { quranRoutes } from './quranRoutes';
import { referenceRoutes } from './referenceRoutes';
import { willRoutes } from './willRoutes';

export const routes: RouteDefinition[] = [
  ...accountRoutes,
  ...guideRoutes,
  ...informationRoutes,
  ...lessonsRoutes,
  ...moreRoutes,
  ...newsRoutes,
  ...partnersRoutes,
  ...prayerRoutes,
  ...questionsRoutes,
  ...quranRoutes,
  ...referenceRoutes,
  ...willRoutes,
];
