import { randomUUID } from 'node:crypto';
import { resolveSchema, type Schema } from '../openApi.js';

export type Fields = Record<string, unknown>;

const FORMAT_SAMPLES: Record<string, () => string> = {
  uuid: randomUUID,
  email: () => `${randomUUID()}@oulfa.test`,
  date: () => '2027-02-07',
  'date-time': () => new Date().toISOString(),
};

/** Returns a value of `schema`, with its required properties only. `fields` gives values by property name. */
export function createSample(source: Schema, fields: Fields = {}): unknown {
  const schema = resolveSchema(source);
  if (schema.enum) return schema.enum[0];
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([name]) => name in fields || schema.required?.includes(name))
          .map(([name, property]) => [
            name,
            name in fields ? fields[name] : createSample(property),
          ]),
      );
    case 'array':
      return Array.from({ length: schema.minItems || 1 }, () =>
        createSample(schema.items ?? {}),
      );
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return false;
    default:
      return (
        FORMAT_SAMPLES[schema.format ?? '']?.() ??
        'a'.repeat(schema.minLength || 1)
      );
  }
}

export interface Slot {
  /** Such as `body.steps.0.caption`. */
  location: string;
  schema: Schema;
  /** Returns a copy of the whole value with `replacement` in this slot. */
  replace(replacement: unknown): unknown;
}

/** Lists `value` itself, each of its properties and the first item of each array, at every depth. */
export function listSlots(
  source: Schema,
  value: unknown,
  location = 'body',
): Slot[] {
  const schema = resolveSchema(source);
  const container = (value ?? createSample(schema)) as Fields;
  const children = schema.items ? { 0: schema.items } : schema.properties;

  function replaceChild(key: string, child: unknown): unknown {
    return Object.assign(structuredClone(container), { [key]: child });
  }

  return [
    { location, schema, replace: (replacement) => replacement },
    ...Object.entries(children ?? {})
      .filter(([, child]) => child.format !== 'binary')
      .flatMap(([key, child]) =>
        listSlots(child, container[key], `${location}.${key}`).map((slot) => ({
          ...slot,
          replace: (replacement: unknown) =>
            replaceChild(key, slot.replace(replacement)),
        })),
      ),
  ];
}
