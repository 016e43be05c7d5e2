import type { Context } from '../../src/context.js';
import { claimNewItems } from '../../src/features/content/ledger.js';
import {
  runLoaders,
  type ContentLoader,
} from '../../src/features/content/loadContent.js';
import { backfillNextVideo } from '../../src/features/media/conversion/videoBackfill.js';
import { loadDemoGuideItems } from './guide.js';
import { loadDemoLessons } from './lessons.js';
import { loadDemoNews } from './news/index.js';
import { loadDemoPartners } from './partners.js';
import { loadDemoQuestions } from './questions/index.js';
import { loadDemoRecitation } from './recitation.js';
import { loadDemoChimeAudio } from './chimeAudio.js';
import { loadDemoUsers } from './users.js';

/** Each loader runs once per database, in this order, after the production content. */
const demoLoaders: { key: string; load: ContentLoader }[] = [
  { key: 'users', load: loadDemoUsers },
  { key: 'news', load: loadDemoNews },
  { key: 'lessons', load: loadDemoLessons },
  { key: 'guide', load: loadDemoGuideItems },
  { key: 'partners', load: loadDemoPartners },
  { key: 'chimeAudio', load: loadDemoChimeAudio },
  { key: 'questions', load: loadDemoQuestions },
  { key: 'recitation', load: loadDemoRecitation },
];

async function loadNewDemoData(context: Context): Promise<void> {
  for (const { load } of await claimNewItems(context.db, 'demo', demoLoaders)) {
    await load(context);
  }
  while (await backfillNextVideo(context));
}

export function loadDemoData(context: Context): Promise<void> {
  return runLoaders(context, [loadNewDemoData]);
}
