import { eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database.js';
import type { Job } from '../../jobs/job.js';
import { MAX_OPENINGS_PER_REQUEST } from '../../sharedRules.js';
import type { Feature } from '../feature.js';
import { lessons } from '../lessons/tables.js';
import { newsItems } from '../news/tables.js';
import { countedOpenings } from './tables.js';

const TABLES = { news: newsItems, lesson: lessons };

const openingSchema = z
  .object({
    id: z.uuid().describe('Random, and new for each opening.'),
    itemType: z.enum(['news', 'lesson']),
    itemId: z.uuid(),
  })
  .meta({ id: 'Opening' });

function countOpening(
  db: Database,
  { id, itemType, itemId }: z.infer<typeof openingSchema>,
): Promise<void> {
  const table = TABLES[itemType];
  return db.transaction(async (transaction) => {
    const { rowCount } = await transaction
      .insert(countedOpenings)
      .values({ id })
      .onConflictDoNothing();
    if (!rowCount) return;
    await transaction
      .update(table)
      .set({ openingCount: sql`${table.openingCount} + 1` })
      .where(eq(table.id, itemId));
  });
}

const deleteCountedOpeningsJob: Job = {
  name: 'deleteCountedOpenings',
  schedule: '55 3 * * *',
  async run({ db }) {
    await db
      .delete(countedOpenings)
      .where(lt(countedOpenings.countedOn, sql`current_date - 30`));
  },
};

export const openingsFeature: Feature = {
  registerRoutes(addRoute) {
    addRoute({
      method: 'post',
      path: '/openings',
      summary:
        'Add to the opening totals of news items and episodes. A repeated id is ignored',
      role: 'device',
      body: z.object({
        items: z.array(openingSchema).max(MAX_OPENINGS_PER_REQUEST),
      }),
      async handle({ db, body }) {
        for (const opening of body.items) await countOpening(db, opening);
      },
    });
  },
  jobs: [deleteCountedOpeningsJob],
};
