/** The fields that many rows share. Names are French. */
export interface Region {
  countryCode: string;
  countryName: string;
  timeZone: string;
  timeZoneCity: string;
}

/** A file of assets/locations, written by tools/location-tables. */
export interface EncodedTable {
  regions: Region[];
  /**
   * One line per place: `name;alternateName|latitude|longitude|regionIndex|postalCode`.
   * Non-ASCII characters are percent-encoded, because Hermes stores a string that has any in UTF-16.
   */
  rows: string;
}

/** Coordinates are stored as whole thousandths of a degree. */
export const COORDINATE_SCALE = 1000;

/** The radix of the coordinates and of the region index. */
export const NUMBER_RADIX = 36;
