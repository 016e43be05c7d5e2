import { calculateDistanceKm } from '../../../src/domain/location/distance';
import { normalizeSearchText } from '../../../src/domain/text/normalizeSearchText';
import type { SourceRow } from './encodeTable';
import type { GeoNamesPlace } from './geoNames';

const MIN_POPULATION = 15_000;
const LANDMARK_MIN_POPULATION = 200_000;
const CAPITAL_FEATURE_CODE = 'PPLC';

/** Many users have family there, and no postal table covers them: every town is kept, with its spellings. */
const MAGHREB_COUNTRY_CODES = ['MA', 'DZ', 'TN'];

/** Leaves out airport codes and other scripts. */
const LATIN_SPELLING = /^[A-Z][a-z' -][A-Za-zéèêïâ' -]+$/;

/** Replaces a name that French speakers do not use, by GeoNames id. */
const NAME_CORRECTIONS: Record<number, string> = {
  2470384: 'Djerba (Houmt Souk)',
};

/** Districts that GeoNames lists beside their city, such as "Marseille 08". */
const NUMBERED_DISTRICT = /^(Paris|Marseille|Lyon) \d/;

/** Names that users type and the sources lack, by GeoNames id. */
const ADDITIONAL_NAMES: Record<number, string[]> = {
  104515: ['Makkah', 'Mecca', 'مكة المكرمة'],
  109223: ['Madinah', 'Medina', 'المدينة المنورة'],
  281184: ['Al-Qods', 'Al-Quds', 'القدس'],
  2800866: ['Brussel'],
};

/** Replaces zones that were split after the GeoNames export, by GeoNames id. */
const TIME_ZONE_CORRECTIONS: Record<number, string> = {
  4013708: 'America/Ciudad_Juarez',
};

type City = GeoNamesPlace & { frenchName: string };

function findNearestLandmark(city: City, cities: City[]): City | undefined {
  return cities
    .filter(
      (other) =>
        other.countryCode === city.countryCode &&
        other.population >= LANDMARK_MIN_POPULATION &&
        other.frenchName !== city.frenchName,
    )
    .sort(
      (first, second) =>
        calculateDistanceKm(city, first) - calculateDistanceKm(city, second),
    )[0];
}

/** Returns what tells `city` from the cities of the same name in its country. */
function getQualifier(city: City, cities: City[]): string | undefined {
  switch (city.countryCode) {
    case 'US':
      return city.admin1Code;
    case 'FR':
      return city.admin2Code;
    default:
      return findNearestLandmark(city, cities)?.frenchName;
  }
}

/** Returns the cities worldwide, in the order of `places`. */
export function buildCityRows(
  places: GeoNamesPlace[],
  frenchNameByGeoNamesId: Map<number, string>,
): SourceRow[] {
  const cities = places
    .filter(
      ({ name, population, featureCode, countryCode }) =>
        (population >= MIN_POPULATION ||
          MAGHREB_COUNTRY_CODES.includes(countryCode) ||
          featureCode === CAPITAL_FEATURE_CODE) &&
        !NUMBERED_DISTRICT.test(name),
    )
    .map((place) => ({
      ...place,
      // In France, GeoNames has the official name, which GeoLite2 often abbreviates.
      frenchName:
        place.countryCode === 'FR'
          ? place.name
          : (NAME_CORRECTIONS[place.id] ??
            frenchNameByGeoNamesId.get(place.id) ??
            place.name),
    }));

  const usedNames = new Set<string>();
  return cities.map((city) => {
    const nameKey = normalizeSearchText(city.frenchName);
    const nationalKey = `${city.countryCode} ${nameKey}`;
    const qualifier = usedNames.has(nationalKey) && getQualifier(city, cities);
    usedNames.add(nationalKey);
    return {
      name: qualifier ? `${city.frenchName} (${qualifier})` : city.frenchName,
      alternateNames: [
        city.name,
        ...(ADDITIONAL_NAMES[city.id] ?? []),
        ...(MAGHREB_COUNTRY_CODES.includes(city.countryCode)
          ? city.alternateNames.filter((name) => LATIN_SPELLING.test(name))
          : []),
      ],
      latitude: city.latitude,
      longitude: city.longitude,
      countryCode: city.countryCode,
      timeZone: TIME_ZONE_CORRECTIONS[city.id] ?? city.timeZone,
    };
  });
}
