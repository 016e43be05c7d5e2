import { matchesShape } from './matchesShape';

const shape = {
  fields: {
    kind: { values: ['audio', 'video'] },
    note: { anyOf: ['string', 'null'] },
    parts: { items: { fields: { order: 'number' } } },
  },
};
const value = { kind: 'audio', note: 'text', parts: [{ order: 1 }] };

it.each([
  ['every field', value],
  ['the other member of a union', { ...value, note: null }],
  ['an empty list', { ...value, parts: [] }],
  ['an unlisted field', { ...value, extra: 1 }],
])('accepts a value with %s', (_, candidate) => {
  expect(matchesShape(candidate, shape)).toBe(true);
});

it.each([
  ['null', null],
  ['a list for an object', [value]],
  ['a missing field', { ...value, note: undefined }],
  ['an unlisted value', { ...value, kind: 'image' }],
  ['an object for a list', { ...value, parts: {} }],
  ['a wrong nested type', { ...value, parts: [{ order: 1 }, { order: '2' }] }],
])('rejects %s', (_, candidate) => {
  expect(matchesShape(candidate, shape)).toBe(false);
});
