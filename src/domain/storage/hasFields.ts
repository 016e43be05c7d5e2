type FieldType = 'string' | 'number' | 'boolean' | 'object' | 'array';

/** `typeof`, except that null and arrays are not objects. */
export function getTypeName(value: unknown): string {
  if (value === null) return 'null';
  return Array.isArray(value) ? 'array' : typeof value;
}

/** Checks parsed JSON, which may not have the type that the code declares. */
export function hasFields<Value extends object>(
  value: Value | null | undefined,
  fieldTypes: Partial<Record<keyof Value, FieldType>>,
): boolean {
  return Object.entries(fieldTypes).every(
    ([name, type]) => getTypeName(value?.[name as keyof Value]) === type,
  );
}
