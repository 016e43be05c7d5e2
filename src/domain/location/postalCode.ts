import { normalizeSearchText } from '../text/normalizeSearchText';
import type { Place } from './place';

export const POSTAL_COUNTRY_CODES = ['FR', 'BE', 'CH', 'LU', 'CA'] as const;

export type PostalCountryCode = (typeof POSTAL_COUNTRY_CODES)[number];

/**
 * Each pattern matches the input without spaces: an optional country prefix, the part of the code
 * that the table holds, and an optional city name.
 */
const POSTAL_CODE_PATTERNS: Record<PostalCountryCode, RegExp> = {
  FR: /^(?:FR?)?(\d{5})[A-Z]*$/,
  BE: /^(?:BE?)?(\d{4})[A-Z]*$/,
  CH: /^(?:CH)?(\d{4})[A-Z]*$/,
  LU: /^(?:LU?)?(\d{4})[A-Z]*$/,
  CA: /^([A-Z]\d[A-Z])(?:\d(?:[A-Z](?:\d[A-Z]*)?)?)?$/,
};

const COUNTRY_BY_TIME_ZONE: Record<string, PostalCountryCode> = {
  'Europe/Brussels': 'BE',
  'Europe/Zurich': 'CH',
  'Europe/Luxembourg': 'LU',
  'America/Toronto': 'CA',
  'America/Montreal': 'CA',
};

export function isPostalCountryCode(
  countryCode: string,
): countryCode is PostalCountryCode {
  return POSTAL_COUNTRY_CODES.some((code) => code === countryCode);
}

/** Returns the country to preselect for a search, or null if `place` is in one without a table. */
export function guessPostalCountry(
  place: Place | null,
  deviceTimeZone: string,
): PostalCountryCode | null {
  if (!place) return COUNTRY_BY_TIME_ZONE[deviceTimeZone] ?? 'FR';
  return isPostalCountryCode(place.countryCode) ? place.countryCode : null;
}

/** Returns the code as its table holds it, or null if `input` has not the country's format. */
export function parsePostalCode(
  countryCode: PostalCountryCode,
  input: string,
): string | null {
  const compactInput = normalizeSearchText(input)
    .replace(/ /g, '')
    .toUpperCase();
  return POSTAL_CODE_PATTERNS[countryCode].exec(compactInput)?.[1] ?? null;
}
