import { isWithinOneEdit } from './isWithinOneEdit';
import {
  decodeRow,
  findOffsets,
  findRows,
  type TableRow,
} from './locationTables';
import {
  KEY_DELIMITER,
  WORD_DELIMITER,
  type EncodedTable,
} from './tableFormat';

/** The most populous rows come first, so the start of a name needs only its first matches. */
const MAX_PARTIAL_MATCH_COUNT = 100;

/** One edit turns a shorter name into too many others. */
const MIN_MISSPELT_LENGTH = 4;

const ARTICLES = ['le', 'la', 'les'];

export function findByWholeName(table: EncodedTable, key: string): TableRow[] {
  return findRows(table, KEY_DELIMITER + key + KEY_DELIMITER);
}

/** Finds "Le Havre" for "havre". */
export function findByNameAfterArticle(
  table: EncodedTable,
  key: string,
): TableRow[] {
  return ARTICLES.flatMap((article) =>
    findByWholeName(table, article + WORD_DELIMITER + key),
  );
}

export function findByNameStart(table: EncodedTable, key: string): TableRow[] {
  return findRows(table, KEY_DELIMITER + key, MAX_PARTIAL_MATCH_COUNT);
}

export function findByLaterWord(table: EncodedTable, key: string): TableRow[] {
  return findRows(table, WORD_DELIMITER + key, MAX_PARTIAL_MATCH_COUNT);
}

/**
 * Returns the rows with a name one edit away from `key`. That edit leaves intact either the start
 * or the end of `key`, around its middle letter, so only the names with one of the two are compared.
 */
export function findByMisspeltName(
  table: EncodedTable,
  key: string,
): TableRow[] {
  // Also excludes percent-encoded letters, and the number of a district.
  if (key.length < MIN_MISSPELT_LENGTH || /\d/.test(key)) return [];
  const { rows } = table;
  const middle = Math.floor(key.length / 2);
  const keyOffsets = new Set([
    ...findOffsets(table, KEY_DELIMITER + key.slice(0, middle)),
    ...findOffsets(table, key.slice(middle + 1) + KEY_DELIMITER).map((offset) =>
      rows.lastIndexOf(KEY_DELIMITER, offset),
    ),
  ]);
  return [...keyOffsets]
    .filter((offset) =>
      isWithinOneEdit(
        key,
        rows.slice(offset + 1, rows.indexOf(KEY_DELIMITER, offset + 1)),
      ),
    )
    .sort((first, second) => first - second)
    .map((offset) => decodeRow(table, offset));
}
