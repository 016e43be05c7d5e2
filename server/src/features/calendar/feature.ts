import events from '../../../content/calendar-events.json' with { type: 'json' };
import { loadItems } from '../content/loadItems.js';
import type { Feature } from '../feature.js';
import { registerAnnouncementRoutes } from './announcementRoutes.js';
import { registerCalendarRoutes } from './routes.js';
import { calendarEventInputSchema } from './schemas.js';
import { calendarEvents } from './tables.js';

export const calendarFeature: Feature = {
  registerRoutes(addRoute) {
    registerCalendarRoutes(addRoute);
    registerAnnouncementRoutes(addRoute);
  },
  loadContent: ({ db }) =>
    loadItems(
      db,
      {
        table: calendarEvents,
        namespace: 'calendarEvent',
        schema: calendarEventInputSchema,
      },
      events,
    ),
};
