import { toAsciiDigits } from '../text/toAsciiDigits';
import type { TablePlace } from './place';
import { parsePostalCode, type PostalCountryCode } from './postalCode';
import { resolvePostalCode } from './resolvePostalCode';
import { searchCities } from './searchCities';

export type PlaceSearchResult =
  | { status: 'found'; places: TablePlace[] }
  | {
      status:
        | 'tooShort'
        | 'unknownCity'
        | 'unknownPostalCode'
        | 'malformedPostalCode'
        | 'unsupportedPostalCode';
    };

const MIN_QUERY_LENGTH = 2;

async function searchPostalCode(
  input: string,
  countryCode: PostalCountryCode | null,
): Promise<PlaceSearchResult> {
  if (countryCode === null) {
    return { status: 'unsupportedPostalCode' };
  }
  if (parsePostalCode(countryCode, input) === null) {
    return { status: 'malformedPostalCode' };
  }
  const place = await resolvePostalCode(countryCode, input);
  return place
    ? { status: 'found', places: [place] }
    : { status: 'unknownPostalCode' };
}

/** Reads `input` as a postal code if it has a digit, else as a city name. */
export async function searchPlaces(
  input: string,
  countryCode: PostalCountryCode | null,
): Promise<PlaceSearchResult> {
  if (input.trim().length < MIN_QUERY_LENGTH) {
    return { status: 'tooShort' };
  }
  if (/\d/.test(toAsciiDigits(input))) {
    return searchPostalCode(input, countryCode);
  }
  const places = await searchCities(input, countryCode);
  return places.length > 0
    ? { status: 'found', places }
    : { status: 'unknownCity' };
}
