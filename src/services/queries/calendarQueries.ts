import type { ApiClient } from '../api/createApiClient';
import { createStoredQuery } from './createStoredQuery';

export function createCalendarEventsQuery(api: ApiClient) {
  return createStoredQuery({
    key: ['calendarEvents'],
    request: () => api.getVersioned('/calendar-events'),
    select: ({ items }) => items,
  });
}
