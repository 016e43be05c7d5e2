import type { RouteDefinition } from '../types';
import { accountRoutes } from './accountRoutes';
import { arabicRoutes } from './arabicRoutes';
import { glossaryRoutes } from './glossaryRoutes';
import { guideRoutes } from './guideRoutes';
import { informationRoutes } from './informationRoutes';
import { invocationsRoutes } from './invocationsRoutes';
import { lessonsRoutes } from './lessonsRoutes';
import { moreRoutes } from './moreRoutes';
import { namesRoutes } from './namesRoutes';
import { newsRoutes } from './newsRoutes';
import { partnersRoutes } from './partnersRoutes';
import { prayerRoutes } from './prayerRoutes';
import { questionsRoutes } from './questionsRoutes';
import { quizRoutes } from './quizRoutes';
import { quranRoutes } from './quranRoutes';
import { searchRoutes } from './searchRoutes';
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
  ...invocationsRoutes,
  ...namesRoutes,
  ...glossaryRoutes,
  ...arabicRoutes,
  ...quizRoutes,
  ...searchRoutes,
  ...willRoutes,
];
