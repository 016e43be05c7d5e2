import { DivineNameScreen } from '../../screens/names/DivineNameScreen';
import { DivineNamesScreen } from '../../screens/names/DivineNamesScreen';
import type { RouteDefinition } from '../types';

const tab = 'ReligionTab';

export const namesRoutes: RouteDefinition[] = [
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
];
