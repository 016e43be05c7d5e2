import { AboutScreen } from '../../screens/more/AboutScreen';
import { LicensesScreen } from '../../screens/more/LicensesScreen';
import { NotificationPreferencesScreen } from '../../screens/more/NotificationPreferencesScreen';
import type { RouteDefinition } from '../types';

export const moreRoutes: RouteDefinition[] = [
  {
    name: 'NotificationPreferences',
    getComponent: () => NotificationPreferencesScreen,
    link: { path: 'notifications', tab: 'MoreTab' },
  },
  {
    name: 'About',
    getComponent: () => AboutScreen,
    link: { path: 'about', tab: 'MoreTab' },
  },
  { name: 'Licenses', getComponent: () => LicensesScreen },
];
