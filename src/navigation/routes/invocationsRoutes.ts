import { InvocationsScreen } from '../../screens/invocations/InvocationsScreen';
import { OccasionScreen } from '../../screens/invocations/OccasionScreen';
import type { RouteDefinition } from '../types';

const tab = 'ReligionTab';

export const invocationsRoutes: RouteDefinition[] = [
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
];
