/** The six daily times, in chronological order. */
export const PRAYER_NAMES = [
  'fajr',
  'sunrise',
  'dhuhr',
  'asr',
  'maghrib',
  'isha',
] as const;

export type PrayerName = (typeof PRAYER_NAMES)[number];

/** The five prayers: sunrise only ends the time of Fajr. */
export const DAILY_PRAYERS = [
  'fajr',
  'dhuhr',
  'asr',
  'maghrib',
  'isha',
] as const;

export type DailyPrayer = (typeof DAILY_PRAYERS)[number];

export type AsrSchool = 'standard' | 'hanafi';

export interface PrayerTime {
  time: Date;
  /** True when a high-latitude rule replaces the twilight angle with a fraction of the night. */
  isEstimated: boolean;
}

/** A time is null when it does not exist on that day or would be out of order. */
export type PrayerTimes = Record<PrayerName, PrayerTime | null>;

export const MAX_CORRECTION_MINUTES = 30;

/** The fast runs from Fajr to Maghrib. */
export function isFastLimit(prayer: PrayerName): prayer is 'fajr' | 'maghrib' {
  return prayer === 'fajr' || prayer === 'maghrib';
}
