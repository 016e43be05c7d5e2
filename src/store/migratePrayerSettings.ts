import {
  getDefaultMethod,
  METHOD_RULES,
  type PublishedMethod,
} from '../domain/prayer/calculationMethod';
import { applyPlaceSettingsChanges } from '../domain/prayer/placeSettings';
import { PRAYER_NAMES, type PrayerName } from '../domain/prayer/prayer';
import type { PrayerSettings } from '../domain/prayer/prayerSettings';
import { createReminderSettings } from '../domain/reminders/reminderSettings';

/** Version 1 had one method and one set of corrections for every place, and no margins. */
interface Version1Settings extends Omit<
  PrayerSettings,
  'recentPlaces' | 'placeSettings' | 'isMosqueOfferDismissed' | 'reminders'
> {
  chosenMethod: PublishedMethod | null;
  corrections: Record<PrayerName, number>;
  notify: Record<PrayerName, boolean>;
  reminderLeadMinutes: number;
}

const VERSION_1_METHODS: PublishedMethod[] = [
  'mwl',
  'france_uoif',
  'isna',
  'egypt',
  'umm_al_qura',
];

function getVersion1DefaultMethod(countryCode: string): PublishedMethod {
  const method = getDefaultMethod(countryCode);
  return VERSION_1_METHODS.includes(method) ? method : 'mwl';
}

/**
 * A corrected time must not move, so its correction loses the method's margin, and the method that
 * it corrected is kept even where the country's default has changed.
 */
export function migratePrayerSettings(storedState: unknown): PrayerSettings {
  const {
    chosenMethod,
    corrections,
    notify,
    reminderLeadMinutes,
    ...settings
  } = storedState as Version1Settings;
  const migrated = {
    ...settings,
    recentPlaces: [],
    placeSettings: [],
    isMosqueOfferDismissed: false,
    // 0 was the default, and not a choice against the announcements.
    hijriOffsetDays: settings.hijriOffsetDays || null,
    reminders: createReminderSettings(
      (prayer) => notify[prayer],
      reminderLeadMinutes,
    ),
  };
  const { place } = settings;
  const correctedPrayers = PRAYER_NAMES.filter(
    (prayer) => corrections[prayer] !== 0,
  );
  if (!place || (!chosenMethod && correctedPrayers.length === 0)) {
    return migrated;
  }
  const method = chosenMethod ?? getVersion1DefaultMethod(place.countryCode);
  const { margins } = METHOD_RULES[method];
  return {
    ...migrated,
    placeSettings: applyPlaceSettingsChanges([], place, {
      method,
      corrections: Object.fromEntries(
        correctedPrayers.map((prayer) => [
          prayer,
          corrections[prayer] - (margins[prayer] ?? 0),
        ]),
      ),
    }),
  };
}
