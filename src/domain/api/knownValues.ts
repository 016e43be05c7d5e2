import { ENUM_VALUES } from './schema.generated';
import type { Schemas } from './schemas';

type EnumName = keyof typeof ENUM_VALUES;

/** False for a value that the server gained after this version of the app was built. */
export function isKnownValue(enumName: EnumName, value: string): boolean {
  const values: readonly string[] = ENUM_VALUES[enumName];
  return values.includes(value);
}

export function toKnownValue<Name extends EnumName>(
  enumName: Name,
  value: Schemas[Name],
  fallback: Schemas[Name],
): Schemas[Name] {
  return isKnownValue(enumName, value) ? value : fallback;
}
