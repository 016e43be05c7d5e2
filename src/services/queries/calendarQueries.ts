import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/createApiClient';
import { OFFLINE_KEY } from './createQueryClient';

export function createCalendarEventsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'calendarEvents'],
    queryFn: async () => (await api.get('/calendar-events')).items,
  });
}
