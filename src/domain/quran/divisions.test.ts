import {
  findDivision,
  getDivisionCount,
  getDivisionStart,
  getReadRatio,
  getVerseCount,
  listPageRanges,
} from './divisions';

function listNumbers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

it('puts each of the 6,236 verses on exactly one of the 604 pages, in order', () => {
  const expectedIds = listNumbers(1, 114).flatMap((surah) =>
    listNumbers(1, getVerseCount(surah)).map((verse) => `${surah}:${verse}`),
  );

  const ids = listNumbers(1, 604)
    .flatMap(listPageRanges)
    .flatMap(({ surah, firstVerse, lastVerse }) =>
      listNumbers(firstVerse, lastVerse).map((verse) => `${surah}:${verse}`),
    );

  expect(ids).toHaveLength(6236);
  expect(ids).toEqual(expectedIds);
});

it.each([
  ['surah', 114],
  ['page', 604],
  ['juz', 30],
  ['hizb', 60],
] as const)('counts the divisions of kind %s', (division, expectedCount) => {
  expect(getDivisionCount(division)).toBe(expectedCount);
});

it.each([
  [1, 7],
  [2, 286],
  [114, 6],
])('gives surah %i its %i verses', (surah, expectedCount) => {
  expect(getVerseCount(surah)).toBe(expectedCount);
});

it.each([
  ['juz', 2, 2, 142],
  ['juz', 30, 78, 1],
  ['hizb', 2, 2, 75],
  ['hizb', 60, 87, 1],
  ['page', 293, 17, 105],
] as const)('starts %s %i at %i:%i', (division, number, surah, verse) => {
  expect(getDivisionStart(division, number)).toEqual({ surah, verse });
});

it.each([
  ['page', 2, 255, 42],
  ['page', 114, 6, 604],
  ['juz', 2, 141, 1],
  ['juz', 2, 142, 2],
] as const)(
  'finds the %s of %i:%i',
  (division, surah, verse, expectedNumber) => {
    expect(findDivision(division, { surah, verse })).toBe(expectedNumber);
  },
);

it.each([
  [0, 0],
  [21, 0],
  [41, 1],
])('after %i pages, counts %d of juz 2 as read', (pageCount, expectedRatio) => {
  expect(getReadRatio('juz', 2, pageCount)).toBe(expectedRatio);
});
