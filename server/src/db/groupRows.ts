/** Groups `rows` by key, in their order. `Map.groupBy` requires Node 21. */
export function groupRows<Row, Key>(
  rows: Row[],
  getKey: (row: Row) => Key,
): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const key = getKey(row);
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  }
  return groups;
}
