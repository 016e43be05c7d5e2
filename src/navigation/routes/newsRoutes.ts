import { NewsDetailScreen } from '../../screens/news/NewsDetailScreen';
import { NewsFeedScreen } from '../../screens/news/NewsFeedScreen';
import type { RouteDefinition } from '../types';

export const newsRoutes: RouteDefinition[] = [
  {
    name: 'NewsFeed',
    getComponent: () => NewsFeedScreen,
    link: { path: 'news', tab: 'HomeTab' },
  },
  {
    name: 'NewsDetail',
    getComponent: () => NewsDetailScreen,
    link: { path: 'news/:id', tab: 'HomeTab' },
  },
];
