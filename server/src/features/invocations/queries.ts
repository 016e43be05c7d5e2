import { eq } from 'drizzle-orm';
import { getContentColumns, type ContentRow } from '../../db/columns.js';
import type { Database } from '../../db/database.js';
import { groupRows } from '../../db/groupRows.js';
import {
  attachAudio,
  audioColumns,
  type AttachedAudio,
} from '../media/attachedAudio.js';
import { media } from '../media/tables.js';
import { createPassageReader, type PassageReader } from '../quran/queries.js';
import type { Invocation, Occasion } from './schemas.js';
import { invocations, occasions } from './tables.js';

type OccasionWithAudio = Omit<Occasion, 'invocations'> & {
  invocations: (Invocation & AttachedAudio)[];
};

function resolveText(
  row: ContentRow<typeof invocations>,
  getPassage: PassageReader,
): Pick<Invocation, 'textAr' | 'textFr' | 'source' | 'isQuranic'> {
  if (row.verseReference === null) {
    const { textAr, textFr, source } = row;
    return {
      textAr: textAr ?? '',
      textFr: textFr ?? '',
      source,
      isQuranic: false,
    };
  }
  const passage = getPassage(row.verseReference);
  const source = `${passage.source} · ${row.source}`;
  return { ...passage, source, isQuranic: true };
}

/** Lists the occasions that have at least one invocation. */
export async function listOccasions(
  db: Database,
): Promise<OccasionWithAudio[]> {
  const occasionRows = await db
    .select()
    .from(occasions)
    .orderBy(occasions.position, occasions.id);
  const invocationRows = await db
    .select({ row: getContentColumns(invocations), audio: audioColumns })
    .from(invocations)
    .leftJoin(media, eq(media.id, invocations.audioId))
    .orderBy(invocations.position, invocations.id);
  const getPassage = await createPassageReader(
    db,
    invocationRows.map(({ row }) => row.verseReference),
  );
  const rowsByOccasion = groupRows(invocationRows, ({ row }) => row.occasionId);
  return occasionRows
    .map((occasion) => ({
      ...occasion,
      invocations: (rowsByOccasion.get(occasion.id) ?? [])
        .map(attachAudio)
        .map((row) => ({
          occasion: occasion.title,
          ...row,
          ...resolveText(row, getPassage),
        })),
    }))
    .filter((occasion) => occasion.invocations.length > 0);
}
