import type { TablePlace } from './place';
import {
  COORDINATE_SCALE,
  NUMBER_RADIX,
  type EncodedTable,
} from './tableFormat';

export interface TableRow {
  place: TablePlace;
  /** `placeName` and the alternate names, separated by semicolons. */
  names: string;
}

const TABLE_IMPORTS = {
  cities: () => import('../../../assets/locations/cities.json'),
  BE: () => import('../../../assets/locations/postal-codes-be.json'),
  CA: () => import('../../../assets/locations/postal-codes-ca.json'),
  CH: () => import('../../../assets/locations/postal-codes-ch.json'),
  FR: () => import('../../../assets/locations/postal-codes-fr.json'),
  LU: () => import('../../../assets/locations/postal-codes-lu.json'),
};

export type TableName = keyof typeof TABLE_IMPORTS;

const decodedTables = new Map<TableName, TableRow[]>();

function decodeTable({ regions, rows }: EncodedTable): TableRow[] {
  return decodeURIComponent(rows)
    .split('\n')
    .map((line) => {
      const [
        names = '',
        latitude = '',
        longitude = '',
        regionIndex = '',
        postalCode,
      ] = line.split('|');
      const region = regions[parseInt(regionIndex, NUMBER_RADIX)];
      if (!region) {
        throw new Error(`Unknown region index in location row "${line}"`);
      }
      const [placeName = ''] = names.split(';');
      const place = {
        ...region,
        placeName,
        postalCode,
        latitude: parseInt(latitude, NUMBER_RADIX) / COORDINATE_SCALE,
        longitude: parseInt(longitude, NUMBER_RADIX) / COORDINATE_SCALE,
        isApproximate: false,
      };
      return { place, names };
    });
}

/** Decodes a table on first use. The cities are sorted by decreasing population. */
export async function loadTable(tableName: TableName): Promise<TableRow[]> {
  const { default: encodedTable } = await TABLE_IMPORTS[tableName]();
  const rows = decodedTables.get(tableName) ?? decodeTable(encodedTable);
  decodedTables.set(tableName, rows);
  return rows;
}
