type Fields = Record<string, unknown>;

/** An input shows `undefined`, `null`, `''` and `[]` alike, and may hold any of them. */
function isEmpty(value: unknown): boolean {
  return Array.isArray(value)
    ? value.length === 0
    : value === null || value === '';
}

function serializeValue(value: unknown): string | undefined {
  return JSON.stringify(value, (_key, item: unknown) =>
    isEmpty(item) ? undefined : item,
  );
}

/** The fields of `values` that differ from `initialValues`. An emptied field is null. */
export function getChangedFields(
  initialValues: Fields,
  values: Fields,
): Fields {
  return Object.fromEntries(
    Object.entries(values)
      .filter(
        ([key, value]) =>
          serializeValue(value) !== serializeValue(initialValues[key]),
      )
      .map(([key, value]) => [key, value ?? null]),
  );
}
