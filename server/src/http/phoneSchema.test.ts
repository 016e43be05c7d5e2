import { expect, it } from 'vitest';
import { createPhoneSchema } from './phoneSchema.js';

it.each([
  '\u202a+33 1 99-00\u202c',
  '\u200e+33\u00a01 99\u201100',
  '\u2066 +33 1 99-00\u2069',
])('reads the pasted number %j', (text) => {
  expect(createPhoneSchema(4).parse(text)).toBe('+33 1 99-00');
});

it.each(['112', '01 99 poste 2', '1'.repeat(18)])('refuses %j', (text) => {
  expect(createPhoneSchema(4).safeParse(text).success).toBe(false);
});
