import { ArabicLetterScreen } from '../../screens/arabic/ArabicLetterScreen';
import { ArabicScreen } from '../../screens/arabic/ArabicScreen';
import { CardReviewScreen } from '../../screens/arabic/CardReviewScreen';
import { VocabularyListScreen } from '../../screens/arabic/VocabularyListScreen';
import { GlossaryScreen } from '../../screens/glossary/GlossaryScreen';
import { InvocationsScreen } from '../../screens/invocations/InvocationsScreen';
import { OccasionScreen } from '../../screens/invocations/OccasionScreen';
import { DivineNameScreen } from '../../screens/names/DivineNameScreen';
import { DivineNamesScreen } from '../../screens/names/DivineNamesScreen';
import { QuizHistoryScreen } from '../../screens/quiz/QuizHistoryScreen';
import { QuizRoundScreen } from '../../screens/quiz/QuizRoundScreen';
import { QuizScreen } from '../../screens/quiz/QuizScreen';
import type { RouteDefinition } from '../types';

const tab = 'ReligionTab';

export const referenceRoutes: RouteDefinition[] = [
  {
    name: 'Invocations',
    getComponent: () => InvocationsScreen,
    link: { path: 'invocations', tab },
  },
  {
    name: 'Occasion',
    getComponent: () => OccasionScreen,
    link: { path: 'invocations/:id/:invocationId?', tab },
  },
  {
    name: 'DivineNames',
    getComponent: () => DivineNamesScreen,
    link: { path: 'names', tab },
  },
  {
    name: 'DivineName',
    getComponent: () => DivineNameScreen,
    link: { path: 'names/:number', tab },
  },
  {
    name: 'Glossary',
    getComponent: () => GlossaryScreen,
    link: { path: 'glossary', tab },
  },
  {
    name: 'Arabic',
    getComponent: () => ArabicScreen,
    link: { path: 'arabic', tab },
  },
  {
    name: 'ArabicLetter',
    getComponent: () => ArabicLetterScreen,
    link: { path: 'arabic/letters/:position', tab },
  },
  {
    name: 'VocabularyList',
    getComponent: () => VocabularyListScreen,
    link: { path: 'arabic/lists/:id', tab },
  },
  {
    name: 'CardReview',
    getComponent: () => CardReviewScreen,
    presentation: 'fullScreen',
  },
  { name: 'Quiz', getComponent: () => QuizScreen, link: { path: 'quiz', tab } },
  { name: 'QuizHistory', getComponent: () => QuizHistoryScreen },
  {
    name: 'QuizRound',
    getComponent: () => QuizRoundScreen,
    presentation: 'fullScreen',
  },
];
