import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import {
  attachAudio,
  audioColumns,
  type AttachedAudio,
} from '../media/attachedAudio.js';
import { media } from '../media/tables.js';
import type { DivineName } from './schemas.js';
import { divineNames } from './tables.js';

export async function listDivineNames(
  db: Database,
): Promise<(DivineName & AttachedAudio)[]> {
  const rows = await db
    .select({ row: divineNames, audio: audioColumns })
    .from(divineNames)
    .leftJoin(media, eq(media.id, divineNames.audioId))
    .orderBy(divineNames.number);
  return rows.map(attachAudio);
}
