import { expect, it } from 'vitest';
import { getChangedFields } from './changedFields';

it.each([
  ['an edited text', { a: 'x', b: 'y' }, { a: 'x', b: 'z' }, { b: 'z' }],
  ['an emptied field as null', { a: 'x' }, { a: undefined }, { a: null }],
  ['a switch that is turned off', { a: true }, { a: false }, { a: false }],
  ['a reordered list', { a: [1, 2] }, { a: [2, 1] }, { a: [2, 1] }],
  [
    'no field that stays empty',
    { a: '', b: null },
    { a: null, b: '', c: [] },
    {},
  ],
  ['no copied list', { a: [{ b: null }] }, { a: [{ b: '' }] }, {}],
])('returns %s', (_name, initialValues, values, expected) => {
  expect(getChangedFields(initialValues, values)).toEqual(expected);
});
