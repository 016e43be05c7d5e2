import { QuizHistoryScreen } from '../../screens/quiz/QuizHistoryScreen';
import { QuizRoundScreen } from '../../screens/quiz/QuizRoundScreen';
import { QuizScreen } from '../../screens/quiz/QuizScreen';
import type { RouteDefinition } from '../types';

const tab = 'ReligionTab';

export const quizRoutes: RouteDefinition[] = [
  { name: 'Quiz', getComponent: () => QuizScreen, link: { path: 'quiz', tab } },
  { name: 'QuizHistory', getComponent: () => QuizHistoryScreen },
  {
    name: 'QuizRound',
    getComponent: () => QuizRoundScreen,
    presentation: 'fullScreen',
  },
];
