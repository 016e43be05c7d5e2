import { createWill } from '../../../dev/testing/wills';
import { listConflictingSections, mergeWills } from './mergeWills';

function createWills(local, server, base = createWill()) {
  return { base, local: createWill(local), server: createWill(server) };
}

it.each([
  ['different sections', { debts: 'a' }, { burialWishes: 'b' }, []],
  ['the same text', { debts: 'a' }, { debts: 'a' }, []],
  ['one section', { debts: 'a', place: 'Lyon' }, { debts: 'b' }, ['debts']],
  ['a section and the lock', { debts: 'a' }, { status: 'locked' }, ['debts']],
])('asks, after changes to %s', (_, local, server, expected) => {
  expect(listConflictingSections(createWills(local, server))).toEqual(expected);
});

it('asks about every difference without a base', () => {
  const wills = createWills({ debts: 'a' }, { burialWishes: 'b' }, null);

  expect(listConflictingSections(wills)).toEqual(['debts', 'burialWishes']);
});

it('keeps the erasure of a section', () => {
  const merged = mergeWills(
    createWills({ debts: '' }, { bequests: [] }),
    {},
    'now',
  );

  expect(merged).toMatchObject({ debts: '', bequests: [] });
});

it.each([
  ['server', 'locked'],
  ['local', 'draft'],
])('with the %s text against a locked will is %s', (side, expectedStatus) => {
  const wills = createWills({ debts: 'a' }, { status: 'locked' });

  expect(mergeWills(wills, { debts: side }, 'now').status).toBe(expectedStatus);
});
