import { eq } from 'drizzle-orm';
import type { Context } from '../../src/context.js';
import {
  arabicLetters,
  vocabularyWords,
} from '../../src/features/arabic/tables.js';
import { divineNames } from '../../src/features/divineNames/tables.js';
import { guideItems } from '../../src/features/guide/tables.js';
import { invocations } from '../../src/features/invocations/tables.js';
import { storeRecording } from '../../src/features/media/recordings.js';
import { getDemoMediaPath } from './media.js';

/** Attaches one neutral chime to every invocation, name, letter and word, and to the words of every guide step. */
export async function loadDemoChimeAudio(context: Context): Promise<void> {
  const chime = await storeRecording(context, getDemoMediaPath('chime.mp3'));
  for (const table of [
    invocations,
    divineNames,
    arabicLetters,
    vocabularyWords,
  ]) {
    await context.db.update(table).set({ audioId: chime.id });
  }
  for (const { id, steps } of await context.db.select().from(guideItems)) {
    if (steps.length === 0) continue;
    await context.db
      .update(guideItems)
      .set({
        steps: steps.map((step) => ({
          ...step,
          audioId: step.transliteration ? chime.id : null,
        })),
      })
      .where(eq(guideItems.id, id));
  }
}
