import { findNearest } from '../../../src/domain/location/distance';
import type { Coordinates } from '../../../src/platform/geolocation';
import type { SourceRow } from './encodeTable';
import type { GeoLitePostalCode } from './geoLite';
import type { GeoNamesPlace } from './geoNames';
import { readSourceJson } from './sourceFile';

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

/** Returns the communes of each postal code, the most populous first. */
function readCommunesByPostalCode(): Map<string, Commune[]> {
  const communes = readSourceJson<Commune[]>(`${DATA_DIRECTORY}/communes.json`)
    .filter((commune) => commune.type === 'commune-actuelle')
    .sort(
      (first, second) => (second.population ?? 0) - (first.population ?? 0),
    );
  const communesByPostalCode = new Map<string, Commune[]>();
  for (const commune of communes) {
    for (const postalCode of commune.codesPostaux ?? []) {
      const others = communesByPostalCode.get(postalCode) ?? [];
      communesByPostalCode.set(postalCode, [...others, commune]);
    }
  }
  return communesByPostalCode;
}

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
  const epcis = readSourceJson<Epci[]>(`${DATA_DIRECTORY}/epci.json`);

  function findOverseasPlace({ code, nom }: Commune): Coordinates | undefined {
    const countryCode = OVERSEAS_COUNTRY_BY_PREFIX[code.slice(0, 3)];
    return frenchPlaces.find(
      (place) => place.countryCode === countryCode && place.name === nom,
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

  return [...readCommunesByPostalCode()].flatMap(([postalCode, communes]) => {
    const [mainCommune] = communes;
    if (!mainCommune) {
      return [];
    }
    const point =
      communes.map(({ code }) => placeByInseeCode.get(code)).find(Boolean) ??
      findOverseasPlace(mainCommune) ??
      geoLiteCodes.find(
        (row) => row.countryCode === 'FR' && row.postalCode === postalCode,
      ) ??
      findEpciCentroid(mainCommune);
    if (!point) {
      return [];
    }
    const { latitude, longitude } = point;
    return {
      postalCode,
      name: mainCommune.nom,
      latitude,
      longitude,
      countryCode: 'FR',
      timeZone:
        mainCommune.zone === 'metro'
          ? 'Europe/Paris'
          : findNearest(point, frenchPlaces).timeZone,
    };
  });
}
