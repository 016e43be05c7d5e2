import { z } from 'zod';
import { createNotFoundError } from '../../http/errors.js';
import { DIVINE_NAMES_CACHE_TOPIC } from '../divineNames/tables.js';
import type { Feature } from '../feature.js';
import { GLOSSARY_CACHE_TOPIC } from '../glossary/tables.js';
import { INVOCATIONS_CACHE_TOPIC } from '../invocations/tables.js';
import { QURAN_CACHE_TOPIC } from '../quran/tables.js';
import { findPack, packSchema } from './queries.js';

const MAIN_PACK_IDS = ['quran_text', 'invocations', 'names', 'glossary'];

export const packsFeature: Feature = {
  registerRoutes(addRoute) {
    addRoute({
      method: 'get',
      path: '/packs/{id}',
      summary: 'List the files of a download pack',
      role: 'visitor',
      isStored: true,
      listStoredInputs: async () =>
        MAIN_PACK_IDS.map((id) => ({ params: { id } })),
      params: z.object({
        id: z
          .string()
          .describe(
            'quran_text, quran_audio_surah_1 to quran_audio_surah_114, invocations, names or glossary',
          ),
      }),
      response: packSchema,
      cacheTopics: [
        QURAN_CACHE_TOPIC,
        INVOCATIONS_CACHE_TOPIC,
        DIVINE_NAMES_CACHE_TOPIC,
        GLOSSARY_CACHE_TOPIC,
      ],
      async handle({ db, params }) {
        const pack = await findPack(db, params.id);
        if (!pack) throw createNotFoundError();
        return pack;
      },
    });
  },
};
