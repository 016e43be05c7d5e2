import { loadTable } from './locationTables';
import type { TablePlace } from './place';
import {
  isPostalCountryCode,
  parsePostalCode,
  type PostalCountryCode,
} from './postalCode';

/** The tables of these countries are partial, and codes that share these leading digits are close. */
const SHARED_PREFIX_LENGTHS: Partial<Record<PostalCountryCode, number>> = {
  BE: 2,
  LU: 1,
};

function findNearestCode(
  places: TablePlace[],
  postalCode: string,
  prefixLength: number,
): TablePlace | undefined {
  const prefix = postalCode.slice(0, prefixLength);
  const getGap = (place: TablePlace): number =>
    Math.abs(Number(place.postalCode) - Number(postalCode));
  return places
    .filter((place) => place.postalCode?.startsWith(prefix))
    .sort((first, second) => getGap(first) - getGap(second))[0];
}

/** Resolves to null for a country without a table, a malformed code or an unknown code. */
export async function resolvePostalCode(
  countryCode: string,
  input: string,
): Promise<TablePlace | null> {
  const country = countryCode.toUpperCase();
  if (!isPostalCountryCode(country)) {
    return null;
  }
  const postalCode = parsePostalCode(country, input);
  if (postalCode === null) {
    return null;
  }
  const places = (await loadTable(country)).map((row) => row.place);
  const exactPlace = places.find((place) => place.postalCode === postalCode);
  const prefixLength = SHARED_PREFIX_LENGTHS[country];
  if (exactPlace || prefixLength === undefined) {
    return exactPlace ?? null;
  }
  const nearestPlace = findNearestCode(places, postalCode, prefixLength);
  return nearestPlace
    ? { ...nearestPlace, postalCode, isApproximate: true }
    : null;
}
