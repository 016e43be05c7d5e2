import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CalendarEvent } from '../domain/calendar/eventOccurrences';
import { createCalendarEventsQuery } from '../services/queries/calendarQueries';
import { useServices } from './useServices';

export function useCalendarEvents(): UseQueryResult<CalendarEvent[]> {
  return useQuery(createCalendarEventsQuery(useServices().api));
}
