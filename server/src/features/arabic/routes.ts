import { z } from 'zod';
import { registerCrudRoutes } from '../../http/crud.js';
import { omitCreateAndDelete } from '../../http/fixedSet.js';
import { registerOrderedCrudRoutes } from '../../http/orderedCrud.js';
import type { AddRoute } from '../../http/route.js';
import { validateAudioId } from '../media/attachedAudio.js';
import { getArabicContent } from './queries.js';
import {
  arabicContentSchema,
  letterInputSchema,
  listInputSchema,
  staffLetterSchema,
  staffVocabularyListSchema,
  staffWordSchema,
  wordInputSchema,
} from './schemas.js';
import {
  ARABIC_CACHE_TOPIC,
  arabicLetters,
  vocabularyLists,
  vocabularyWords,
} from './tables.js';

const cacheTopics = [ARABIC_CACHE_TOPIC];

export function registerArabicRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/arabic',
    summary: 'Read the alphabet and the vocabulary lists',
    role: 'visitor',
    isStored: true,
    response: arabicContentSchema,
    cacheTopics,
    handle: ({ db }) => getArabicContent(db),
  });

  registerCrudRoutes(omitCreateAndDelete(addRoute), {
    path: '/staff/arabic-letters',
    table: arabicLetters,
    inputSchema: letterInputSchema,
    recordSchema: staffLetterSchema,
    searchColumns: [arabicLetters.name, arabicLetters.textAr],
    cacheTopics,
    beforeSave: validateAudioId,
  });

  registerOrderedCrudRoutes(addRoute, {
    path: '/staff/vocabulary-lists',
    table: vocabularyLists,
    inputSchema: listInputSchema,
    recordSchema: staffVocabularyListSchema,
    searchColumns: [vocabularyLists.title],
    cacheTopics,
  });

  registerOrderedCrudRoutes(addRoute, {
    path: '/staff/vocabulary-words',
    table: vocabularyWords,
    inputSchema: wordInputSchema,
    recordSchema: staffWordSchema,
    searchColumns: [vocabularyWords.searchText],
    parentColumn: vocabularyWords.listId,
    filters: { listId: z.uuid() },
    cacheTopics,
    beforeSave: validateAudioId,
  });
}
