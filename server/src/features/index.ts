import type { Route } from '../http/route.js';
import type { Job } from '../jobs/job.js';
import { arabicFeature } from './arabic/feature.js';
import { createAccountFeature } from './account/feature.js';
import { authFeature } from './auth/feature.js';
import { calendarFeature } from './calendar/feature.js';
import { dashboardFeature } from './dashboard/feature.js';
import { devicesFeature } from './devices/feature.js';
import { divineNamesFeature } from './divineNames/feature.js';
import type { Feature } from './feature.js';
import { glossaryFeature } from './glossary/feature.js';
import { guideFeature } from './guide/feature.js';
import { healthFeature } from './health/feature.js';
import { invocationsFeature } from './invocations/feature.js';
import { jobQueueFeature } from './jobQueue/feature.js';
import { lessonsFeature } from './lessons/feature.js';
import { createManifestFeature } from './manifest/feature.js';
import { createVideoBackfillJob } from './media/conversion/videoBackfill.js';
import { mediaFeature } from './media/feature.js';
import { createMediaCleanupJob } from './media/unusedMedia.js';
import { newsFeature } from './news/feature.js';
import { openingsFeature } from './openings/feature.js';
import { packsFeature } from './packs/feature.js';
import { partnerRequestsFeature } from './partnerRequests/feature.js';
import { partnersFeature } from './partners/feature.js';
import { privacyFeature } from './privacy/feature.js';
import { proceduresFeature } from './procedures/feature.js';
import { pushFeature } from './push/feature.js';
import { questionsFeature } from './questions/feature.js';
import { quizFeature } from './quiz/feature.js';
import { quranFeature } from './quran/feature.js';
import { rateLimitsFeature } from './rateLimits/feature.js';
import { staffFeature } from './staff/feature.js';
import { syncFeature } from './sync/feature.js';
import { travelFeature } from './travel/feature.js';
import { willFeature } from './will/feature.js';

/** Routes are matched, and content is loaded, in this order. */
export const features: Feature[] = [
  newsFeature,
  invocationsFeature,
  divineNamesFeature,
  glossaryFeature,
  arabicFeature,
  quizFeature,
  quranFeature,
  packsFeature,
  mediaFeature,
  lessonsFeature,
  guideFeature,
  calendarFeature,
  proceduresFeature,
  travelFeature,
  questionsFeature,
  partnersFeature,
  partnerRequestsFeature,
  createManifestFeature(collectRoutes),
  healthFeature,
  devicesFeature,
  pushFeature,
  openingsFeature,
  authFeature,
  createAccountFeature(() => features),
  staffFeature,
  dashboardFeature,
  syncFeature,
  willFeature,
  rateLimitsFeature,
  jobQueueFeature,
  privacyFeature,
];

export function collectRoutes(): Route[] {
  const routes: Route[] = [];
  for (const feature of features) {
    feature.registerRoutes?.((route) => routes.push(route));
  }
  return routes;
}

export function collectCacheTopics(): string[] {
  return [
    ...new Set(collectRoutes().flatMap(({ cacheTopics = [] }) => cacheTopics)),
  ];
}

export function collectJobs(): Job<unknown>[] {
  const mediaColumns = features.flatMap(
    ({ mediaColumns = [] }) => mediaColumns,
  );
  return [
    ...features.flatMap(({ jobs = [] }) => jobs),
    createMediaCleanupJob(mediaColumns),
    createVideoBackfillJob(collectCacheTopics()),
  ];
}
