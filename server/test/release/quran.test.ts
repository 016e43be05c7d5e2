import { createRequire } from 'node:module';
import { expect, it, onTestFinished } from 'vitest';
import { dropDatabase, generateDatabaseUrl } from '../../dev/databases.js';
import { createContext } from '../../src/context.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { loadQuran } from '../../src/features/quran/feature.js';
import { readSurahs } from '../../src/features/quran/queries.js';
import { applyFrenchTypography } from '../../src/features/quran/quranText.js';
import { createTestConfig } from '../config.js';
import { createReleasedDatabase } from './releasedDatabase.js';

const frenchSurahs = createRequire(import.meta.url)(
  'quran-json/dist/quran_fr.json',
);

/** The fixture holds one surah. This adds the others, with the French that version 1.0.0 loaded. */
async function createReleasedContext() {
  const databaseUrl = generateDatabaseUrl('oulfa_test_quran');
  await createReleasedDatabase(databaseUrl);
  const context = await createContext(
    createTestConfig({ DATABASE_URL: databaseUrl }),
  );
  onTestFinished(async () => {
    await context.pool.end();
    await dropDatabase(databaseUrl);
  });
  const verses = frenchSurahs.flatMap(({ id, verses }) =>
    verses.map((verse) => ({
      surah: id,
      number: verse.id,
      text: applyFrenchTypography(verse.translation),
    })),
  );
  await context.pool.query(
    `insert into surahs select n, '', '', '', 'meccan', 0, 'Muhammad Hamidullah'
     from generate_series(1, 114) n on conflict do nothing`,
  );
  await context.pool.query(
    `insert into verses select surah, number, '', text
     from json_to_recordset($1) as verse(surah int, number int, text text) on conflict do nothing`,
    [JSON.stringify(verses)],
  );
  return context;
}

async function upgradeAndReadVerse(context, surahNumber, verseNumber) {
  await migrateDatabase(context);
  await loadQuran(context);
  const [surah] = await readSurahs(context.db, surahNumber);
  return surah.verses[verseNumber - 1];
}

it('corrects the French that version 1.0.0 loaded', async () => {
  const context = await createReleasedContext();

  const verse = await upgradeAndReadVerse(context, 46, 5);

  expect(verse.textFr).toContain('celui qui ne saura');
});

it('keeps a translation imported with version 1.0.0, even under the same translator', async () => {
  const context = await createReleasedContext();
  await context.pool.query(`update verses set text_fr = 'Importé.'`);

  const verse = await upgradeAndReadVerse(context, 112, 1);

  expect(verse).toMatchObject({
    textFr: 'Importé.',
    transliteration: 'Qul huwa llāhu aḥad',
  });
});
