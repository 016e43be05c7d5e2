import { InvocationsScreen } from '../../screens/invocations/InvocationsScreen';
import { InvocationSessionScreen } from '../../screens/invocations/InvocationSessionScreen';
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
  {
    name: 'InvocationSession',
    getComponent: () => InvocationSessionScreen,
    presentation: 'fullScreen',
    link: { path: 'invocation-session/:id', tab },
  },
];
