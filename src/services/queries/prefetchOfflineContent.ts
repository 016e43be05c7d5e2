import type { QueryClient } from '@tanstack/react-query';
import type { ApiClient } from '../api/createApiClient';
import { createProceduresQuery, createTravelQuery } from './informationQueries';
import { prefetchLessons } from './lessonsQueries';
import { createCalendarEventsQuery } from './calendarQueries';
import { createGuideQuery } from './guideQueries';
import { createLatestNewsQuery } from './newsQueries';
import { createPartnersQuery } from './partnerQueries';
import { createLatestAnswersQuery } from './questionQueries';
import { createSurahListQuery } from './quranQueries';
import { createArabicQuery } from './arabicQueries';
import { createDivineNamesQuery } from './divineNameQueries';
import { createGlossaryQuery } from './glossaryQueries';
import { createOccasionsQuery } from './invocationQueries';
import { createQuizThemesQuery } from './quizQueries';

/**
 * Fetches or revalidates the text that must be readable offline before its screen was ever opened.
 * The requests run one after the other, so that they do not delay the screen in view.
 */
export async function prefetchOfflineContent(
  queryClient: QueryClient,
  api: ApiClient,
): Promise<void> {
  await queryClient.prefetchQuery(createLatestNewsQuery(api));
  await queryClient.prefetchQuery(createProceduresQuery(api));
  await queryClient.prefetchQuery(createPartnersQuery(api));
  await queryClient.prefetchQuery(createTravelQuery(api));
  await prefetchLessons(queryClient, api);
  await queryClient.prefetchQuery(createCalendarEventsQuery(api));
  await queryClient.prefetchQuery(createGuideQuery(api));
  await queryClient.prefetchQuery(createSurahListQuery(api));
  await queryClient.prefetchQuery(createOccasionsQuery(api));
  await queryClient.prefetchQuery(createDivineNamesQuery(api));
  await queryClient.prefetchQuery(createGlossaryQuery(api));
  await queryClient.prefetchQuery(createArabicQuery(api));
  await queryClient.prefetchQuery(createQuizThemesQuery(api));
  await queryClient.prefetchQuery(createLatestAnswersQuery(api));
}
