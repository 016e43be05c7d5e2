import type { Coordinates } from '../../platform/geolocation';
import { normalizeSearchText } from '../text/normalizeSearchText';

/** The fields that many rows share. Names are French. */
export interface Region {
  countryCode: string;
  countryName: string;
  timeZone: string;
  timeZoneCity: string;
}

/**
 * A file of assets/locations, written by tools/location-tables. Decoding all of its rows takes an
 * interpreter hundreds of milliseconds, so it is searched as text, and only the matches are decoded.
 */
export interface EncodedTable {
  regions: Region[];
  /**
   * One line per place, the most populous first: `=key=otherKey=|name|@position|regionIndex|#code#otherCode`.
   * `name` is empty when it is the first key with a capital. Non-ASCII characters are
   * percent-encoded, because Hermes stores a string that has any in UTF-16.
   */
  rows: string;
}

export const KEY_DELIMITER = '=';
export const WORD_DELIMITER = '_';
export const POSITION_PREFIX = '@';
export const POSTAL_CODE_PREFIX = '#';

/** The radix of positions and of the region index. */
export const NUMBER_RADIX = 36;

/** A position has a precision of one thousandth of a degree. */
const COORDINATE_SCALE = 1000;

export function normalizePlaceName(name: string): string {
  return normalizeSearchText(name)
    .replace(/\bst(e?) /g, 'saint$1 ')
    .replace(/ s /g, ' sur ');
}

/** `normalizedName` comes from `normalizePlaceName`. The key holds no delimiter of the format. */
export function toSearchKey(normalizedName: string): string {
  // A lone surrogate would make `encodeURIComponent` throw, and no name has a character that needs a pair.
  const text = normalizedName.replace(/[\ud800-\udfff]/g, '').trim();
  return encodeURIComponent(text.replace(/ /g, WORD_DELIMITER));
}

export function toDefaultName(key: string): string {
  return key.charAt(0).toUpperCase() + key.slice(1);
}

function encodeNumbers(numbers: number[]): string {
  return numbers
    .map((value) => value.toString(NUMBER_RADIX).padStart(2, '0'))
    .join('');
}

/** Returns the start of every position in the one-degree cell that has this south-west corner. */
export function encodeCell(latitude: number, longitude: number): string {
  return (
    POSITION_PREFIX + encodeNumbers([latitude + 90, (longitude + 540) % 360])
  );
}

/** The cell, then the thousandths within it: four numbers of two digits. */
export function encodePosition({ latitude, longitude }: Coordinates): string {
  const [south = 0, west = 0] = [latitude, longitude].map((degrees) =>
    Math.floor(Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE),
  );
  const offsets = [
    Math.round(latitude * COORDINATE_SCALE) - south * COORDINATE_SCALE,
    Math.round(longitude * COORDINATE_SCALE) - west * COORDINATE_SCALE,
  ];
  return encodeCell(south, west) + encodeNumbers(offsets);
}

/** `offset` is that of the position's prefix in `text`. */
export function decodePosition(text: string, offset: number): Coordinates {
  const readNumber = (start: number): number =>
    parseInt(text.slice(offset + start, offset + start + 2), NUMBER_RADIX);
  return {
    latitude:
      ((readNumber(1) - 90) * COORDINATE_SCALE + readNumber(5)) /
      COORDINATE_SCALE,
    longitude:
      ((readNumber(3) - 180) * COORDINATE_SCALE + readNumber(7)) /
      COORDINATE_SCALE,
  };
}
