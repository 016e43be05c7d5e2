import { z } from 'zod';
import type { AddRoute } from '../../http/route.js';
import { addReceivedCounts } from '../push/receipts.js';
import { listAnnouncements, saveAnnouncement } from './announcements.js';
import { describeMonthsAround } from './hijriMonths.js';
import {
  announcementInputSchema,
  calendarDateSchema,
  monthAnnouncementSchema,
  staffHijriMonthSchema,
} from './schemas.js';
import { CALENDAR_CACHE_TOPIC } from './tables.js';

export function registerAnnouncementRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/month-announcements',
    summary: 'List the announced first days of Hijri months',
    role: 'visitor',
    response: z.object({ items: z.array(monthAnnouncementSchema) }),
    isStored: true,
    cacheTopics: [CALENDAR_CACHE_TOPIC],
    handle: async ({ db }) => ({ items: await listAnnouncements(db) }),
  });

  addRoute({
    method: 'get',
    path: '/staff/hijri-months',
    summary: 'Describe the Hijri months around the editor’s date',
    role: 'editor',
    query: z.object({ date: calendarDateSchema }),
    response: z.object({ items: z.array(staffHijriMonthSchema) }),
    handle: async ({ db, query }) => ({
      items: describeMonthsAround(
        query.date,
        await addReceivedCounts(db, await listAnnouncements(db)),
      ),
    }),
  });

  addRoute({
    method: 'put',
    path: '/staff/month-announcements',
    summary:
      'Announce, correct or withdraw the first day of a month. A stale previousStartDate answers 409',
    role: 'editor',
    body: announcementInputSchema,
    handle: ({ db, body }) =>
      db.transaction((transaction) => saveAnnouncement(transaction, body)),
  });
}
