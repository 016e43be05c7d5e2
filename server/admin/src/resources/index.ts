import { calendarResource } from './calendar';
import { guideResource } from './guide';
import { lessonSeriesResource, lessonsResource } from './lessons';
import { newsResource } from './news';
import { partnerRequestsResource, partnersResource } from './partners';
import { assignedQuestionsResource, questionsResource } from './questions';
import { referenceResources } from './reference';
import { procedureStepsResource } from './procedures';
import type { AdminResource } from './resource';
import { usersResource } from './users';
import { travelCountriesResource } from './travel';

/** In menu order. A user lands on the first resource that their role may open. */
export const resources: AdminResource[] = [
  newsResource,
  guideResource,
  lessonSeriesResource,
  lessonsResource,
  calendarResource,
  usersResource,
  ...referenceResources,
  procedureStepsResource,
  travelCountriesResource,
  questionsResource,
  assignedQuestionsResource,
  partnersResource,
  partnerRequestsResource,
];
