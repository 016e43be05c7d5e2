import { PRAYER_NAMES, type PrayerName } from '../prayer/prayer';

export const REMINDER_MODES = ['none', 'discreet', 'ring', 'alarm'] as const;

export type ReminderMode = (typeof REMINDER_MODES)[number];

export interface ReminderSetting {
  mode: ReminderMode;
  /** The lead of an earlier alert, which is added to the one on time. 0 means none. */
  leadMinutes: number;
  isLeadRamadanOnly: boolean;
}

export type ReminderSettings = Record<PrayerName, ReminderSetting>;

export const MAX_LEAD_MINUTES = 90;

/** Rings for each prayer that `isEnabled` accepts. */
export function createReminderSettings(
  isEnabled: (prayer: PrayerName) => boolean,
  leadMinutes: number,
): ReminderSettings {
  return Object.fromEntries(
    PRAYER_NAMES.map((prayer): [PrayerName, ReminderSetting] => [
      prayer,
      {
        mode: isEnabled(prayer) ? 'ring' : 'none',
        leadMinutes,
        isLeadRamadanOnly: false,
      },
    ]),
  ) as ReminderSettings;
}

export const DEFAULT_REMINDER_SETTINGS = createReminderSettings(
  (prayer) => prayer !== 'sunrise',
  0,
);

export function areValidReminderSettings(settings: ReminderSettings): boolean {
  return PRAYER_NAMES.every(
    (prayer) =>
      REMINDER_MODES.includes(settings[prayer]?.mode) &&
      Number.isInteger(settings[prayer].leadMinutes),
  );
}
