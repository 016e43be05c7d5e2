import { and, sql, type Column, type SQL } from 'drizzle-orm';

/** Matches rows whose `columns` contain every word of `searchText`, ignoring case and accents. */
export function matchSearchText(
  columns: Column[],
  searchText: string,
): SQL | undefined {
  const document = sql`lower(unaccent(concat_ws(' ', ${sql.join(columns, sql`, `)})))`;
  return and(
    ...searchText
      .split(/\s+/)
      .map((word) => sql`strpos(${document}, lower(unaccent(${word}))) > 0`),
  );
}
