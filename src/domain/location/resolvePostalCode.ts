import { findRows, loadTable } from './locationTables';
import type { TablePlace } from './place';
import {
  isPostalCountryCode,
  parsePostalCode,
  type PostalCountryCode,
} from './postalCode';
import { POSTAL_CODE_PREFIX, type EncodedTable } from './tableFormat';

/** The tables of these countries are partial, and codes that share these leading digits are close. */
const SHARED_PREFIX_LENGTHS: Partial<Record<PostalCountryCode, number>> = {
  BE: 2,
  LU: 1,
};

function findNearestCode(
  table: EncodedTable,
  postalCode: string,
  prefixLength: number,
): TablePlace | undefined {
  const prefix = postalCode.slice(0, prefixLength);
  const getGap = (place: TablePlace): number =>
    Math.abs(Number(place.postalCode) - Number(postalCode));
  return findRows(table, POSTAL_CODE_PREFIX + prefix)
    .map((row) => row.place)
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
  const table = await loadTable(country);
  // The most populous place that has the code names it.
  const [row] = findRows(table, POSTAL_CODE_PREFIX + postalCode, 1);
  if (row) {
    return { ...row.place, postalCode };
  }
  const prefixLength = SHARED_PREFIX_LENGTHS[country];
  const nearestPlace =
    prefixLength && findNearestCode(table, postalCode, prefixLength);
  return nearestPlace
    ? { ...nearestPlace, postalCode, isApproximate: true }
    : null;
}
