import { getTypeName } from './hasFields';

/** The structure of a JSON value. An object may have more fields than its shape lists. */
export type Shape =
  | 'string'
  | 'number'
  | 'boolean'
  | 'null'
  | 'undefined'
  | { values: unknown[] }
  | { anyOf: Shape[] }
  | { items: Shape }
  | { fields: Record<string, Shape> };

/** Its cost grows with the number of values, not with the length of the strings. */
export function matchesShape(value: unknown, shape: Shape): boolean {
  if (typeof shape === 'string') return getTypeName(value) === shape;
  if ('values' in shape) return shape.values.includes(value);
  if ('anyOf' in shape) {
    return shape.anyOf.some((option) => matchesShape(value, option));
  }
  if ('items' in shape) {
    return (
      Array.isArray(value) &&
      value.every((item) => matchesShape(item, shape.items))
    );
  }
  if (getTypeName(value) !== 'object') return false;
  for (const name in shape.fields) {
    const field = (value as Record<string, unknown>)[name];
    if (!matchesShape(field, shape.fields[name] as Shape)) return false;
  }
  return true;
}
