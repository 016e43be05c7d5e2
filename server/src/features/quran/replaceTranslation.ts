import { sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { invalidateCache } from '../../http/responseCache.js';
import type { Translation } from './quranText.js';
import { QURAN_CACHE_TOPIC, surahs, verses } from './tables.js';

/** Replaces the French of every verse in one transaction. */
export async function replaceTranslation(
  db: Database,
  translation: Translation,
  translator: string | null,
): Promise<void> {
  await db.transaction(async (transaction) => {
    const { rowCount } = await transaction.execute(sql`
      update ${verses} set text_fr = imported.value
      from json_each_text(${JSON.stringify(Object.fromEntries(translation))}) as imported
      where imported.key = surah || ':' || number`);
    if (rowCount !== translation.size) {
      throw new Error(
        `The database holds ${rowCount} of ${translation.size} verses: run npm run content:load.`,
      );
    }
    await transaction
      .update(surahs)
      .set({ translator, isTranslationImported: true });
    await invalidateCache(transaction, [QURAN_CACHE_TOPIC]);
  });
}
