import { ArabicLetterScreen } from '../../screens/arabic/ArabicLetterScreen';
import { ArabicScreen } from '../../screens/arabic/ArabicScreen';
import { CardReviewScreen } from '../../screens/arabic/CardReviewScreen';
import { VocabularyListScreen } from '../../screens/arabic/VocabularyListScreen';
import type { RouteDefinition } from '../types';

const tab = 'ReligionTab';

export const arabicRoutes: RouteDefinition[] = [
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
];
