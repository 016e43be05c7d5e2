import { resolveSchema, type Schema } from '../openApi.js';

export interface BadValue {
  description: string;
  value: unknown;
  /** True for a limit value that the route may accept, but must not fail on. */
  isAcceptable: boolean;
}

/** `serializeJson` expands it, because `JSON.stringify` overflows the stack at this depth. */
const DEEP_NESTING = '<deep nesting>';
const NESTING_DEPTH = 10_000;

export function serializeJson(value: unknown): string {
  return JSON.stringify(value).replace(
    `"${DEEP_NESTING}"`,
    '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  );
}

type Values = Record<string, unknown>;

function createBadValues(invalid: Values, limits: Values = {}): BadValue[] {
  return Object.entries({ ...invalid, ...limits }).map(
    ([description, value]) => ({
      description,
      value,
      isAcceptable: description in limits,
    }),
  );
}

const BAD_NUMBERS = createBadValues(
  { text: 'text', 'a huge number': 1e308 },
  {
    'a negative number': -(2 ** 31) - 1,
    'the largest int4': 2 ** 31 - 1,
    'a number above int4': 2 ** 31,
    'the largest safe integer': Number.MAX_SAFE_INTEGER,
  },
);

function listBadStrings({ maxLength, format, enum: choices }: Schema) {
  const invalid: Values = { 'a NUL byte': 'text with \0 in the middle' };
  if (maxLength) invalid['too much text'] = 'a'.repeat(maxLength + 1);
  if (format === 'date-time') {
    return createBadValues(invalid, { 'year 0': '0000-01-01T00:00:00Z' });
  }
  if (format ?? choices) return createBadValues(invalid);
  return createBadValues(invalid, {
    'special characters': `%_\\'"&|!():* <b> $& ${'a'.repeat(20)}`.slice(
      0,
      maxLength,
    ),
  });
}

/** The values that can be written as text: in a URL, a form or a multipart body. */
export function listBadTextValues(source: Schema): BadValue[] {
  const schema = resolveSchema(source);
  if (schema.type === 'string') return listBadStrings(schema);
  return ['integer', 'number'].includes(schema.type ?? '')
    ? BAD_NUMBERS
    : createBadValues({ text: 'text' });
}

export function listBadJsonValues(source: Schema): BadValue[] {
  const { type, format, enum: choices } = resolveSchema(source);
  const invalid: Values = { 'deep nesting': DEEP_NESTING };
  if (type === 'string') invalid['a number'] = 1;
  if (type === 'string' && !format && !choices) {
    invalid['a lone surrogate'] = 'text with \ud800 in the middle';
  }
  return [...listBadTextValues(source), ...createBadValues(invalid)];
}
