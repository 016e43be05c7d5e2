import { calculateDistanceKm } from './distance';
import { parsePlaceQuery } from './parsePlaceQuery';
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
const SAME_AREA_RADIUS_KM = 30;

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

/** True when the search for a name gave the town of `postalPlace`, or a place that is far from it. */
function isNameDecisive(
  places: TablePlace[],
  postalPlace: TablePlace,
): boolean {
  return (
    places.some(({ postalCode }) => postalCode === postalPlace.postalCode) ||
    places.every(
      (place) => calculateDistanceKm(place, postalPlace) > SAME_AREA_RADIUS_KM,
    )
  );
}

/**
 * Takes a name, a postal code, or both. With both, the code picks a district of the named city
 * ("1080 Bruxelles"), and is ignored if it belongs elsewhere ("Casablanca 20000" from France).
 */
export async function searchPlaces(
  input: string,
  countryCode: PostalCountryCode | null,
): Promise<PlaceSearchResult> {
  if (input.trim().length < MIN_QUERY_LENGTH) {
    return { status: 'tooShort' };
  }
  const { words, postalCode } = parsePlaceQuery(input);
  const hasDigit = words.some((word) => /\d/.test(word));
  // A shorter word beside digits is a country prefix, as in "B-1000".
  if (hasDigit && !words.some((word) => /^\D{3}/.test(word))) {
    return searchPostalCode(input, countryCode);
  }
  const places = await searchCities(words, countryCode);
  const postalPlace = await resolvePostalCode(
    countryCode ?? '',
    postalCode ?? input,
  );
  if (
    postalPlace &&
    !(places.length > 0 && isNameDecisive(places, postalPlace))
  ) {
    return { status: 'found', places: [postalPlace] };
  }
  return places.length > 0
    ? { status: 'found', places }
    : { status: 'unknownCity' };
}
