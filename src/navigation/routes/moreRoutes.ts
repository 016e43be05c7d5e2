import { AboutScreen } from '../../screens/more/AboutScreen';
import { LicensesScreen } from '../../screens/more/LicensesScreen';
import { BookmarksScreen } from '../../screens/bookmarks/BookmarksScreen';
import { DownloadsScreen } from '../../screens/downloads/DownloadsScreen';
import { NotificationPreferencesScreen } from '../../screens/more/NotificationPreferencesScreen';
import type { RouteDefinition } from '../types';

export const moreRoutes: RouteDefinition[] = [
  {
    name: 'Bookmarks',
    getComponent: () => BookmarksScreen,
    link: { path: 'bookmarks', tab: 'MoreTab' },
  },
  {
    name: 'Downloads',
    getComponent: () => DownloadsScreen,
    link: { path: 'downloads', tab: 'MoreTab' },
  },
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
