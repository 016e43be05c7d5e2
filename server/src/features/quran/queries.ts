import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { groupRows } from '../../db/groupRows.js';
import {
  attachAudio,
  audioColumns,
  type AttachedAudio,
} from '../media/attachedAudio.js';
import { media } from '../media/tables.js';
import { describeJsonFile, type PackFile } from '../packs/packFiles.js';
import { findVerseRange, getPassage, type QuranPassage } from './passages.js';
import { getVerseId } from './quranText.js';
import { surahSchema, type Surah, type SurahSummary } from './schemas.js';
import { surahs, verses } from './tables.js';

const SURAHS_WITHOUT_BASMALA_HEADER = [1, 9];

export type SurahWithAudio = Omit<Surah, 'verses'> & {
  /** The basmala, if the surah has one, then the verses. */
  recordings: AttachedAudio[];
  verses: (Surah['verses'][number] & AttachedAudio)[];
};

function hasAudio(surahVerses: AttachedAudio[]): boolean {
  return surahVerses.some(({ audio }) => audio !== null);
}

/** Reads the surah `number`, or every surah without it. */
export async function readSurahs(
  db: Database,
  number?: number,
): Promise<SurahWithAudio[]> {
  const isFiltered = number !== undefined;
  const surahRows = await db
    .select()
    .from(surahs)
    .where(isFiltered ? eq(surahs.number, number) : undefined)
    .orderBy(surahs.number);
  const verseRows = await db
    .select({ row: verses, audio: audioColumns })
    .from(verses)
    .leftJoin(media, eq(media.id, verses.audioId))
    .where(isFiltered ? eq(verses.surah, number) : undefined)
    .orderBy(verses.surah, verses.number);
  const [firstVerse] = await db
    .select({ row: verses, audio: audioColumns })
    .from(verses)
    .leftJoin(media, eq(media.id, verses.audioId))
    .where(and(eq(verses.surah, 1), eq(verses.number, 1)));

  const versesBySurah = groupRows(verseRows, ({ row }) => row.surah);
  return surahRows.map((surah) => {
    const basmala =
      firstVerse && !SURAHS_WITHOUT_BASMALA_HEADER.includes(surah.number)
        ? attachAudio(firstVerse)
        : null;
    const surahVerses = (versesBySurah.get(surah.number) ?? []).map(
      attachAudio,
    );
    return {
      ...surah,
      basmala: basmala?.textAr ?? null,
      basmalaAudioUrl: basmala?.audioUrl ?? null,
      verses: surahVerses,
      recordings:
        basmala && hasAudio(surahVerses)
          ? [basmala, ...surahVerses]
          : surahVerses,
    };
  });
}

export function describeSurahFile(surah: Surah): PackFile {
  return describeJsonFile(
    `/quran/surahs/${surah.number}`,
    surahSchema.parse(surah),
  );
}

export async function listSurahSummaries(
  db: Database,
): Promise<SurahSummary[]> {
  return (await readSurahs(db)).map((surah) => ({
    ...surah,
    hasAudio: hasAudio(surah.verses),
    textUrl: describeSurahFile(surah).url,
  }));
}

export type PassageReader = (reference: string) => QuranPassage;

/** Returns a `getPassage` for `references` that quotes the stored French, which `translation:import` replaces. */
export async function createPassageReader(
  db: Database,
  references: (string | null)[],
): Promise<PassageReader> {
  const quotedVerses = [...new Set(references)].flatMap(
    (reference) => (reference && findVerseRange(reference)) || [],
  );
  const surahNumbers = sql.param(quotedVerses.map(({ surah }) => surah));
  const verseNumbers = sql.param(quotedVerses.map(({ number }) => number));
  const { surah, number, textFr } = verses;
  const rows = await db
    .select({ surah, number, textFr })
    .from(verses)
    .where(
      sql`(${surah}, ${number}) in (select * from unnest(${surahNumbers}::int[], ${verseNumbers}::int[]))`,
    );
  const translation = new Map(rows.map((row) => [getVerseId(row), row.textFr]));
  return (reference) => getPassage(reference, translation);
}
