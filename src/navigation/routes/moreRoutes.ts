import { NotificationPreferencesScreen } from '../../screens/more/NotificationPreferencesScreen';
import type { RouteDefinition } from '../types';

export const moreRoutes: RouteDefinition[] = [
  {
    name: 'NotificationPreferences',
    getComponent: () => NotificationPreferencesScreen,
    link: { path: 'notifications', tab: 'MoreTab' },
  },
];
