import letters from '../../../content/arabic-letters.json' with { type: 'json' };
import lists from '../../../content/vocabulary.json' with { type: 'json' };
import { loadItemGroups, loadItems } from '../content/loadItems.js';
import type { Feature } from '../feature.js';
import { registerArabicRoutes } from './routes.js';
import {
  letterContentSchema,
  listInputSchema,
  wordInputSchema,
} from './schemas.js';
import { arabicLetters, vocabularyLists, vocabularyWords } from './tables.js';

const letterTarget = {
  table: arabicLetters,
  namespace: 'arabicLetter',
  schema: letterContentSchema,
};

const vocabularyTargets = {
  parent: {
    table: vocabularyLists,
    namespace: 'vocabularyList',
    schema: listInputSchema,
  },
  child: {
    table: vocabularyWords,
    namespace: 'vocabularyWord',
    schema: wordInputSchema,
    listColumn: vocabularyWords.listId,
  },
};

export const arabicFeature: Feature = {
  registerRoutes: registerArabicRoutes,
  async loadContent({ db }) {
    await loadItems(db, letterTarget, letters);
    await loadItemGroups(db, vocabularyTargets, lists, (list, listId) =>
      list.words.map((word) => ({ ...word, listId })),
    );
  },
  mediaColumns: [arabicLetters.audioId, vocabularyWords.audioId],
};
