import type { ApiClient } from '../api/createApiClient';
import { createArabicQuery } from './arabicQueries';
import {
  createCalendarEventsQuery,
  createMonthAnnouncementsQuery,
} from './calendarQueries';
import type { StoredQueryOptions } from './createStoredQuery';
import { createDivineNamesQuery } from './divineNameQueries';
import { createGlossaryQuery } from './glossaryQueries';
import { createGuideQuery } from './guideQueries';
import { createProceduresQuery, createTravelQuery } from './informationQueries';
import { createOccasionsQuery } from './invocationQueries';
import { createSeriesListQuery } from './lessonsQueries';
import { createLatestNewsQuery } from './newsQueries';
import { createPartnersQuery } from './partnerQueries';
import { createLatestAnswersQuery } from './questionQueries';
import { createQuizThemesQuery } from './quizQueries';
import { createSurahListQuery } from './quranQueries';

/** What must be readable offline before its screen was ever opened, in the order in which it is fetched. */
export function listPublicQueries(api: ApiClient): StoredQueryOptions[] {
  return [
    createLatestNewsQuery(api),
    createMonthAnnouncementsQuery(api),
    createCalendarEventsQuery(api),
    createProceduresQuery(api),
    createPartnersQuery(api),
    createTravelQuery(api),
    createSeriesListQuery(api),
    createGuideQuery(api),
    createSurahListQuery(api),
    createOccasionsQuery(api),
    createDivineNamesQuery(api),
    createGlossaryQuery(api),
    createArabicQuery(api),
    createQuizThemesQuery(api),
    createLatestAnswersQuery(api),
  ];
}
