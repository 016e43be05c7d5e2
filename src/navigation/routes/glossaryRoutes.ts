import { GlossaryScreen } from '../../screens/glossary/GlossaryScreen';
import type { RouteDefinition } from '../types';

const tab = 'ReligionTab';

export const glossaryRoutes: RouteDefinition[] = [
  {
    name: 'Glossary',
    getComponent: () => GlossaryScreen,
    link: { path: 'glossary', tab },
  },
];
