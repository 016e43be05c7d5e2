import type { Place } from '../domain/location/place';
import type { Region } from '../domain/location/tableFormat';
import {
  getIntervalMinutes,
  getMethodRules,
  type IshaRule,
  type MethodChoice,
  type MinuteOffsets,
} from '../domain/prayer/calculationMethod';
import type { PrayerParameters } from '../domain/prayer/calculatePrayerTimes';
import {
  PRAYER_NAMES,
  type PrayerName,
  type PrayerTime,
} from '../domain/prayer/prayer';
import { formatTimeInTimeZone } from '../domain/time/timeZone';
import { formatDecimal } from './formatQuantity';
import { t } from './index';

/** The French preposition "de" joined to a name: "de Gand", "d’Arlon", "du Caire" or "des Lilas". */
export function prefixWithDe(name: string): string {
  if (/^[AEIOU]/.test(name.normalize('NFD'))) return `d’${name}`;
  return `de ${name}`.replace(/^de Le /, 'du ').replace(/^de Les /, 'des ');
}

/** "Bruxelles" or "près de Gand". */
export function formatPlaceName({ placeName, isApproximate }: Place): string {
  return isApproximate
    ? t('prayer.place.near', { ofPlace: prefixWithDe(placeName) })
    : placeName;
}

/** "1000 Bruxelles", or the name alone for a place without a postal code. */
export function formatPlaceLabel(place: Place): string {
  const name = formatPlaceName(place);
  return place.postalCode ? `${place.postalCode} ${name}` : name;
}

interface PrayerTimeTexts {
  /** "06:43", "04:25*" when estimated, or a dash when unavailable. */
  text: string;
  /** The same time for screen readers, with words for the marks. */
  description: string;
}

/** Gives both texts from one time zone conversion, which is a native call on a phone. */
export function getPrayerTimeTexts(
  prayerTime: PrayerTime | null,
  timeZone: string,
): PrayerTimeTexts {
  if (!prayerTime) return { text: '–', description: t('prayer.unavailable') };
  const time = formatTimeInTimeZone(prayerTime.time, timeZone);
  return prayerTime.isEstimated
    ? { text: `${time}*`, description: `${time}, ${t('prayer.estimated')}` }
    : { text: time, description: time };
}

export function formatPrayerTime(
  prayerTime: PrayerTime | null,
  timeZone: string,
): string {
  return getPrayerTimeTexts(prayerTime, timeZone).text;
}

/** "18°", "18° à 14,5°" for a seasonal angle, or "90 min" for an interval. */
export function formatTwilightRule(
  rule: IshaRule,
  isInRamadan = false,
): string {
  if ('intervalMinutes' in rule) {
    const minutes = getIntervalMinutes(rule, isInRamadan);
    const ramadanMinutes = getIntervalMinutes(rule, true);
    const interval = t('common.time.minutes', { minutes });
    // A timetable that starts before Ramadan can reach into it.
    return minutes === ramadanMinutes
      ? interval
      : t('prayer.intervalWithRamadan', { interval, minutes: ramadanMinutes });
  }
  return 'angle' in rule
    ? `${formatDecimal(rule.angle)}°`
    : t('prayer.seasonalAngle', {
        winter: formatDecimal(rule.winterAngle),
        summer: formatDecimal(rule.summerAngle),
      });
}

/** "18° / 17°", or "18,5° / 90 min" for a method with an Isha interval. */
export function formatMethodAngles(
  choice: MethodChoice,
  isInRamadan: boolean,
): string {
  const { fajr, isha } = getMethodRules(choice);
  return `${formatTwilightRule(fajr)}\u00a0/\u00a0${formatTwilightRule(isha, isInRamadan)}`;
}

/** "Fajr −4, Dhuhr +4", or an empty string if no time moves. */
export function formatMinuteOffsets(offsets: MinuteOffsets): string {
  return PRAYER_NAMES.flatMap((prayer) => {
    const minutes = offsets[prayer];
    return minutes
      ? `${formatShortPrayerName(prayer)}\u00a0${formatSignedNumber(minutes)}`
      : [];
  }).join(', ');
}

/** "Ligue islamique mondiale (18° / 17°) · Asr standard". */
export function formatCalculationSummary(
  parameters: PrayerParameters,
  isInRamadan: boolean,
): string {
  const { method, asrSchool, corrections = {} } = parameters;
  const isCorrected = Object.values(corrections).some(
    (minutes) => minutes !== 0,
  );
  return [
    `${t(`prayer.methods.${method}.name`)} (${formatMethodAngles(parameters, isInRamadan)})`,
    t(`prayer.asrSchools.${asrSchool}.summary`),
    ...(isCorrected ? [t('prayer.corrected')] : []),
  ].join(' · ');
}

/** "+5", "0" or "−2", with a true minus sign. */
export function formatSignedNumber(value: number): string {
  return value > 0 ? `+${value}` : String(value).replace('-', '−');
}

/** The name as the heading of a narrow column. */
export function formatShortPrayerName(prayer: PrayerName): string {
  return prayer === 'sunrise'
    ? t('prayer.shortSunrise')
    : t(`prayer.names.${prayer}`);
}

/** "Belgique · heure de Bruxelles". */
export function formatRegion({ countryName, timeZoneCity }: Region): string {
  return t('prayer.location.region', {
    countryName,
    ofCity: prefixWithDe(timeZoneCity),
  });
}
