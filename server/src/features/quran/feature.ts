import { sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { claimNewItems } from '../content/ledger.js';
import type { Feature } from '../feature.js';
import { listAllVerses, listSurahs } from './quranText.js';
import { registerQuranRoutes } from './routes.js';
import { surahs, verses } from './tables.js';

const BUNDLED_TRANSLATOR = 'Muhammad Hamidullah';

/** Loads the text once, so that an imported translation or recitation survives later runs. */
export async function loadQuran({ db }: Pick<Context, 'db'>): Promise<void> {
  const newItems = await claimNewItems(db, 'quran', [{ key: 'text' }]);
  if (newItems.length === 0) return;
  await db.insert(surahs).values(
    listSurahs().map((surah) => ({
      ...surah,
      translator: BUNDLED_TRANSLATOR,
    })),
  );
  // One JSON parameter loads much faster than 25,000 bound values.
  await db.execute(sql`
    insert into ${verses} (surah, number, text_ar, text_fr)
    select * from json_to_recordset(${JSON.stringify(listAllVerses())})
      as verse(surah int, number int, "textAr" text, "textFr" text)`);
}

export const quranFeature: Feature = {
  registerRoutes: registerQuranRoutes,
  loadContent: loadQuran,
  mediaColumns: [verses.audioId],
};
