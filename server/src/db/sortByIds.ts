/** Restores the order of `ids`, which a `WHERE id IN` query does not keep. */
export function sortByIds<Row extends { id: string }>(
  rows: Row[],
  ids: string[],
): Row[] {
  return rows.toSorted(
    (first, second) => ids.indexOf(first.id) - ids.indexOf(second.id),
  );
}
