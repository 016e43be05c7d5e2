import { eq, isNotNull } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { users } from '../auth/tables.js';
import { listPublishedSeries } from '../lessons/queries.js';
import { newsItems } from '../news/tables.js';
import { partners } from '../partners/tables.js';
import { verses } from '../quran/tables.js';
import { isAvailableStaff } from '../staff/queries.js';
import type { LaunchChecklist } from './schemas.js';

export async function getLaunchChecklist(
  db: Database,
): Promise<LaunchChecklist> {
  return {
    hasNews:
      (await db.$count(newsItems, eq(newsItems.status, 'published'))) > 0,
    hasScholar: (await db.$count(users, isAvailableStaff('scholar'))) > 0,
    hasPartner: (await db.$count(partners, eq(partners.isPublished, true))) > 0,
    hasLessons: (await listPublishedSeries(db)).length > 0,
    hasRecitation: (await db.$count(verses, isNotNull(verses.audioId))) > 0,
    hasSecondEditor: (await db.$count(users, isAvailableStaff('editor'))) > 1,
  };
}
