import type { IconName } from '../../components/ui';
import type { PrayerName } from '../../domain/prayer/prayer';

export const PRAYER_ICONS: Record<PrayerName, IconName> = {
  fajr: 'weather-night',
  sunrise: 'weather-sunset-up',
  dhuhr: 'white-balance-sunny',
  asr: 'weather-partly-cloudy',
  maghrib: 'weather-sunset-down',
  isha: 'moon-waning-crescent',
};
