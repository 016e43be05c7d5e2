import {
  findOffsetConflict,
  getEquivalentOffset,
  isAwaitingAnnouncement,
} from './announcedMonths';

// One day before the tabular date.
const EID = { year: 1448, month: 10, startDate: '2027-03-09' };
const monthAnnouncements = [EID];

it.each([
  ['29 Chaabane', '2027-02-07', true],
  ['29 Ramadan', '2027-03-08', true],
  ['30 Ramadan', '2027-03-09', false],
  ['29 Rajab', '2027-01-08', false],
])('on %s (%s), awaiting an announcement is %s', (_name, date, expected) => {
  expect(isAwaitingAnnouncement(date, {})).toBe(expected);
});

it('no longer awaits an announcement once it is made', () => {
  expect(isAwaitingAnnouncement('2027-03-08', { monthAnnouncements })).toBe(
    false,
  );
});

it.each([
  [null, undefined],
  [1, undefined],
  [0, '2027-03-10'],
  [-1, '2027-03-11'],
])(
  'with an offset of %s, the conflicting first day is %s',
  (hijriOffsetDays, expected) => {
    const calendar = { hijriOffsetDays, monthAnnouncements };

    expect(findOffsetConflict('2027-03-08', calendar)?.ownStartDate).toBe(
      expected,
    );
  },
);

it('reports no conflict once the announced month has ended', () => {
  const calendar = { hijriOffsetDays: -1, monthAnnouncements };

  expect(findOffsetConflict('2027-04-08', calendar)).toBeNull();
});

it.each([
  ['2027-03-08', 0],
  ['2027-03-09', 1],
])('on %s, the announcement equals an offset of %i', (date, expected) => {
  expect(getEquivalentOffset(date, { monthAnnouncements })).toBe(expected);
});
