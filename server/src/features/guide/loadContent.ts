import path from 'node:path';
import { illustratedGuides, reminders } from '../../../content/guide/index.js';
import type { IllustratedGuideContent } from '../../../content/guide/types.js';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import { serverDirectory } from '../../paths.js';
import { claimNewItems } from '../content/ledger.js';
import { encodeImage, storeEncodedImage } from '../media/images.js';
import { createItemValues } from './queries.js';
import { guideItemInputSchema } from './staffSchemas.js';
import { guideItems } from './tables.js';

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

async function storeDrawings(context: Context, guide: IllustratedGuideContent) {
  const directory = path.join(serverDirectory, 'content/guide', guide.key);
  const encodedSteps = await Promise.all(
    guide.steps.map(async (step) => ({
      ...step,
      image: await encodeImage(path.join(directory, `${step.drawing}.svg`)),
    })),
  );
  const steps = [];
  for (const { image, title, caption, words } of encodedSteps) {
    const { id: imageId } = await storeEncodedImage(context, image);
    steps.push({ imageId, title, caption, ...words });
  }
  return steps;
}

export async function loadReminders({ db }: Context): Promise<void> {
  const newReminders = await claimNewItems(db, NAMESPACE, reminders);
  await publishGuideItems(
    db,
    newReminders.map((reminder) => ({ ...reminder, type: 'reminder' })),
  );
}

export async function loadIllustratedGuides(context: Context): Promise<void> {
  const { db } = context;
  const items = [];
  for (const guide of await claimNewItems(db, NAMESPACE, illustratedGuides)) {
    const steps = await storeDrawings(context, guide);
    items.push({ ...guide, type: 'illustrated', steps });
  }
  await publishGuideItems(db, items);
}
