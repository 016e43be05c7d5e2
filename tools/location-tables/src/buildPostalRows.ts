import { findNearest } from './findNearest';
import type { SourceRow } from './encodeTable';
import type { GeoLitePostalCode } from './geoLite';
import type { GeoNamesPlace } from './geoNames';
import { readSourceJson } from './sourceFile';

interface SwissLocality {
  name: string;
  latitude: string;
  longitude: string;
}

const CODE_PATTERNS = { BE: /^\d{4}$/, LU: /^\d{4}$/, CA: /^[A-Z]\d[A-Z]$/ };

const NAME_CORRECTIONS: Record<string, string> = {
  'BE 1060': 'Saint-Gilles',
  'BE 1070': 'Anderlecht',
  'BE 1080': 'Molenbeek-Saint-Jean',
  'BE 1082': 'Berchem-Sainte-Agathe',
  'BE 1150': 'Woluwe-Saint-Pierre',
  'BE 1170': 'Watermael-Boitsfort',
  'BE 1180': 'Uccle',
  'BE 1200': 'Woluwe-Saint-Lambert',
  'BE 1357': 'Hélécine',
  'BE 1620': 'Drogenbos',
  'BE 3791': 'Remersdaal',
  'BE 5501': 'Lisogne',
};

/** A row takes the zone of the nearest GeoNames place of its country. */
export function buildGeoLiteRows(
  countryCode: keyof typeof CODE_PATTERNS,
  geoLiteCodes: GeoLitePostalCode[],
  places: GeoNamesPlace[],
): SourceRow[] {
  const nationalPlaces = places.filter(
    (place) => place.countryCode === countryCode,
  );
  return geoLiteCodes
    .filter(
      (row) =>
        row.countryCode === countryCode &&
        CODE_PATTERNS[countryCode].test(row.postalCode),
    )
    .map((row) => ({
      ...row,
      postalCodes: [row.postalCode],
      name: NAME_CORRECTIONS[`${countryCode} ${row.postalCode}`] ?? row.name,
      timeZone: findNearest(row, nationalPlaces).timeZone,
    }));
}

export function buildSwissRows(): SourceRow[] {
  const localitiesByCode = readSourceJson<Record<string, SwissLocality[]>>(
    'switzerland-postal-codes/dist/postal-codes-full.json',
  );
  return Object.entries(localitiesByCode).flatMap(([postalCode, [locality]]) =>
    locality
      ? {
          postalCodes: [postalCode],
          name: locality.name,
          latitude: Number(locality.latitude),
          longitude: Number(locality.longitude),
          countryCode: 'CH',
          timeZone: 'Europe/Zurich',
        }
      : [],
  );
}
