import type { ApiClient } from '../api/createApiClient';
import { createStoredQuery } from './createStoredQuery';

export function createCalendarEventsQuery(api: ApiClient) {
  return createStoredQuery({
    key: ['calendarEvents'],
    request: () => api.getVersioned('/calendar-events'),
    select: ({ items }) => items,
  });
}

export function createMonthAnnouncementsQuery(api: ApiClient) {
  return createStoredQuery({
    key: ['monthAnnouncements'],
    request: () => api.getVersioned('/month-announcements'),
    select: ({ items }) => items,
  });
}
