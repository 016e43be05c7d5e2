import { z } from 'zod';
import { createNotFoundError } from '../../http/errors.js';
import type { AddRoute } from '../../http/route.js';
import { listSurahSummaries, readSurahs } from './queries.js';
import { surahSchema, surahSummarySchema } from './schemas.js';
import { QURAN_CACHE_TOPIC, SURAH_COUNT } from './tables.js';

const cacheTopics = [QURAN_CACHE_TOPIC];

export function registerQuranRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/quran/surahs',
    summary: 'List the 114 surahs',
    role: 'visitor',
    isStored: true,
    response: z.object({ items: z.array(surahSummarySchema) }),
    cacheTopics,
    handle: async ({ db }) => ({ items: await listSurahSummaries(db) }),
  });

  addRoute({
    method: 'get',
    path: '/quran/surahs/{number}',
    summary: 'Read a surah with its verses',
    role: 'visitor',
    params: z.object({
      number: z.coerce.number().int().min(1).max(SURAH_COUNT),
    }),
    response: surahSchema,
    cacheTopics,
    async handle({ db, params }) {
      const [surah] = await readSurahs(db, params.number);
      if (!surah) throw createNotFoundError();
      return surah;
    },
  });
}
