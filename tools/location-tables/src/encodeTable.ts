import countries from 'i18n-iso-countries';
import {
  COORDINATE_SCALE,
  NUMBER_RADIX,
  type EncodedTable,
} from '../../../src/domain/location/tableFormat';

export interface SourceRow {
  name: string;
  latitude: number;
  longitude: number;
  countryCode: string;
  timeZone: string;
  postalCode?: string;
  alternateNames?: string[];
}

function encodeCoordinate(degrees: number): string {
  return Math.round(degrees * COORDINATE_SCALE).toString(NUMBER_RADIX);
}

function encodeName(name: string): string {
  if (/[|;=\n]/.test(name)) {
    throw new Error(`name must not contain a delimiter, received "${name}"`);
  }
  return name.replaceAll("'", '’').replace(/[^ -~]|%/gu, encodeURIComponent);
}

/** Writes the format that src/domain/location/tableFormat.ts describes. */
export function encodeTable(
  rows: SourceRow[],
  getTimeZoneCity: (timeZone: string) => string,
): EncodedTable {
  const regions: EncodedTable['regions'] = [];

  function getRegionIndex({ countryCode, timeZone }: SourceRow): number {
    const index = regions.findIndex(
      (region) =>
        region.countryCode === countryCode && region.timeZone === timeZone,
    );
    if (index !== -1) {
      return index;
    }
    regions.push({
      countryCode,
      countryName:
        countries
          .getName(countryCode, 'fr', { select: 'alias' })
          ?.replaceAll("'", '’') ?? countryCode,
      timeZone,
      timeZoneCity: getTimeZoneCity(timeZone),
    });
    return regions.length - 1;
  }

  const lines = rows.map((row) =>
    [
      [row.name, ...(row.alternateNames ?? [])].map(encodeName).join(';'),
      encodeCoordinate(row.latitude),
      encodeCoordinate(row.longitude),
      getRegionIndex(row).toString(NUMBER_RADIX),
      ...(row.postalCode === undefined ? [] : [row.postalCode]),
    ].join('|'),
  );
  return { regions, rows: lines.join('\n') };
}
