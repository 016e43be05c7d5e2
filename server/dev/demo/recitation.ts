import type { Context } from '../../src/context.js';
import { storeRecording } from '../../src/features/media/recordings.js';
import { verses } from '../../src/features/quran/tables.js';
import { getDemoMediaPath } from './media.js';

/** The Quran is never synthesized: every verse plays one neutral chime. */
export async function loadDemoRecitation(context: Context): Promise<void> {
  const chime = await storeRecording(context, getDemoMediaPath('chime.mp3'));
  await context.db.update(verses).set({ audioId: chime.id });
}
