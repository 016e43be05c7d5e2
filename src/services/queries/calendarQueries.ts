import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/createApiClient';
import { SHAPES } from '../api/shapes.generated';
import { OFFLINE_KEY } from './createQueryClient';

export function createCalendarEventsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'calendarEvents'],
    meta: { shape: { items: SHAPES.CalendarEvent } },
    queryFn: async () => (await api.get('/calendar-events')).items,
  });
}
