import { sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Feature } from '../feature.js';
import { listAllVerses, listSurahs } from './quranText.js';
import { registerQuranRoutes } from './routes.js';
import { surahs, verses } from './tables.js';
import { transliterateVerse } from './transliteration/transliterateVerse.js';

const BUNDLED_TRANSLATOR = 'Muhammad Hamidullah';

/** Inserts or corrects the text. An imported translation or recitation stays. */
export async function loadQuran({ db }: Pick<Context, 'db'>): Promise<void> {
  const surahRows = await db
    .insert(surahs)
    .values(
      listSurahs().map((surah) => ({
        ...surah,
        translator: BUNDLED_TRANSLATOR,
      })),
    )
    .onConflictDoUpdate({
      target: surahs.number,
      set: {
        nameAr: sql`excluded.name_ar`,
        nameFr: sql`excluded.name_fr`,
        transliteration: sql`excluded.transliteration`,
      },
    })
    .returning();
  const textFr = surahRows.some((surah) => surah.isTranslationImported)
    ? sql`${verses}.text_fr`
    : sql`excluded.text_fr`;
  const verseRows = listAllVerses().map((verse) => ({
    ...verse,
    transliteration: transliterateVerse(verse.textAr),
  }));
  // One JSON parameter loads much faster than 31,000 bound values.
  await db.execute(sql`
    insert into ${verses} (surah, number, text_ar, text_fr, transliteration)
    select * from json_to_recordset(${JSON.stringify(verseRows)})
      as verse(surah int, number int, "textAr" text, "textFr" text, transliteration text)
    on conflict (surah, number) do update
      set text_fr = ${textFr}, transliteration = excluded.transliteration`);
}

export const quranFeature: Feature = {
  registerRoutes: registerQuranRoutes,
  loadContent: loadQuran,
  mediaColumns: [verses.audioId],
};
