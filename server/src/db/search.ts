import { and, sql, type Column, type SQL } from 'drizzle-orm';
import {
  index,
  type ExtraConfigColumn,
  type IndexBuilder,
} from 'drizzle-orm/pg-core';

/** Removes case and accents. */
export function foldText(text: Column | string): SQL {
  return sql`fold_text(${text})`;
}

/** Serves a back-office list that is sorted by a text `column`. */
export function createTextSortIndex(
  name: string,
  column: ExtraConfigColumn,
  id: ExtraConfigColumn,
): IndexBuilder {
  // The last key allows an index-only scan, which needs the column of the expression.
  return index(name).on(foldText(column), id, column);
}

/**
 * The expression of a generated column that stores `columnNames` as `matchSearchText` compares them.
 * A table of a thousand rows needs one, because folding costs far more than matching.
 */
export function createSearchExpression(...columnNames: string[]): SQL {
  const texts = columnNames.map((name) => `coalesce("${name}", '')`);
  return sql.raw(`fold_search_text(${texts.join(" || ' ' || ")})`);
}

const PHONE_NUMBER = /^\+?[\d\s.()-]+$/;
/** The digits that the national and the international form of a number share. */
const SUBSCRIBER_DIGIT_COUNT = 9;

function splitSearchText(searchText: string): string[] {
  const digits = searchText.replace(/\D/g, '');
  return PHONE_NUMBER.test(searchText) && digits.length > SUBSCRIBER_DIGIT_COUNT
    ? [digits.slice(-SUBSCRIBER_DIGIT_COUNT)]
    : searchText.split(/\s+/);
}

/**
 * Matches rows whose `columns` contain every word of `searchText`, ignoring case, accents, Arabic
 * vowels and the separators between digits. A column of `createSearchExpression` is passed alone.
 */
export function matchSearchText(
  columns: Column[],
  searchText: string,
): SQL | undefined {
  const document =
    columns.find(({ generated }) => generated) ??
    sql`fold_search_text(concat_ws(' ', ${sql.join(columns, sql`, `)}))`;
  return and(
    ...splitSearchText(searchText).map(
      (word) => sql`strpos(${document}, fold_search_text(${word})) > 0`,
    ),
  );
}
