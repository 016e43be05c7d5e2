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

export type AsrSchool = 'standard' | 'hanafi';

export interface PrayerTime {
  time: Date;
  /** True when the twilight angle is not reached and one seventh of the night replaces it. */
  isEstimated: boolean;
}

/** A time is null when it does not exist on that day or would be out of order. */
export type PrayerTimes = Record<PrayerName, PrayerTime | null>;

export const MAX_CORRECTION_MINUTES = 30;
export const MAX_REMINDER_LEAD_MINUTES = 30;
