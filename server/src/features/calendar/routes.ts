import { z } from 'zod';
import { registerCrudRoutes } from '../../http/crud.js';
import { createValidationError } from '../../http/errors.js';
import type { AddRoute } from '../../http/route.js';
import {
  calendarEventInputSchema,
  calendarEventSchema,
  endsWithinMonth,
  staffCalendarEventSchema,
} from './schemas.js';
import { CALENDAR_CACHE_TOPIC, calendarEvents } from './tables.js';

const cacheTopics = [CALENDAR_CACHE_TOPIC];

export function registerCalendarRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/calendar-events',
    summary: 'List the events of the Hijri year',
    role: 'visitor',
    isStored: true,
    response: z.object({ items: z.array(calendarEventSchema) }),
    cacheTopics,
    handle: async ({ db }) => ({
      items: await db
        .select()
        .from(calendarEvents)
        .orderBy(calendarEvents.dayOrder, calendarEvents.id),
    }),
  });

  registerCrudRoutes(addRoute, {
    path: '/staff/calendar-events',
    table: calendarEvents,
    inputSchema: calendarEventInputSchema,
    recordSchema: staffCalendarEventSchema,
    searchColumns: [calendarEvents.title, calendarEvents.description],
    cacheTopics,
    beforeSave: async (_transaction, input) => {
      if (!endsWithinMonth(input)) {
        throw createValidationError({
          dayCount: 'L’événement doit se terminer au plus tard le 30 du mois.',
        });
      }
      return input;
    },
  });
}
