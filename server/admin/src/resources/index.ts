import { calendarResource } from './calendar';
import { guideResource } from './guide';
import { lessonSeriesResource, lessonsResource } from './lessons';
import { newsResource } from './news';
import { referenceResources } from './reference';
import type { AdminResource } from './resource';
import { usersResource } from './users';

/** In menu order. A user lands on the first resource that their role may open. */
export const resources: AdminResource[] = [
  newsResource,
  guideResource,
  lessonSeriesResource,
  lessonsResource,
  calendarResource,
  usersResource,
  ...referenceResources,
];
