import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { illustratedGuides, reminders } from '../../../content/guide/index.js';
import type {
  IllustratedGuideContent,
  StepContent,
} from '../../../content/guide/types.js';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { serverDirectory } from '../../paths.js';
import { getContentId } from '../content/ledger.js';
import { loadItems } from '../content/loadItems.js';
import { encodeImage, storeEncodedImage } from '../media/images.js';
import { createItemValues } from './queries.js';
import { guideItemInputSchema } from './staffSchemas.js';
import { guideItems, type StoredQuotation } from './tables.js';
import { validateGuideItem } from './validation.js';

const NAMESPACE = 'guideItem';

/** Validates `items` as the back office's form is, and publishes them in order at the top of the list. */
export async function publishGuideItems(
  db: Database,
  items: { id?: string; type: string }[],
): Promise<void> {
  for (const item of items.toReversed()) {
    const input = guideItemInputSchema.parse({ ...item, status: 'published' });
    const values = await createItemValues(db, input);
    await db.insert(guideItems).values({ ...values, id: item.id });
  }
}

/** The SVG text is part of the item, so that a corrected drawing is a correction of its guide. */
async function readDrawings(guide: IllustratedGuideContent) {
  const directory = path.join(serverDirectory, 'content/guide', guide.key);
  const steps = await Promise.all(
    guide.steps.map(async (step) => ({
      ...step,
      svg: await readFile(path.join(directory, `${step.drawing}.svg`), 'utf8'),
    })),
  );
  return { ...guide, type: 'illustrated', steps };
}

type ShippedStep = StepContent & { svg: string };

async function storeDrawings(context: Context, shippedSteps: ShippedStep[]) {
  const encodedSteps = await Promise.all(
    shippedSteps.map(async (step) => ({
      ...step,
      image: await encodeImage(Buffer.from(step.svg)),
    })),
  );
  const steps = [];
  for (const { image, title, caption, words } of encodedSteps) {
    const { id: imageId } = await storeEncodedImage(context, image);
    steps.push({ imageId, title, caption, ...words });
  }
  return steps;
}

/** Gives each step the recording that an editor attached to the same words of the stored guide. */
async function restoreStepAudio<
  Step extends Partial<StoredQuotation> & { title: string },
>(db: Database, key: string, steps: Step[]): Promise<Step[]> {
  if (steps.length === 0) return steps;
  const [row] = await db
    .select({ steps: guideItems.steps })
    .from(guideItems)
    .where(eq(guideItems.id, getContentId(NAMESPACE, key)));
  const audioIdsByWords = new Map(
    row?.steps
      .filter(({ audioId }) => audioId)
      .map((step) => [step.verseReference ?? step.textAr, step.audioId]),
  );
  return steps.map((step) => ({
    ...step,
    audioId: audioIdsByWords.get(step.verseReference ?? step.textAr ?? null),
  }));
}

export async function loadGuideItems(context: Context): Promise<void> {
  const { db } = context;
  const schema = z
    .custom<{ key: string; steps?: ShippedStep[] }>()
    .transform(async (item) => {
      const steps = await restoreStepAudio(
        db,
        item.key,
        await storeDrawings(context, item.steps ?? []),
      );
      const input = { ...item, steps, status: 'published' };
      return validateGuideItem(db, guideItemInputSchema.parse(input));
    });
  await loadItems(db, { table: guideItems, namespace: NAMESPACE, schema }, [
    ...(await Promise.all(illustratedGuides.map(readDrawings))),
    ...reminders.map((reminder) => ({ ...reminder, type: 'reminder' })),
  ]);
}
