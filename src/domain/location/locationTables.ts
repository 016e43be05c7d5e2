import type { TablePlace } from './place';
import { POSTAL_COUNTRY_CODES } from './postalCode';
import {
  decodePosition,
  KEY_DELIMITER,
  NUMBER_RADIX,
  POSTAL_CODE_PREFIX,
  toDefaultName,
  type EncodedTable,
} from './tableFormat';

export interface TableRow {
  /** Its `postalCode` is the first of `postalCodes`. */
  place: TablePlace;
  postalCodes: string[];
}

const TABLE_IMPORTS = {
  cities: () => import('../../../assets/locations/cities.json'),
  FR: () => import('../../../assets/locations/postal-codes-fr.json'),
  BE: () => import('../../../assets/locations/postal-codes-be.json'),
  CH: () => import('../../../assets/locations/postal-codes-ch.json'),
  LU: () => import('../../../assets/locations/postal-codes-lu.json'),
  CA: () => import('../../../assets/locations/postal-codes-ca.json'),
};

type TableName = keyof typeof TABLE_IMPORTS;

export async function loadTable(tableName: TableName): Promise<EncodedTable> {
  return (await TABLE_IMPORTS[tableName]()).default;
}

export function loadPostalTables(): Promise<EncodedTable[]> {
  return Promise.all(POSTAL_COUNTRY_CODES.map(loadTable));
}

/** Returns the offsets of the first `maxCount` occurrences of `text` in the rows. */
export function findOffsets(
  { rows }: EncodedTable,
  text: string,
  maxCount = Infinity,
): number[] {
  const offsets: number[] = [];
  let offset = rows.indexOf(text);
  while (offset !== -1 && offsets.length < maxCount) {
    offsets.push(offset);
    offset = rows.indexOf(text, offset + 1);
  }
  return offsets;
}

/** Decodes the row that holds `offset`. */
export function decodeRow(
  { regions, rows }: EncodedTable,
  offset: number,
): TableRow {
  const lineEnd = rows.indexOf('\n', offset);
  const line = rows.slice(
    rows.lastIndexOf('\n', offset) + 1,
    lineEnd === -1 ? undefined : lineEnd,
  );
  const [keys = '', name = '', position = '', regionIndex = '', codes = ''] =
    line.split('|');
  const region = regions[parseInt(regionIndex, NUMBER_RADIX)];
  if (!region) {
    throw new Error(`Unknown region index in location row "${line}"`);
  }
  const [, firstKey = ''] = keys.split(KEY_DELIMITER);
  const postalCodes = codes.split(POSTAL_CODE_PREFIX).slice(1);
  const place = {
    ...region,
    ...decodePosition(position, 0),
    placeName: decodeURIComponent(name) || toDefaultName(firstKey),
    postalCode: postalCodes[0],
    isApproximate: false,
  };
  return { place, postalCodes };
}

export function findRows(
  table: EncodedTable,
  text: string,
  maxCount?: number,
): TableRow[] {
  return findOffsets(table, text, maxCount).map((offset) =>
    decodeRow(table, offset),
  );
}
