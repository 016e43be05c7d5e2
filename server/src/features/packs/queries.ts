import { z } from 'zod';
import type { Database } from '../../db/database.js';
import { listDivineNames } from '../divineNames/queries.js';
import { divineNameSchema } from '../divineNames/schemas.js';
import { listGlossaryTerms } from '../glossary/queries.js';
import { glossaryTermSchema } from '../glossary/schemas.js';
import { listOccasions } from '../invocations/queries.js';
import { occasionSchema } from '../invocations/schemas.js';
import { describeSurahFile, readSurahs } from '../quran/queries.js';
import {
  computeVersion,
  describeJsonFile,
  listAudioFiles,
  packFileSchema,
  type PackFile,
} from './packFiles.js';

const SURAH_AUDIO_PACK_ID = /^quran_audio_surah_([1-9]\d{0,2})$/;

export const packSchema = z
  .object({
    id: z.string(),
    version: z.string().describe('Changes when any file changes.'),
    audioVersion: z.string().describe('Changes when an audio file changes.'),
    sizeBytes: z.int(),
    textFiles: z.array(packFileSchema),
    audioFiles: z.array(packFileSchema),
  })
  .meta({ id: 'Pack' });

type Pack = z.infer<typeof packSchema>;
type PackFiles = Pick<Pack, 'textFiles' | 'audioFiles'>;

function describeList(
  path: string,
  itemSchema: z.ZodType,
  items: unknown[],
): PackFile {
  return describeJsonFile(path, { items: z.array(itemSchema).parse(items) });
}

async function findPackFiles(
  db: Database,
  id: string,
): Promise<PackFiles | undefined> {
  if (id === 'quran_text') {
    const surahs = await readSurahs(db);
    return { textFiles: surahs.map(describeSurahFile), audioFiles: [] };
  }
  if (id === 'invocations') {
    const occasions = await listOccasions(db);
    return {
      textFiles: [describeList('/invocations', occasionSchema, occasions)],
      audioFiles: listAudioFiles(
        occasions.flatMap(({ invocations }) => invocations),
      ),
    };
  }
  if (id === 'names') {
    const names = await listDivineNames(db);
    return {
      textFiles: [describeList('/divine-names', divineNameSchema, names)],
      audioFiles: listAudioFiles(names),
    };
  }
  if (id === 'glossary') {
    const terms = await listGlossaryTerms(db);
    return {
      textFiles: [describeList('/glossary', glossaryTermSchema, terms)],
      audioFiles: [],
    };
  }
  const surahNumber = SURAH_AUDIO_PACK_ID.exec(id)?.[1];
  const [surah] = surahNumber ? await readSurahs(db, Number(surahNumber)) : [];
  // The text comes with the recitation, which is played from the reader.
  return (
    surah && {
      textFiles: [describeSurahFile(surah)],
      audioFiles: listAudioFiles(surah.recordings),
    }
  );
}

export async function findPack(
  db: Database,
  id: string,
): Promise<Pack | undefined> {
  const packFiles = await findPackFiles(db, id);
  if (!packFiles) return undefined;
  const files = [...packFiles.textFiles, ...packFiles.audioFiles];
  return {
    id,
    version: computeVersion(JSON.stringify(files)),
    audioVersion: computeVersion(JSON.stringify(packFiles.audioFiles)),
    sizeBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
    ...packFiles,
  };
}
