import type { Context } from '../../src/context.js';
import { publishGuideItems } from '../../src/features/guide/loadContent.js';
import { storeRecording } from '../../src/features/media/recordings.js';
import catalog from '../media/catalog.json' with { type: 'json' };
import { getDemoMediaPath } from './media.js';

export async function loadDemoGuideItems(context: Context): Promise<void> {
  const items = [];
  for (const { title, topic, mediaType, notes, file } of catalog.guideItems) {
    const { id } = await storeRecording(context, getDemoMediaPath(file));
    items.push({ title, topic, type: mediaType, body: notes, mediaId: id });
  }
  await publishGuideItems(context.db, items);
}
