import { CalendarEventScreen } from '../../screens/calendar/CalendarEventScreen';
import { CalendarScreen } from '../../screens/calendar/CalendarScreen';
import { PrayerLocationScreen } from '../../screens/prayer/PrayerLocationScreen';
import { PrayerSettingsScreen } from '../../screens/prayer/PrayerSettingsScreen';
import { PrayerTimesScreen } from '../../screens/prayer/PrayerTimesScreen';
import type { RouteDefinition } from '../types';

export const prayerRoutes: RouteDefinition[] = [
  {
    name: 'PrayerTimes',
    getComponent: () => PrayerTimesScreen,
    link: { path: 'prayer-times', tab: 'ReligionTab' },
  },
  {
    name: 'PrayerSettings',
    getComponent: () => PrayerSettingsScreen,
    link: { path: 'prayer-settings', tab: 'ReligionTab' },
  },
  { name: 'PrayerLocation', getComponent: () => PrayerLocationScreen },
  {
    name: 'Calendar',
    getComponent: () => CalendarScreen,
    link: { path: 'calendar', tab: 'ReligionTab' },
  },
  { name: 'CalendarEvent', getComponent: () => CalendarEventScreen },
];
