import type {
  ArabicLetter,
  VocabularyList,
} from '../../../src/services/queries/arabicQueries';

export function createArabicLetter(
  overrides: Partial<ArabicLetter> = {},
): ArabicLetter {
  return {
    id: 'letter-2',
    kind: 'letter',
    position: 2,
    textAr: 'ب',
    name: 'Bāʾ',
    nameAr: 'بَاء',
    transliteration: 'b',
    pronunciation: 'Comme en français.',
    exampleAr: 'بَاب',
    exampleTransliteration: 'bāb',
    exampleFr: 'porte',
    audioUrl: null,
    ...overrides,
  };
}

export function createVocabularyList(): VocabularyList {
  const words = [
    { textAr: 'أَب', transliteration: 'ab', meaningFr: 'Père' },
    { textAr: 'أُمّ', transliteration: 'umm', meaningFr: 'Mère' },
  ].map((word) => ({
    ...word,
    id: word.transliteration,
    kind: 'word' as const,
    listId: 'list-1',
    audioUrl: null,
  }));
  return { id: 'list-1', title: 'La famille', titleAr: 'أُسْرَة', words };
}
