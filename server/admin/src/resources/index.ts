import { arabicLettersResource } from './arabic/letters';
import { vocabularyResources } from './arabic/vocabulary';
import { calendarResource, hijriMonthsResource } from './calendar';
import { divineNamesResource } from './divineNames';
import { glossaryResource } from './glossary';
import { guideResource } from './guide';
import { invocationResources } from './invocations';
import { lessonSeriesResource, lessonsResource } from './lessons';
import { newsResource } from './news';
import { partnerRequestsResource, partnersResource } from './partners';
import { assignedQuestionsResource, questionsResource } from './questions';
import { quizResources } from './quiz';
import { procedureStepsResource } from './procedures';
import type { AdminResource } from './resource';
import { usersResource } from './users';
import { travelCountriesResource } from './travel';

/** In menu order, within each section. */
export const resources: AdminResource[] = [
  newsResource,
  hijriMonthsResource,
  guideResource,
  lessonSeriesResource,
  lessonsResource,
  calendarResource,
  usersResource,
  ...invocationResources,
  divineNamesResource,
  glossaryResource,
  arabicLettersResource,
  ...vocabularyResources,
  ...quizResources,
  procedureStepsResource,
  travelCountriesResource,
  questionsResource,
  assignedQuestionsResource,
  partnersResource,
  partnerRequestsResource,
];
