import { CalendarEventScreen } from '../../screens/calendar/CalendarEventScreen';
import { CalendarScreen } from '../../screens/calendar/CalendarScreen';
import { MosqueTimesScreen } from '../../screens/prayer/MosqueTimesScreen';
import { PrayerLocationScreen } from '../../screens/prayer/PrayerLocationScreen';
import { PrayerSettingsScreen } from '../../screens/prayer/PrayerSettingsScreen';
import { PrayerTimesScreen } from '../../screens/prayer/PrayerTimesScreen';
import { QiblaScreen } from '../../screens/prayer/QiblaScreen';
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
    name: 'MosqueTimes',
    getComponent: () => MosqueTimesScreen,
    presentation: 'fullScreen',
  },
  {
    name: 'Qibla',
    getComponent: () => QiblaScreen,
    presentation: 'fullScreen',
    link: { path: 'qibla', tab: 'ReligionTab' },
  },
  {
    name: 'Calendar',
    getComponent: () => CalendarScreen,
    link: { path: 'calendar', tab: 'ReligionTab' },
  },
  { name: 'CalendarEvent', getComponent: () => CalendarEventScreen },
];
