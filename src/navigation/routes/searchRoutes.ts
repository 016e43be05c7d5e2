import { SearchScreen } from '../../screens/search/SearchScreen';
import type { RouteDefinition } from '../types';

export const searchRoutes: RouteDefinition[] = [
  {
    name: 'Search',
    getComponent: () => SearchScreen,
    link: { path: 'search', tab: 'ReligionTab' },
  },
];
