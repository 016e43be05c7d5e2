import { findNearest } from './findNearest';
import type { Coordinates } from '../../../src/platform/geolocation';
import type { SourceRow } from './encodeTable';
import type { GeoLitePostalCode } from './geoLite';
import type { GeoNamesPlace } from './geoNames';
import { readSourceJson } from './sourceFile';
import {
  SUPPLEMENTARY_POINTS,
  TIME_ZONE_BY_COMMUNE,
} from './supplementaryPoints';

interface Commune {
  code: string;
  nom: string;
  type: string;
  zone: string;
  codesPostaux?: string[];
  population?: number;
}

interface Epci {
  membres: { code: string }[];
}

const DATA_DIRECTORY = '@etalab/decoupage-administratif/data';

/** The codes that people give for a whole city, and that the post office does not use. */
const CITY_WIDE_CODES: Record<string, string> = {
  '75056': '75000',
  '13055': '13000',
  '69123': '69000',
};

/** GeoNames files the overseas territories under their own country codes. */
const OVERSEAS_COUNTRY_BY_PREFIX: Record<string, string> = {
  '971': 'GP',
  '972': 'MQ',
  '973': 'GF',
  '974': 'RE',
  '975': 'PM',
  '976': 'YT',
  '977': 'BL',
  '978': 'MF',
  '986': 'WF',
  '987': 'PF',
  '988': 'NC',
};

function calculateCentroid(points: Coordinates[]): Coordinates | undefined {
  const calculateMean = (axis: keyof Coordinates): number =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return points.length === 0
    ? undefined
    : {
        latitude: calculateMean('latitude'),
        longitude: calculateMean('longitude'),
      };
}

function findSupplementaryPoint({ code }: Commune): Coordinates | undefined {
  const point = SUPPLEMENTARY_POINTS[code];
  return point && { latitude: point[0], longitude: point[1] };
}

function groupByPostalCode(communes: Commune[]): Map<string, Commune[]> {
  const communesByPostalCode = new Map<string, Commune[]>();
  for (const commune of communes) {
    for (const postalCode of commune.codesPostaux ?? []) {
      const others = communesByPostalCode.get(postalCode) ?? [];
      communesByPostalCode.set(postalCode, [...others, commune]);
    }
  }
  return communesByPostalCode;
}

/** Returns every commune and municipal arrondissement that can be located, the most populous first. */
export function buildFrenchRows(
  places: GeoNamesPlace[],
  geoLiteCodes: GeoLitePostalCode[],
): SourceRow[] {
  const overseasCountries = Object.values(OVERSEAS_COUNTRY_BY_PREFIX);
  const frenchPlaces = places.filter(({ countryCode }) =>
    ['FR', ...overseasCountries].includes(countryCode),
  );
  // Reversed, so that the most populous place of a commune is the one that the map keeps.
  const placeByInseeCode = new Map(
    frenchPlaces.toReversed().map((place) => [place.admin4Code, place]),
  );
  const divisions = readSourceJson<Commune[]>(
    `${DATA_DIRECTORY}/communes.json`,
  ).sort((first, second) => (second.population ?? 0) - (first.population ?? 0));
  const communesByPostalCode = groupByPostalCode(
    divisions.filter(({ type }) => type === 'commune-actuelle'),
  );
  const epcis = readSourceJson<Epci[]>(`${DATA_DIRECTORY}/epci.json`);

  function findOverseasPlace({ code, nom }: Commune): Coordinates | undefined {
    const countryCode = OVERSEAS_COUNTRY_BY_PREFIX[code.slice(0, 3)];
    return frenchPlaces.find(
      (place) =>
        place.countryCode === countryCode &&
        (place.name === nom ||
          place.admin2Code === code ||
          place.admin1Code === code),
    );
  }

  function findEpciCentroid({ code }: Commune): Coordinates | undefined {
    const members = epcis.find(({ membres }) =>
      membres.some((member) => member.code === code),
    )?.membres;
    return calculateCentroid(
      members?.flatMap((member) => placeByInseeCode.get(member.code) ?? []) ??
        [],
    );
  }

  function findGeoLitePoint({
    codesPostaux,
  }: Commune): Coordinates | undefined {
    return geoLiteCodes.find(
      (row) => row.countryCode === 'FR' && row.postalCode === codesPostaux?.[0],
    );
  }

  /** A village that GeoNames lacks takes the position of the largest commune of its postal code. */
  function locateCommune(commune: Commune): Coordinates | undefined {
    const neighbours =
      communesByPostalCode.get(commune.codesPostaux?.[0] ?? '') ?? [];
    return (
      placeByInseeCode.get(commune.code) ??
      findSupplementaryPoint(commune) ??
      findOverseasPlace(commune) ??
      neighbours.map(({ code }) => placeByInseeCode.get(code)).find(Boolean) ??
      findGeoLitePoint(commune) ??
      findEpciCentroid(commune)
    );
  }

  function createCommuneRow(commune: Commune): SourceRow | undefined {
    const point = locateCommune(commune);
    const cityWideCode = CITY_WIDE_CODES[commune.code];
    return (
      point && {
        name: commune.nom,
        postalCodes: cityWideCode
          ? [cityWideCode]
          : commune.codesPostaux?.toSorted(),
        latitude: point.latitude,
        longitude: point.longitude,
        countryCode: 'FR',
        timeZone:
          commune.zone === 'metro'
            ? 'Europe/Paris'
            : (TIME_ZONE_BY_COMMUNE[commune.code] ??
              findNearest(point, frenchPlaces).timeZone),
      }
    );
  }

  function createArrondissementRow(
    arrondissement: Commune,
  ): SourceRow | undefined {
    const [, name = '', number = ''] =
      /^(\S+) (\d+)/.exec(arrondissement.nom) ?? [];
    const point =
      frenchPlaces.find(
        (place) => place.name === `${name} ${number.padStart(2, '0')}`,
      ) ?? findSupplementaryPoint(arrondissement);
    return (
      point && {
        name,
        searchName: `${name} ${number}`,
        postalCodes: arrondissement.codesPostaux,
        latitude: point.latitude,
        longitude: point.longitude,
        countryCode: 'FR',
        timeZone: 'Europe/Paris',
      }
    );
  }

  return divisions.flatMap((division) => {
    if (division.type === 'arrondissement-municipal')
      return createArrondissementRow(division) ?? [];
    if (division.type !== 'commune-actuelle') return [];
    const row = createCommuneRow(division);
    if (!row)
      console.warn(`No position for commune ${division.code} ${division.nom}`);
    return row ?? [];
  });
}
