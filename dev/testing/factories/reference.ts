import type { GlossaryTerm } from '../../../src/domain/glossary/glossaryIndex';
import type {
  ArabicLetter,
  DivineName,
  Invocation,
  Occasion,
  QuizTheme,
  VocabularyList,
} from '../../../src/services/queries/referenceQueries';

export function createInvocation(
  overrides: Partial<Invocation> = {},
): Invocation {
  return {
    id: 'invocation-1',
    occasion: 'Le matin',
    title: 'Glorifier Allah',
    textAr: 'سُبْحَانَ اللَّهِ',
    transliteration: 'Subḥāna llāh.',
    textFr: 'Gloire à Allah.',
    isQuranic: false,
    source: 'Muslim',
    note: null,
    repeatCount: 1,
    audioUrl: null,
    ...overrides,
  };
}

export function createOccasion(invocations = [createInvocation()]): Occasion {
  return {
    id: 'occasion-1',
    title: 'Le matin',
    group: 'daily',
    icon: 'weather-sunset-up',
    invocations,
  };
}

export function createDivineName(
  number: number,
  overrides: Partial<DivineName> = {},
): DivineName {
  return {
    id: `name-${number}`,
    number,
    textAr: 'الْمَلِكُ',
    transliteration: `Nom ${number}`,
    meaningFr: `Sens ${number}`,
    explanation: `Explication ${number}`,
    audioUrl: `/media/name-${number}.mp3`,
    ...overrides,
  };
}

export function createGlossaryTerm(term: string): GlossaryTerm {
  return {
    id: term,
    term,
    termAr: 'كَلِمَة',
    meaningFr: 'Sens',
    alternateSpellings: '',
    definition: 'Définition.',
  };
}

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

/** In each question, the correct option is `Juste`. */
export function createQuizTheme(): QuizTheme {
  return {
    id: 'theme-1',
    title: 'La prière',
    description: 'Horaires et gestes',
    icon: 'mosque',
    questions: Array.from({ length: 12 }, (_, index) => ({
      id: `question-${index}`,
      theme: 'theme-1',
      prompt: `Énoncé ${index}`,
      options: ['Juste', 'Faux A', 'Faux B', 'Faux C'],
      correctIndex: 0,
      explanation: 'Voici pourquoi.',
    })),
  };
}
