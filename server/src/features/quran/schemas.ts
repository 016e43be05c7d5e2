import { z } from 'zod';
import { REVELATION_TYPES } from './tables.js';

const surahFields = {
  number: z.int(),
  nameAr: z.string(),
  nameFr: z.string(),
  transliteration: z.string(),
  revelationType: z.enum(REVELATION_TYPES),
  verseCount: z.int(),
};

export const surahSummarySchema = z
  .object({
    ...surahFields,
    hasAudio: z.boolean(),
    textUrl: z
      .string()
      .describe('The pack file of the surah. It changes with the content.'),
  })
  .meta({ id: 'SurahSummary' });

export type SurahSummary = z.infer<typeof surahSummarySchema>;

const verseSchema = z
  .object({
    number: z.int(),
    textAr: z.string(),
    textFr: z.string(),
    audioUrl: z.string().nullable(),
  })
  .meta({ id: 'Verse' });

export const surahSchema = z
  .object({
    ...surahFields,
    translator: z.string().nullable(),
    basmala: z
      .string()
      .nullable()
      .describe('Null in surah 1, where it is a verse, and in surah 9.'),
    verses: z.array(verseSchema),
  })
  .meta({ id: 'Surah' });

export type Surah = z.infer<typeof surahSchema>;
