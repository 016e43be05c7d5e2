import { AskQuestionScreen } from '../../screens/questions/AskQuestionScreen';
import { MyQuestionScreen } from '../../screens/questions/MyQuestionScreen';
import { PublicAnswerScreen } from '../../screens/questions/PublicAnswerScreen';
import { QuestionsScreen } from '../../screens/questions/QuestionsScreen';
import type { RouteDefinition } from '../types';

export const questionsRoutes: RouteDefinition[] = [
  {
    name: 'Questions',
    getComponent: () => QuestionsScreen,
    link: { path: 'questions', tab: 'ReligionTab' },
  },
  {
    name: 'PublicAnswer',
    getComponent: () => PublicAnswerScreen,
    link: { path: 'questions/public/:id', tab: 'ReligionTab' },
  },
  {
    name: 'MyQuestion',
    getComponent: () => MyQuestionScreen,
    link: { path: 'questions/mine/:id', tab: 'ReligionTab' },
  },
  {
    name: 'AskQuestion',
    getComponent: () => AskQuestionScreen,
    presentation: 'fromBottom',
  },
];
