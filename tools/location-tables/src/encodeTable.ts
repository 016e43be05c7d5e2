import countries from 'i18n-iso-countries';
import {
  encodePosition,
  KEY_DELIMITER,
  normalizePlaceName,
  POSTAL_CODE_PREFIX,
  toDefaultName,
  toSearchKey,
  NUMBER_RADIX,
  type EncodedTable,
} from '../../../src/domain/location/tableFormat';

export interface SourceRow {
  name: string;
  latitude: number;
  longitude: number;
  countryCode: string;
  timeZone: string;
  postalCodes?: string[];
  /** Replaces `name` in a search, as "Paris 18" does for a district that is shown as "Paris". */
  searchName?: string;
  alternateNames?: string[];
}

function encodeName(name: string): string {
  if (/[|=_@#\n]/.test(name)) {
    throw new Error(`name must not contain a delimiter, received "${name}"`);
  }
  return name.replaceAll("'", '’').replace(/[^ -~]|%/gu, encodeURIComponent);
}

/** A spelling with a space for each apostrophe lets "isle adam" find "L’Isle-Adam". */
function listSearchKeys({
  name,
  searchName = name,
  alternateNames = [],
}: SourceRow): string[] {
  const spellings = [searchName, ...alternateNames]
    .map((text) => text.replace(/ \(.*\)$/, ''))
    .flatMap((text) => [text, text.replace(/['’]/g, ' ')]);
  return [
    ...new Set(spellings.map((text) => toSearchKey(normalizePlaceName(text)))),
  ];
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

  const lines = rows.map((row) => {
    const keys = listSearchKeys(row);
    return [
      ['', ...keys, ''].join(KEY_DELIMITER),
      row.name === toDefaultName(keys[0] ?? '') ? '' : encodeName(row.name),
      encodePosition(row),
      getRegionIndex(row).toString(NUMBER_RADIX),
      ...(row.postalCodes
        ? [['', ...row.postalCodes].join(POSTAL_CODE_PREFIX)]
        : []),
    ].join('|');
  });
  return { regions, rows: lines.join('\n') };
}
