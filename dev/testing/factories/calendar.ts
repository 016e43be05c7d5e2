import type { CalendarEvent } from '../../../src/domain/calendar/eventOccurrences';

export function createCalendarEvent(
  title: string,
  hijriMonth: number,
  hijriDay: number,
  dayCount = 1,
): CalendarEvent {
  return {
    id: `${hijriMonth}-${hijriDay}`,
    title,
    hijriMonth,
    hijriDay,
    dayCount,
    description: `Description de ${title}.`,
  };
}
