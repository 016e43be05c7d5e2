import { WillScreen } from '../../screens/will/WillScreen';
import type { RouteDefinition } from '../types';

export const willRoutes: RouteDefinition[] = [
  {
    name: 'Will',
    getComponent: () => WillScreen,
    presentation: 'fullScreen',
    link: { path: 'will', tab: 'InformationTab' },
  },
];
