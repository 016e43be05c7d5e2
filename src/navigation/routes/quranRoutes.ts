import { PlanReaderScreen } from '../../screens/quran/PlanReaderScreen';
import { PlanSettingsScreen } from '../../screens/quran/PlanSettingsScreen';
import { QuranScreen } from '../../screens/quran/QuranScreen';
import { RecitationDownloadsScreen } from '../../screens/quran/RecitationDownloadsScreen';
import { SurahScreen } from '../../screens/quran/SurahScreen';
import type { RouteDefinition } from '../types';

export const quranRoutes: RouteDefinition[] = [
  {
    name: 'Quran',
    getComponent: () => QuranScreen,
    link: { path: 'quran', tab: 'ReligionTab' },
  },
  {
    name: 'Surah',
    getComponent: () => SurahScreen,
    link: { path: 'quran/:surah/:verse?', tab: 'ReligionTab' },
  },
  {
    name: 'PlanReader',
    getComponent: () => PlanReaderScreen,
    link: { path: 'reading-plan', tab: 'ReligionTab' },
  },
  { name: 'PlanSettings', getComponent: () => PlanSettingsScreen },
  {
    name: 'RecitationDownloads',
    getComponent: () => RecitationDownloadsScreen,
  },
];
